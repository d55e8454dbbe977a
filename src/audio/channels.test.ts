import * as fc from 'fast-check';

import { Channels } from './channels';
import { MAX_PLAYERS, PlayerPool } from './playerPool';

const clips = Array.from({ length: 30 }, (_, source) => ({ source, ms: 500 }));
const [cow, word, otherWord, tune, tap] = clips;
const settle = () => jest.advanceTimersByTimeAsync(20);

/** A mixer over players that take 10 ms to load and note what they are doing. */
function rig(levels, fault = () => false) {
  const loaded = new Set();
  const load = async (source) => {
    await new Promise((done) => setTimeout(done, 10));
    if (fault('load')) throw new Error('cannot load');
    const player = {
      source,
      playing: false,
      play: async (volume) => {
        if (fault('play')) throw new Error('dropped');
        Object.assign(player, { playing: true, volume });
      },
      stop: async () => (player.playing = false),
      setVolume: async (volume) => (player.volume = volume),
      unload: async () => loaded.delete(player),
    };
    loaded.add(player);
    return player;
  };
  const mixer = new Channels(new PlayerPool(load));
  mixer.setLevels({ narration: 100, effects: 100, musicOn: true, ...levels });
  const sounding = () =>
    Object.fromEntries(
      [...loaded].filter((one) => one.playing).map((one) => [one.source, one.volume]),
    );
  return { mixer, loaded, sounding };
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [{ narration: 0, effects: 100 }, { [cow.source]: 1 }],
  [{ narration: 40, effects: 0 }, { [word.source]: 0.4 }],
])('narration and effects are independent: %j', async (levels, expected) => {
  const { mixer, sounding } = rig(levels);
  mixer.effect(cow);
  mixer.speak(word);
  await settle();
  expect(sounding()).toEqual(expected);
});

test.each([
  ['a clip that must load', { effects: 100 }, [tap], [tap]],
  ['no clip that is loaded', { effects: 100 }, [tap, word], [word]],
  ['no word that is turned down', { narration: 0 }, [tap], []],
  ['nothing with effects at 0', { effects: 0 }, [tap], []],
])('a tap covers %s', async (_, levels, warmed, heardAtOnce) => {
  const { mixer, sounding } = rig(levels);
  mixer.warm(warmed);
  await settle();
  mixer.withoutSilence(() => mixer.speak(word), tap);
  expect(Object.keys(sounding()).map(Number)).toEqual(heardAtOnce.map(({ source }) => source));
});

test('a new word replaces the old, even one that is still loading', async () => {
  const { mixer, sounding } = rig();
  mixer.speak(word);
  mixer.speak(otherWord);
  await settle();
  expect(sounding()).toEqual({ [otherWord.source]: 1 });
  mixer.speak(word);
  await settle();
  expect(sounding()).toEqual({ [word.source]: 1 });
});

test('music ducks under speech, comes back, and obeys its switch', async () => {
  const { mixer, sounding } = rig();
  mixer.playMusic(tune);
  await settle();
  const full = sounding()[tune.source];
  mixer.speak(word);
  await settle();
  expect(sounding()[tune.source]).toBeLessThan(full / 2);
  await jest.advanceTimersByTimeAsync(word.ms);
  expect(sounding()[tune.source]).toBe(full);
  mixer.setLevels({ narration: 100, effects: 100, musicOn: false });
  await settle();
  expect(sounding()[tune.source]).toBeUndefined();
});

test('the background is silent, and only the music returns', async () => {
  const { mixer, sounding } = rig();
  mixer.playMusic(tune);
  mixer.effect(cow);
  await settle();
  mixer.setAwake(false);
  mixer.speak(word);
  await settle();
  expect(sounding()).toEqual({});
  mixer.setAwake(true);
  await settle();
  expect(Object.keys(sounding())).toEqual([`${tune.source}`]);
});

test('a toy’s own sounds start at once, however many words come between', async () => {
  const { mixer, sounding } = rig();
  mixer.warm([cow]);
  for (const spoken of clips.slice(4)) {
    mixer.speak(spoken);
    await settle();
  }
  mixer.effect(cow);
  expect(sounding()[cow.source]).toBe(1);
});

test.each(['load', 'play'])(
  'a clip that fails to %s once is loaded again and heard',
  async (step) => {
    let failures = 1;
    const { mixer, sounding, loaded } = rig({}, (failing) => failing === step && failures-- > 0);
    mixer.effect(cow);
    await jest.advanceTimersByTimeAsync(50);
    expect(sounding()).toEqual({ [cow.source]: 1 });
    expect(loaded.size).toBe(1);
  },
);

test('twelve players at most, and none after a toy closes, whatever fails', async () => {
  const step = fc.tuple(
    fc.constantFrom('effect', 'speak'),
    fc.constantFrom(...clips.slice(4)),
    fc.boolean(),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 50, size: 'max' }),
      fc.infiniteStream(fc.nat(5)),
      async (steps, luck) => {
        const { mixer, loaded } = rig({}, () => luck.next().value === 0);
        mixer.playMusic(tune);
        for (const [channel, clip, waits] of steps) {
          mixer[channel](clip);
          if (waits) await settle();
          expect(loaded.size).toBeLessThanOrEqual(MAX_PLAYERS);
        }
        mixer.release();
        await settle();
        expect(loaded.size).toBe(0);
      },
    ),
    { numRuns: 30 },
  );
});
