// The specification's twelve acceptance checks, and a family's whole path.
import { CATALOGUE, TOY_IDS } from '@/rules/catalogue';

import { fiveMinuteLimit, LIFETIME } from '../../../e2e/support/records';
import { expectScreen, isChecked, labelOf, pointOf, shows, testIds, textOf } from '../drive/eyes';
import { enterToy, launch, leaveToy, openShelf, openToy, stored } from '../drive/family';
import { answerId, enterGrownups, openGate, pressCalmly } from '../drive/gate';
import { backToShelf, fillProfile, holdThroughWelcome } from '../drive/grownup';
import { HOLD_MS, press, setSlider, slap } from '../drive/hands';
import { expect, expectEqual, phone, soundsDuring, wait } from '../drive/phone';
import type { Scenarios } from '../protocol';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const FROM_TWO = ['letter-sounds', 'words', 'frog-balance'];

const shelf = (): string[] => testIds('toy-').map((id) => id.slice('toy-'.length));

function goOffline(): void {
  phone.device.storage.set('local-store', JSON.stringify({ offline: true }));
}

function soundsOfTheCow(): string[] {
  enterToy('farm');
  return soundsDuring(() => {
    press('piece-cow');
    wait(5000);
  });
}

function passRest(): void {
  expectScreen('rest', 'after a restart');
  openGate();
  pressCalmly(answerId());
  expectScreen('home', 'after the gate on Rest');
}

export const scenarios: Scenarios = {
  'check 1, a first launch at 14 months shows only recommended toys'() {
    goOffline();
    launch();
    holdThroughWelcome();
    fillProfile('Mia', 14);
    pressCalmly('profile-save');
    const fitting = CATALOGUE.filter((toy) => toy.minAgeMonths <= 14 && toy.maxAgeMonths >= 14);
    expectEqual(
      shelf(),
      fitting.map(({ id }) => id),
      'The shelf',
    );
    expectEqual(
      FROM_TWO.filter((toy) => shows(`toy-${toy}`)),
      [],
      'Toys for two',
    );
  },

  'check 2, a child of 30 months is recommended letters and the balance'() {
    openShelf({ ageMonths: 14 });
    enterGrownups('profiles');
    pressCalmly('profile-add');
    fillProfile('Noah', 30);
    pressCalmly('profile-save', 'back', 'open-toys', 'toys-for-1');
    for (const toy of FROM_TWO)
      expect(
        shows(`recommended-${toy}`) && isChecked(`select-${toy}`),
        `${toy} is not recommended`,
      );
  },

  'check 3, twenty toys rotate between cold starts': [
    () => {
      openShelf({ toys: [...TOY_IDS] });
      expectEqual(shelf(), TOY_IDS.slice(0, 15), 'The first shelf');
    },
    () => {
      launch();
      expectEqual(shelf(), [...TOY_IDS.slice(15), ...TOY_IDS.slice(0, 10)], 'The second shelf');
    },
  ],

  'check 4, a hold of 1 s stays and one of 2 s leaves'() {
    openToy('farm');
    for (const ms of [1000, 1950]) {
      press('hold-home', ms);
      wait(3000);
      expectScreen('toy', `after a hold of ${ms} ms`);
    }
    press('hold-home', HOLD_MS);
    expectScreen('home', 'after a hold of 2 s');
  },

  'check 5, three wrong answers lock the gate for 30 s, through a restart': [
    () => {
      openShelf();
      openGate();
      for (let miss = 0; miss < 3; miss += 1) {
        expect(!shows('gate-locked'), `Locked after ${miss} wrong answers`);
        pressCalmly(answerId(false));
        wait(600);
      }
      expect(shows('gate-locked') && !shows('gate-answer-0'), 'Not locked after three');
    },
    () => {
      // About 5 s of the lock have gone by the time that the gate is open again.
      launch();
      openGate();
      wait(23_000);
      expect(shows('gate-locked'), 'The lock ended early');
      wait(4000);
      expect(!shows('gate-locked'), 'The lock outlasts 30 s');
      pressCalmly(answerId());
      expectScreen('grownups', 'after answering the new question');
    },
  ],

  'check 6, five minutes end in Rest, which outlasts a restart': [
    () => {
      openToy('farm', { records: { 'play-time': fiveMinuteLimit(0) } });
      wait(5 * MINUTE - 6000);
      expectScreen('toy', 'before the limit');
      wait(5000);
      expectScreen('rest', 'after five minutes');
    },
    () => {
      launch();
      passRest();
    },
  ],

  'check 7, with no limit set, 70 minutes bring no Rest'() {
    openToy('shapes');
    for (let minute = 0; minute < 70; minute += 10) {
      press(testIds('piece-')[0]!);
      wait(10 * MINUTE);
    }
    expectScreen('toy', 'after 70 minutes');
  },

  'check 8, with narration at 0 the cow moos and is not named'() {
    openShelf({ toys: ['farm'] });
    enterGrownups('sound');
    setSlider('volume-narration', 0);
    setSlider('volume-effects', 100);
    backToShelf();
    const heard = soundsOfTheCow();
    expect(heard.includes('sounds_cow'), `No moo in ${heard}`);
    expectEqual(
      heard.filter((clip) => clip.startsWith('voices')),
      [],
      'Spoken',
    );
  },

  'check 9, a German phone plays in Korean'() {
    phone.device.languages = ['de-DE'];
    openShelf({ toys: ['farm'] });
    enterGrownups('language');
    pressCalmly('language-ko');
    expect(/sprache/i.test(textOf('screen-language')), 'The settings are not in German');
    backToShelf();
    expectEqual(labelOf('toy-farm'), 'Bauernhof', "The farm's name");
    expect(soundsOfTheCow().includes('voices_ko_cow'), 'The cow is not named in Korean');
  },

  'check 10, a locked toy chimes, and plans lie behind the gate'() {
    openShelf({ toys: ['farm'], plan: null });
    expect(shows('lock-farm'), 'No lock');
    expectEqual(
      soundsDuring(() => press('toy-farm', 500)),
      ['sounds_lock_chime'],
      'Heard',
    );
    phone.followLink('toddleractivity://plans');
    wait(3000);
    expectScreen('home', 'after a locked toy and a link');
    expectEqual(testIds('buy-'), [], 'Offers');
    enterGrownups('plans');
    expect(shows('buy-yearly'), 'No plans behind the gate');
  },

  'check 11, a monthly plan checked yesterday plays offline'() {
    const inDays = (days: number): string => new Date(Date.now() + days * DAY).toISOString();
    const monthly = { kind: 'monthly', productId: 'monthly', expiresAt: inDays(20) };
    goOffline();
    openToy('farm', { plan: { ...LIFETIME, ...monthly, checkedAt: inDays(-1) } });
    expectScreen('toy', 'offline');
  },

  'check 12, the terms link asks at the gate before it leaves'() {
    openShelf();
    enterGrownups('about');
    pressCalmly('link-terms');
    expectScreen('gate', 'after the link');
    expectEqual(phone.device.openedLinks, [], 'Opened before the gate');
    pressCalmly(answerId());
    expectEqual(phone.device.openedLinks.length, 1, 'Links opened');
  },

  "a family's whole path": [
    () => {
      launch();
      holdThroughWelcome();
      fillProfile('Zoë 🐸', 30);
      pressCalmly('setup-plans');
      pressCalmly(answerId(), 'buy-yearly', 'back');
      expectEqual(textOf('child-name'), 'Zoë 🐸', 'The name');
      enterGrownups('playtime');
      pressCalmly('limit-switch');
      type Limit = { timeLimitMinutes: number };
      for (let step = 0; step < 11 && stored<Limit>('play-time')!.timeLimitMinutes > 5; step += 1)
        pressCalmly('limit-less');
      backToShelf();

      enterToy('frog-balance');
      for (const id of [...testIds('piece-').slice(-5), 'hold-home']) {
        const { x, y } = pointOf(shows(id) ? id : 'screen-toy');
        slap([0, 30, 60, 90].map((apart) => ({ x: x + apart / 3, y: y + apart })));
      }
      wait(3000);
      expectScreen('toy', 'under a slapping hand');
      leaveToy();
      enterToy('letter-sounds');
      wait(5 * MINUTE);
      expectScreen('rest', 'after five minutes in two toys');
    },
    () => {
      launch();
      passRest();
      enterToy('words');
    },
  ],
};
