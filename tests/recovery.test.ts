import { isResting } from '@/rules/playTime';

import { Device, LEO, MIA, setUpDevice, wait, withFakeClock } from './support/device';
import { expectAllBut, fail, KEYS, MIA_ID, openSample, SAMPLE, withData } from './support/sample';

const PLAY_TIME = 'toyroom/play-time';
const MIA_KEY = `toyroom/profile/${MIA_ID}`;

withFakeClock();

/** Makes reads of these keys fail until `mend` is called. */
function failReads(device, ...names) {
  device.beforeRead = (key) => names.some((name) => key.includes(name)) && fail();
  return async function mend() {
    device.beforeRead = () => undefined;
    await wait(3000);
  };
}

describe('a limit that cannot be read', () => {
  it('rests and says so at every start, until a grown-up has read of it', async () => {
    const device = await openSample({ [PLAY_TIME]: SAMPLE[PLAY_TIME].slice(0, -20) });
    const told = { damageFound: true, playTime: { guessed: true, timeLimitOn: true } };
    for (let start = 0; start < 3; start++) {
      expect(device.app).toMatchObject({ ...told, screen: 'rest' });
      await device.relaunch();
    }
    await device.passGate('newSession');
    expect((await device.relaunch()).app).toMatchObject({ ...told, screen: 'picker' });
    await device.readGrownupsList();
    const { damageFound, playTime } = (await device.relaunch()).app;
    expect([damageFound, playTime.guessed, playTime.timeLimitOn]).toEqual([false, undefined, true]);
  });

  it('keeps its minutes if they can be made out', async () => {
    const { app } = await openSample(withData(PLAY_TIME, { session: null }));
    expect([app.screen, app.playTime.timeLimitMinutes]).toEqual(['rest', 15]);
  });

  it('names a newer version as the cause, and not a full device', async () => {
    const device = await openSample({ [PLAY_TIME]: '{"format":2}' });
    expect(device.app.screen).toBe('rest');
    await device.passGate('newSession');
    await wait(10_000);
    expect(device.app).toMatchObject({
      readFaults: ['newer'],
      saveFailed: false,
      damageFound: false,
    });
  });
});

describe('when storage recovers', () => {
  it.each([...KEYS.filter((key) => !key.includes('keepsake')), '*'])(
    'the app takes in %s, whose first three reads failed',
    async (key) => {
      let reads = 0;
      const device = await openSample(
        {},
        { beforeRead: (one) => one === key && ++reads <= 3 && fail() },
      );
      expect(device.app.readFaults).toEqual(['unread']);
      await wait(1000);
      await expectAllBut(null, device);
      expect(device.app).toMatchObject({ screen: 'rest', unlocked: true, readFaults: [] });
      expect(Object.keys(device.stored)).toEqual(KEYS);
    },
  );

  it('a paid plan comes back, though the store said meanwhile that there was none', async () => {
    const device = new Device((await setUpDevice('yearly')).stored);
    const mend = failReads(device, 'entitlement', 'play-time');
    await device.launch();
    await wait(600_000);
    expect(device.app).toMatchObject({ screen: 'rest', unlocked: false });
    await mend();
    expect(device.app).toMatchObject({ screen: 'home', unlocked: true });
    expect((await device.relaunch()).app).toMatchObject({ screen: 'home', unlocked: true });
  });

  it('what a grown-up changed meanwhile is kept, beside what was stored', async () => {
    const device = new Device(SAMPLE);
    const mend = failReads(device, 'settings', 'play-time');
    await device.launch();
    await device.passGate('newSession');
    device.app.setQuiet(true);
    await mend();
    const { settings, playTime } = (await device.relaunch()).app;
    expect(settings).toMatchObject({ quiet: true, playLanguage: 'ko', narrationVolume: 35 });
    expect([isResting(playTime), playTime.timeLimitMinutes]).toEqual([false, 15]);
  });

  it('a second setup has destroyed nothing', async () => {
    const device = new Device(SAMPLE);
    const mend = failReads(device, '');
    expect((await device.launch()).app.screen).toBe('setup');
    device.app.addProfile(LEO);
    await wait();
    expect(device.stored).toMatchObject(SAMPLE);
    await mend();
    expect(device.names).toEqual(['Mia', 'さくら', 'Leo']);
  });

  it.each(['after', 'before'])(
    'a play whose keepsake failed to load, %s its first change, saves nothing over it',
    async (order) => {
      const device = await openSample();
      const mend = failReads(device, 'keepsake');
      const blind = device.app.keepsakeFor(MIA_ID, 'crayons');
      const loading = blind.load();
      if (order === 'before') await loading;
      blind.save('a blank sheet');
      await loading;
      await mend();
      const nextPlay = device.app.keepsakeFor(MIA_ID, 'crayons');
      expect(await nextPlay.load()).toBe('a sun');
      blind.save('a blank sheet');
      await wait(5000);
      expect([device.stored, device.app.readFaults]).toEqual([SAMPLE, []]);
      nextPlay.save('a sun and a moon');
      expect(await nextPlay.load()).toBe('a sun and a moon');
    },
  );
});

describe('what is unknown is skipped, and the rest is kept', () => {
  it('in a selection, a shelf or an avatar', async () => {
    const { profile } = JSON.parse(SAMPLE[MIA_KEY]).data;
    const toyIds = ['farm', 'trampoline', 'crayons'];
    const { app } = await openSample(
      withData(MIA_KEY, {
        profile: { ...profile, avatarId: 'avatar_99' },
        selection: { toyIds, customized: true },
        rotation: { lastShownIds: toyIds, cursor: 0 },
      }),
    );
    expect(app.damageFound).toBe(false);
    expect(app.children[0]).toEqual({
      profile,
      selection: { toyIds: ['farm', 'crayons'], customized: true },
      rotation: { lastShownIds: ['farm', 'crayons'], cursor: 0 },
    });
  });

  it('in a profile with a broken shelf', async () => {
    const device = await openSample(withData(MIA_KEY, { rotation: 7 }));
    expect((await device.relaunch()).app.children[0]).toEqual(JSON.parse(SAMPLE[MIA_KEY]).data);
  });

  it('in the settings', async () => {
    const { app } = await openSample(withData('toyroom/settings', { playLanguage: 'it' }));
    expect(app.settings).toMatchObject({ playLanguage: null, effectsVolume: 0, musicOn: false });
  });
});

it('gets a plan back from the store when its cache is damaged', async () => {
  const device = await setUpDevice('monthly');
  device.stored['toyroom/entitlement'] = '{"format":1,"da';
  expect((await device.relaunch()).app.unlocked).toBe(true);
});

describe('setup, while storage refuses writes', () => {
  async function refusedSetup(to) {
    const device = await new Device().launch();
    device.beforeWrite = fail;
    device.app.addProfile(MIA);
    const finishing = device.app.finishSetup(to);
    device.app.addProfile(MIA);
    await finishing;
    return device;
  }

  it('stays with a warning, and goes on by itself once the profile is saved', async () => {
    const device = await refusedSetup('plans');
    expect(device.app).toMatchObject({ screen: 'setup', setupExit: { refused: true } });
    device.beforeWrite = () => undefined;
    await wait(3000);
    expect(device.app.screen).toBe('gate');
    expect((await device.relaunch()).names).toEqual(['Mia']);
  });

  it('goes on unsaved if the grown-up says so', async () => {
    const device = await refusedSetup('home');
    device.app.leaveSetup();
    expect(device.app).toMatchObject({ screen: 'home', saveFailed: true, setupExit: null });
  });
});
