// Letter sounds, played with real fingers on what the board really draws.
import { distance, type Point } from '@/utils/geometry';

import { boxOf, labelOf, nodeOf, pointOf, shows, testIds, textOf } from '../drive/eyes';
import { enterToy, launch, leaveToy, openToy } from '../drive/family';
import { drag, land, press, slide } from '../drive/hands';
import { expect, expectEqual, FRAME_MS, phone, soundsDuring, wait } from '../drive/phone';
import type { Finger } from '../host/touches';
import type { Scenarios } from '../protocol';

/** The side of the letter's own square, in the units of its path. */
const BOARD = 300;
const POINTS_A_MOVE = 3;
const MOST_VIEWS = 120;
const CALM_MS = 4000;
const PERFORMANCE_MS = 9000;

/** The strokes on the board, in the window. */
function strokes(): Point[][] {
  const { x, y, width } = boxOf('letter');
  const paths = String(nodeOf('letter-line').props.d).split('M').slice(1);
  return paths.map((path) =>
    (path.match(/[\d.]+ [\d.]+/g) ?? [])
      .filter((_, at, all) => at % POINTS_A_MOVE === 0 || at === all.length - 1)
      .map((pair) => pair.split(' ').map((units) => (Number(units) * width) / BOARD))
      .map(([across = 0, down = 0]) => ({ x: x + across, y: y + down })),
  );
}

function lead(finger: Finger, line: Point[]): Finger {
  line.forEach((point) => slide(finger, point, 1));
  return finger;
}

function trace(lines: Point[][]): void {
  lines.forEach((line) => phone.up(lead(land(line[0]!), line)));
  wait(FRAME_MS);
}

function spoken(act: () => void): string[] {
  return soundsDuring(act)
    .filter((clip) => clip.startsWith('voices_'))
    .map((clip) => clip.replace(/^voices_[a-z]+_/, ''));
}

function pressCalmly(id: string): void {
  press(id);
  wait(CALM_MS);
}

function basketOf(picture: string): number {
  const letters = testIds('piece-basket-').map(labelOf);
  return letters.indexOf(labelOf(picture).charAt(0));
}

export const scenarios: Scenarios = {
  'a traced letter speaks three times, renders nothing under the finger, and calls its pictures'() {
    openToy('letter-sounds', { ageMonths: 36, name: '7' });
    expect(phone.speaker.heard.includes('voices_en_sound_s'), 'It opened in silence');
    const [line = []] = strokes();
    let finger!: Finger;
    const atStart = spoken(() => {
      finger = land(line[0]!);
      wait(CALM_MS);
    });
    expectEqual(atStart, ['sound_s'], 'As tracing starts');
    const { commits } = phone.costOf(() => lead(finger, line.slice(0, -5)));
    expectEqual(commits, 0, 'Commits under the finger');

    const home = pointOf('piece-picture-0');
    const waking = spoken(() => {
      phone.up(lead(finger, line.slice(-5)));
      wait(2200);
      const riding = pointOf('piece-picture-0');
      expect(
        line.some((point) => distance(point, riding) < 20),
        'The picture is not on the letter',
      );
      wait(PERFORMANCE_MS);
    });
    expect(shows('letter-awake'), 'The letter sleeps');
    expectEqual(waking.join(' '), 'sound_s sound_s sun sound_s sock sound_s snail', 'On waking');
    expect(distance(home, pointOf('piece-picture-0')) < 1, 'The picture did not go home');
  },

  'a hand on the tray, or a swipe along it, leaves the letter and its colour': [
    () => {
      openToy('letter-sounds', { ageMonths: 36, name: 'Sam' });
      const [line = []] = strokes();
      const palm = land('piece-letter-1');
      const finger = lead(land(line[0]!), line.slice(0, 10));
      expectEqual(
        spoken(() => press('piece-letter-2', 900)),
        [],
        'Beside a tracing finger',
      );
      phone.up(lead(finger, line.slice(10, 20)));
      phone.up(palm);
      wait(CALM_MS);
      const swiper = land('piece-letter-2');
      wait(1000);
      slide(swiper, 'piece-letter-0');
      phone.up(swiper);
      wait(CALM_MS);
      expectEqual(testIds('piece-letter-').map(labelOf), ['t', 'i', 'p'], 'The tray');
      expectEqual(labelOf('piece-board'), 'S', 'The board');
      leaveToy();
    },
    () => {
      launch();
      enterToy('letter-sounds');
      trace([strokes()[0]!.slice(19)]);
      expect(shows('letter-awake'), 'The first half was not kept');
    },
  ],

  'a card touched as the last one wakes is the one that is heard'() {
    openToy('letter-sounds', { ageMonths: 24, name: 'Sam' });
    trace(strokes());
    const heard = spoken(() => {
      press('piece-letter-1');
      wait(600);
      expectEqual(textOf('caption'), 'a', 'The caption');
      wait(PERFORMANCE_MS);
    });
    expectEqual(heard, ['sound_a'], 'Heard');
  },

  'the whole kana table opens at a touch, colours what was traced, and is kept to': [
    () => {
      openToy('letter-sounds', { ageMonths: 40, name: 'カナ', settings: { playLanguage: 'ja' } });
      trace(strokes());
      pressCalmly('piece-alphabet');
      const cards = testIds('piece-letter-');
      const plain = nodeOf('piece-letter-0').props.backgroundColor;
      const coloured = cards.filter((id) => nodeOf(id).props.backgroundColor !== plain);
      expectEqual([cards.length, coloured.map(labelOf)], [46, ['か']], 'The table');
      expect(phone.nativeViews() <= MOST_VIEWS, `${phone.nativeViews()} views`);
      pressCalmly('piece-letter-45');
      leaveToy();
    },
    () => {
      launch();
      enterToy('letter-sounds');
      expectEqual(labelOf('piece-board'), 'ん', 'The next day');
    },
  ],

  'both forms of a German letter can be traced'() {
    openToy('letter-sounds', { ageMonths: 36, name: 'Anna', settings: { playLanguage: 'de' } });
    for (const form of ['A', 'a']) {
      expectEqual([labelOf('piece-board'), shows('letter-awake')], [form, false], 'The board');
      trace(strokes());
      expect(shows('letter-awake'), `${form} sleeps`);
      pressCalmly('piece-other-form');
    }
  },

  'a picture wanders back from another basket, and a sorted round offers the next'() {
    openToy('letter-sounds', { ageMonths: 50, name: 'Sam' });
    pressCalmly('piece-baskets');
    const [own, home] = [basketOf('piece-picture-0'), pointOf('piece-picture-0')];
    const other = (own + 1) % 3;
    pressCalmly('piece-picture-0');
    const both = [own, other].map((basket) => `sound_${labelOf(`piece-basket-${basket}`)}`);
    expectEqual(
      spoken(() => pressCalmly(`spot-basket-${other}`)),
      both,
      'In another basket',
    );
    wait(CALM_MS);
    expect(distance(home, pointOf('piece-picture-0')) < 1, 'It did not wander back');

    for (const picture of testIds('piece-picture-')) {
      expect(!shows('piece-next'), 'The arrow could discard a round');
      drag(picture, `spot-basket-${basketOf(picture)}`);
      wait(CALM_MS);
    }
    pressCalmly('piece-next');
    expect(!shows('piece-next'), 'No new round was dealt');
  },

  'under three a tap puts a picture away, and a half-sorted round waits'() {
    openToy('letter-sounds', { ageMonths: 24, name: 'Sam' });
    pressCalmly('piece-baskets');
    expectEqual(testIds('spot-basket-').length, 2, 'Baskets');
    pressCalmly('piece-picture-0');
    pressCalmly('piece-back');
    pressCalmly('piece-baskets');
    const basket = pointOf(`spot-basket-${basketOf('piece-picture-0')}`);
    expect(distance(basket, pointOf('piece-picture-0')) < 80, 'It is not in its basket');
  },
};
