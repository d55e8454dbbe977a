// What a parent is told when the store or the device's storage lets them down.
import { DAY_MS } from '@/rules/entitlement';

import { LIFETIME, RESTING } from '../../../e2e/support/records';
import { expectScreen, shows, testIds, textOf } from '../drive/eyes';
import { enterToy, launch, openShelf, storeFamily } from '../drive/family';
import { answerId, enterGrownups, openGate, pressCalmly } from '../drive/gate';
import { press, type } from '../drive/hands';
import { expect, expectEqual, phone, soundsDuring, wait } from '../drive/phone';
import type { Scenarios } from '../protocol';

const inDays = (days: number): string => new Date(Date.now() + days * DAY_MS).toISOString();

function subscription(kind: string, checked: number, expires: number): object {
  return {
    ...LIFETIME,
    kind,
    productId: kind,
    checkedAt: inDays(checked),
    expiresAt: inDays(expires),
  };
}

function openWithStore(settings: object, plan: object | null = null): void {
  phone.device.storage.set('local-store', JSON.stringify(settings));
  openShelf({ plan });
}

function expectReads(id: string, words: RegExp): void {
  expect(words.test(textOf(id)), `${id} reads "${textOf(id)}", not ${words}`);
}

export const scenarios: Scenarios = {
  'a plan that ended is told with its date, and can be taken again'() {
    openWithStore({ renews: false }, subscription('monthly', -20, -2));
    enterGrownups();
    expectReads('open-plans', /Ended on .*\d/);
    pressCalmly('open-plans');
    expectReads('current-plan', /Ended on .*\d/);
    pressCalmly('buy-monthly');
    expectReads('current-plan', /Monthly, active until/);
  },

  'a plan unchecked for 31 days asks for the internet, on the list too'() {
    openWithStore({ offline: true }, subscription('yearly', -31, 300));
    enterGrownups();
    expectReads('open-plans', /Connect to the internet to check your plan/);
    expect(!/No plan|choose a plan/i.test(textOf('screen-grownups')), 'The plan is denied');
    pressCalmly('open-plans', 'plans-retry', 'restore');
    expectReads('plans-message', /^Connect to the internet to check your plan$/);
  },

  'a plan is shown offline, where its management cannot open'() {
    openWithStore({ offline: true }, subscription('monthly', -1, 9));
    enterGrownups('plans');
    expectReads('current-plan', /Monthly/);
    expectReads('plans-message', /still works offline/);
    pressCalmly('manage');
    pressCalmly(answerId());
    expectReads('link-failed', /could not be opened/);
  },

  'a plan that has just renewed opens the toy, with no chime'() {
    openWithStore({ latencyMs: 800 }, subscription('monthly', -1, 10_000 / DAY_MS));
    wait(10_000);
    const heard = soundsDuring(() => {
      press('toy-farm');
      wait(1000);
    });
    expectScreen('toy', 'after the renewal');
    expect(!heard.includes('sounds_lock_chime'), 'It chimed as locked');
  },

  'a purchase that fails is reported, after Back too, and keeps the plan'() {
    openWithStore({ latencyMs: 3000, nextPurchase: 'failed' }, subscription('monthly', -1, 9));
    enterGrownups('plans');
    wait(3000);
    pressCalmly('buy-lifetime');
    wait(3000);
    expectReads('plans-message', /did not go through/);
    pressCalmly('buy-lifetime', 'back');
    expect(!shows('plans-message'), 'A failure is reported early');
    wait(3000);
    expectReads('plans-message', /did not go through/);
    expectReads('open-plans', /Monthly/);
  },

  'a purchase that is cancelled shows nothing'() {
    openWithStore({ nextPurchase: 'cancelled' });
    enterGrownups('plans');
    pressCalmly('restore');
    expectReads('plans-message', /no active plan/);
    pressCalmly('buy-monthly');
    expect(!shows('plans-message') && !shows('current-plan'), 'Something is shown');
  },

  'a store that hangs is given up on, with Try again'() {
    openWithStore({ latencyMs: DAY_MS });
    enterGrownups('plans');
    expect(shows('plans-loading'), 'No sign of waiting');
    wait(10_000);
    expect(shows('plans-message') && !shows('plans-loading'), 'Still waiting');
    pressCalmly('plans-retry');
    expect(shows('plans-loading'), 'It is not asked again');
  },

  'a limit that is cut short rests, and says so at every start until it is read': [
    () => {
      storeFamily({ records: { 'play-time': RESTING } });
      const { storage } = phone.device;
      storage.set('toyroom/play-time', storage.get('toyroom/play-time')!.slice(0, -20));
      launch();
      expect(shows('rest-notice'), 'Rest has no notice');
    },
    () => {
      launch();
      expectScreen('rest', 'at the second start');
      openGate();
      expectReads('read-failed', /limit could not be read/);
      pressCalmly(answerId());
      enterGrownups();
      expectReads('read-failed', /limit could not be read/);
      pressCalmly('back');
    },
    () => {
      launch();
      enterGrownups();
      expect(!shows('read-failed'), 'The notice outlasts its reading');
    },
  ],

  'a record from a newer version is named as the cause'() {
    storeFamily();
    phone.device.storage.set('toyroom/settings', '{"format":2}');
    launch();
    enterGrownups();
    pressCalmly('quiet');
    expectReads('read-failed', /newer version/);
    expect(!shows('save-failed'), 'Free space is blamed');
  },

  'Quiet is stored, and silences a toy at the next start': [
    () => {
      openShelf({ settings: { musicOn: true } });
      enterGrownups();
      pressCalmly('quiet');
    },
    () => {
      launch();
      enterToy('farm');
      pressCalmly(...testIds('piece-').slice(0, 1));
      expectEqual(phone.speaker.heard, [], 'Sounds');
    },
  ],

  'setup warns when storage refuses the profile, and goes on once it is saved'() {
    const { storage } = phone.device;
    launch();
    press('setup-hold', 1100);
    type('profile-name', 'Mia');
    storage.set = (): never => {
      throw new Error('The disk is full.');
    };
    pressCalmly(`birth-year-${new Date().getFullYear() - 2}`, 'birth-month-1', 'profile-save');
    expectScreen('setup', 'with nothing saved');
    expect(shows('save-failed') && shows('confirm'), 'No warning');
    storage.set = Map.prototype.set;
    pressCalmly('cancel');
    expectScreen('home', 'after Try again');
  },
};
