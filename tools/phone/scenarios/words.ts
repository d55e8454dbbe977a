// The words toy, as children of two, three and four play it.
import { spellings } from '@/i18n/spellings';
import { LANGUAGES } from '@/rules/language';
import { distance } from '@/utils/geometry';

import { labelOf, pointOf, shows, testIds, textOf } from '../drive/eyes';
import { enterToy, launch, leaveToy, openToy } from '../drive/family';
import { drag, press } from '../drive/hands';
import { expect, expectEqual, phone, soundsDuring, wait } from '../drive/phone';
import type { Scenarios } from '../protocol';

const SETTLED_MS = 1200;
/** Longer than any reading and its performance. */
const SHOW_MS = 12_000;
const MOST_VIEWS = 120;

const expectWord = (word: string): void =>
  expectEqual(labelOf('piece-picture-0'), word, 'The picture');

function touch(id: string): void {
  press(id);
  wait(SETTLED_MS);
}

function place(tile: number, slot: number): void {
  press(`piece-tile-${tile}`);
  press(`spot-tile-${slot}`);
  wait(300);
}

/** What stands in the slots, with a dash for an empty one. */
function board(): string {
  const standsIn = (slot: string): string | undefined =>
    testIds('piece-tile-').find((tile) => distance(pointOf(tile), pointOf(slot)) < 20);
  return testIds('spot-tile-')
    .map(standsIn)
    .map((tile) => (tile ? labelOf(tile) : '-'))
    .join('');
}

function spokenDuring(act: () => void): string {
  const spoken = soundsDuring(act).filter((clip) => clip.startsWith('voices_'));
  return spoken.map((clip) => clip.replace(/^voices_\w\w_(sound_)?/, '')).join(' ');
}

export const scenarios: Scenarios = {
  'from three, taps on tiles build nothing, and slots are read as they stand'() {
    openToy('words', { ageMonths: 36 });
    expectEqual(
      spokenDuring(() => [2, 1, 0].forEach((tile) => touch(`piece-tile-${tile}`))),
      't a k',
      'The tiles said',
    );
    expectEqual(board(), '---', 'The board');

    [0, 1, 2].forEach((tile) => place(tile, 2 - tile));
    expectEqual(board(), 'tac', 'The board');
    expectEqual(
      spokenDuring(() => wait(SHOW_MS)),
      't a k cat',
      'The reading',
    );
    expectEqual(board(), '-a-', 'The board');
    expect(!shows('piece-again'), 'tac was celebrated');
    expectEqual(
      spokenDuring(() => touch('spot-tile-0')),
      'k',
      'The empty slot said',
    );
  },

  'tapping on where the tiles were never cuts the show'() {
    openToy('words');
    const places = [...testIds('piece-tile-'), ...testIds('spot-tile-')].map((id) => pointOf(id));
    [0, 1, 2].forEach((tile) => place(tile, tile));
    let tapsInTheShow = 0;
    const heard = soundsDuring(() => {
      for (let tap = 0; tap < 200 && tapsInTheShow < 20; tap += 1) {
        press(places[tap % places.length]!);
        if (shows('piece-again')) tapsInTheShow += 1;
      }
    });
    expect(heard.includes('sounds_cat') && shows('piece-again'), 'The cat did not perform');
    expectWord('cat');
  },

  'a spare tile turns the finished cat into a hat, and the basket keeps both': [
    () => {
      openToy('words');
      [0, 1, 2].forEach((tile) => drag(`piece-tile-${tile}`, `spot-tile-${tile}`));
      wait(SHOW_MS);
      place(3, 0);
      expectEqual(
        spokenDuring(() => wait(SHOW_MS)),
        'h a t hat',
        'The reading',
      );
      expectWord('hat');
      leaveToy();
    },
    () => {
      launch();
      enterToy('words');
      expectWord('sun');
      touch('piece-word-basket');
      expectEqual(
        [0, 1, 2].map((card) => textOf(`piece-word-${card}`)),
        ['cat', 'hat', ''],
        'The named cards',
      );
      touch('piece-earlier-words');
      touch('piece-word-11');
      expectWord('robot');
    },
  ],

  'a word left with four of five tiles placed can be had back': [
    () => {
      openToy('words');
      ['piece-word-basket', 'piece-earlier-words', 'piece-word-11'].forEach(touch);
      [0, 1, 2, 3].forEach((tile) => place(tile, tile));
      expect(phone.nativeViews() <= MOST_VIEWS, `${phone.nativeViews()} views`);
      touch('piece-next');
      expectWord('cat');
      leaveToy();
    },
    () => {
      launch();
      enterToy('words');
      touch('piece-unfinished');
      expectEqual(board(), 'robo-', 'The board');
    },
  ],
};

for (const playLanguage of LANGUAGES) {
  scenarios[`at two, taps build the first word in ${playLanguage}`] = () => {
    openToy('words', { ageMonths: 24, settings: { playLanguage } });
    testIds('piece-tile-')
      .reverse()
      .forEach((tile) => press(tile));
    const { word, tiles } = spellings[playLanguage][0]!;
    const reading = [...tiles.flatMap(({ sound }) => sound?.replace('sound_', '') ?? []), word];
    expectEqual(
      spokenDuring(() => wait(SHOW_MS)),
      reading.join(' '),
      'The reading',
    );
    touch('piece-again');
    wait(SETTLED_MS);
    expectEqual(board(), '-'.repeat(tiles.length), 'The board');
  };
}
