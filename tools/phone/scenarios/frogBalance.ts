// Frog balance at each age. The stand-in's first day brings a feather, a bell and a strawberry.
import en from '@/i18n/play/en.json';
import ko from '@/i18n/play/ko.json';
import { distance, offset } from '@/utils/geometry';

import { boxOf, labelOf, pointOf, shows, testIds, textOf } from '../drive/eyes';
import { enterToy, launch, leaveToy, openToy } from '../drive/family';
import { drag, land, press, slide, type Where } from '../drive/hands';
import { expect, expectEqual, phone, wait } from '../drive/phone';
import type { Scenarios } from '../protocol';

const LANDED_MS = 800;
const MOST_VIEWS = 120;
const DAY_MS = 86_400_000;

function totals(): string {
  return `${textOf('total-left')} against ${textOf('total-right')}`;
}

function expectTotals(wanted: string, when: string): void {
  wait(LANDED_MS);
  expectEqual(totals(), wanted, when);
}

/** Every caption shown from now until the pond is quiet. */
function captions(): string[] {
  const shown = new Set<string>();
  for (let glance = 0; glance < 100; glance += 1) {
    wait(100);
    shown.add(textOf('caption'));
  }
  return [...shown].filter(Boolean);
}

function put(rider: string, where: Where): string[] {
  drag(`piece-${rider}`, where);
  return captions();
}

function comeBack(): void {
  launch();
  enterToy('frog-balance');
}

export const scenarios: Scenarios = {
  'frog-balance at two: a tapped frog goes to the nearer pad, and dives off again'() {
    openToy('frog-balance', { ageMonths: 24, settings: { playLanguage: 'ko' } });
    expectTotals('0 against 0', 'On a first visit');
    press('piece-frog-1-0');
    expectEqual(captions(), [ko.number_1, ko.heavy, ko.light], 'As the beam tips');
    press('piece-frog-1-2');
    expectTotals('2 against 0', 'After two frogs from the left');
    press('piece-frog-1-1');
    press('piece-frog-1-2');
    expectEqual(captions(), [ko.number_1, ko.the_same], 'As the beam levels');
  },

  'frog-balance under many fingers, and a touch that is taken away'() {
    openToy('frog-balance', { ageMonths: 24 });
    land(pointOf('piece-water', 0.99, 0.99));
    const [one, other] = [land('piece-frog-1-0'), land('piece-frog-1-3')];
    slide(one, 'spot-right');
    slide(other, 'spot-left');
    phone.up(one);
    phone.up(other);
    expectTotals('1 against 1', 'After two drags beside a palm');

    const home = pointOf('piece-frog-1-5');
    slide(land(home), 'spot-right');
    phone.cancelAll();
    expectTotals('1 against 1', 'After a cancelled drag');
    expect(distance(pointOf('piece-frog-1-5'), home) < 1, 'The frog did not go home');

    const topOfTheWater = { x: pointOf('beam').x + 36, y: boxOf('piece-water').y + 1 };
    drag('piece-frog-1-0', topOfTheWater);
    expectTotals('1 against 0', 'After letting go beside the trunk');
  },

  'frog-balance at three: one tap picks, a second places, and the sum is said'() {
    openToy('frog-balance', { ageMonths: 36 });
    press('piece-frog-1-1');
    press('piece-frog-2-0');
    expectTotals('0 against 0', 'While a frog is only picked');
    press('spot-right');
    captions();
    press('piece-pad-left');
    expectEqual(captions(), [en.lighter_side], 'A touch on the high pad');
    press('piece-beam');
    expectEqual(captions(), [en.heavier_side, en.lighter_side], 'A touch on the beam');

    put('frog-3-0', 'spot-left');
    const said = put('frog-1-0', 'spot-right');
    expectEqual(said.slice(-2), ['two and one… three', en.the_same], 'As the beam levels');
    press('piece-total-right');
    expect(shows('counted-spot'), 'No spot lights up as it is counted');
    expectEqual(captions(), ['one', 'two', 'three'], 'A touch on the total');

    press('piece-frog-3-0');
    press('spot-water');
    expectTotals('0 against 3', 'After sending a frog to its leaf');
  },

  'frog-balance at its fullest: every frog blinks, with no render and few enough views'() {
    openToy('frog-balance', { ageMonths: 66 });
    expectEqual(testIds('eyelids').length, 8, 'Frogs with eyelids');
    expectEqual(phone.costOf(() => wait(12_000)).commits, 0, 'Commits while they blink');

    press('piece-sun');
    wait(2000);
    expectEqual(testIds('eyelids'), [], 'Eyelids at night');
    press('piece-moon');
    press('piece-lily');
    const weighings = { bell: ['frog-4-0'], strawberry: ['frog-1-0'], feather: [] };
    for (const [thing, frogs] of Object.entries(weighings)) {
      put(`thing-${thing}`, 'spot-left');
      frogs.forEach((frog) => put(frog, 'spot-right'));
    }
    put('thing-balloon', 'spot-right');
    put('frog-1-1', 'spot-right');
    expectTotals('5 against 5', 'With every thing weighed');
    ['total-right', 'cloud', 'frog-4-0'].forEach((name) => press(`piece-${name}`));
    const views = Array.from({ length: 20 }, () => {
      wait(50);
      return phone.nativeViews();
    });
    expect(Math.max(...views) <= MOST_VIEWS, `${Math.max(...views)} native views`);
  },

  'frog-balance at four: a thing is weighed, the pond is kept, and a new day invites': [
    () => {
      openToy('frog-balance', { ageMonths: 50 });
      put('frog-4-0', 'spot-right');
      put('frog-1-0', 'spot-right');
      put('thing-bell', 'spot-left');
      const finger = land('piece-frog-1-0');
      slide(finger, offset(finger, 6, -6));
      expectEqual([captions(), totals()], [[], '? against 5'], 'Under a resting finger');
      slide(finger, pointOf('piece-water', 0.5, 0.5));
      expectTotals('4 against 4', 'Once the frog is lifted off');
      phone.up(finger);
      expectEqual(labelOf('piece-thing-bell'), 'bell, four', 'The weighed bell');
      captions();
      expectEqual(put('thing-balloon', 'spot-right'), ['balloon', en.pulls_up], 'The balloon');
      leaveToy();
    },
    () => {
      comeBack();
      expectTotals('4 against ?', 'Later that day');
      leaveToy();
      wait(DAY_MS);
    },
    () => {
      comeBack();
      expect(!shows('piece-thing-bell'), "Yesterday's things are still out");
      expect(/^([56?] against 0|0 against [56?])$/.test(totals()), `A day after four: ${totals()}`);
    },
  ],
};
