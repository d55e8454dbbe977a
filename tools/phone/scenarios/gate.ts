// The gate under a child's hands, and the pass behind it.
import { RESTING, withSiblings } from '../../../e2e/support/records';
import { expectScreen, inView, pointOf, shows, textOf } from '../drive/eyes';
import { launch, openShelf } from '../drive/family';
import { answerId, enterGrownups, openGate, PAUSE_MS, pressCalmly } from '../drive/gate';
import { HOLD_MS, land, press, slap, type, type Where } from '../drive/hands';
import { expect, phone, wait } from '../drive/phone';
import type { Scenarios } from '../protocol';

const MINUTE = 60_000;

function doubleTap(where: Where): void {
  const first = land(where);
  wait(80);
  phone.up(first);
  wait(140);
  press({ x: first.x + 4, y: first.y - 4 });
  wait(2000);
}

function expectOneFingerAsked(): void {
  wait(2000);
  expectScreen('gate', 'after an answer with a second finger');
  expect(/one finger/.test(textOf('gate-hint')), `The gate says "${textOf('gate-hint')}"`);
}

export const scenarios: Scenarios = {
  'the gate holds Rest against fast poking, even of the right answer'() {
    openShelf({ records: { 'play-time': RESTING } });
    openGate();
    const spot = pointOf(answerId());
    for (let poke = 0; poke < 30; poke += 1) {
      press(spot);
      wait(236);
    }
    wait(2000);
    expectScreen('gate', 'after ten seconds of poking');
    pressCalmly(answerId());
    expectScreen('home', "after a grown-up's answer");
  },

  'the gate asks for one finger while a palm rests on its card'() {
    openShelf();
    openGate();
    const palm = land('gate-question');
    wait(PAUSE_MS);
    press(answerId());
    expectOneFingerAsked();
    phone.up(palm);
    pressCalmly(answerId());
    expectScreen('grownups', 'with the palm lifted');
  },

  'the gate asks for one finger while the one that opened it is still down'() {
    openShelf();
    const holding = land('hold-grownups');
    wait(HOLD_MS + PAUSE_MS);
    press(answerId());
    expectOneFingerAsked();
    phone.up(holding);
    pressCalmly(answerId());
    expectScreen('grownups', 'with that finger lifted');
  },

  'the gate takes no answer from a hand, whichever finger lands first'() {
    openShelf();
    openGate();
    slap([pointOf(answerId()), pointOf(answerId(false)), pointOf('gate-question')]);
    expectOneFingerAsked();
    slap([pointOf('gate-question'), pointOf(answerId())]);
    expectOneFingerAsked();
  },

  'the gate closes at any finger outside its card'() {
    openShelf();
    const aboveTheCard = pointOf('toy-letter-sounds');
    openGate();
    doubleTap(aboveTheCard);
    expectScreen('home', 'after a double tap outside, over a toy');
    openGate();
    slap([pointOf('gate-question'), aboveTheCard]);
    wait(PAUSE_MS);
    expectScreen('home', 'after a second finger outside');
    press('toy-farm');
    expectScreen('toy', 'after a touch on the shelf');
  },

  'the gate says "Not quite" only in the opening with the miss': [
    () => {
      openShelf();
      openGate();
      pressCalmly(answerId(false));
      expect(/Not quite/.test(textOf('gate-hint')), 'No word of the miss');
    },
    () => {
      launch();
      openGate();
      expect(!/Not quite/.test(textOf('screen-gate')), 'An old miss is mentioned');
    },
  ],

  'the gate keeps its answers in sight in a low window'() {
    phone.device.window = { width: 800, height: 360 };
    phone.device.insets = { top: 24, bottom: 0, left: 0, right: 48 };
    openShelf();
    openGate();
    expect(inView('gate-question') && inView('gate-answer-3'), 'The answers are out of sight');
  },

  'a pass lasts while it is used, and ends after three idle minutes'() {
    openShelf({ plan: null });
    enterGrownups('plans');
    wait(2 * MINUTE);
    press('plans-local');
    wait(2 * MINUTE);
    expectScreen('plans', 'two minutes after a touch');
    wait(MINUTE);
    expectScreen('home', 'three minutes after a touch');
  },

  'a double tap on any bin leaves the question up'() {
    openShelf(withSiblings(5));
    pressCalmly('pick-0');
    enterGrownups('profiles');
    for (let child = 0; child < 6; child += 1) {
      doubleTap(`profile-delete-${child}`);
      expect(shows('confirm'), `The question about child ${child} is gone`);
      doubleTap('cancel');
      expect(shows('profile-delete-5') && !shows('confirm'), 'Cancel acted on the list beneath');
    }
  },

  'a double tap on the right answer opens Plans, and starts no trial'() {
    phone.device.window = { width: 360, height: 640 };
    launch();
    press('setup-hold', 1100);
    type('profile-name', 'Mia👨‍👩‍👧‍👦👨‍👩‍👧‍👦👨‍👩‍👧‍👦');
    pressCalmly(`birth-year-${new Date().getFullYear() - 2}`, 'birth-month-1');
    doubleTap('setup-plans');
    expectScreen('gate', 'after a double tap on Save');
    doubleTap(answerId());
    expectScreen('plans', 'after a double tap on the answer');
    expect(shows('buy-yearly') && !shows('current-plan'), 'A plan was bought');
  },

  'a double tap goes one screen on, and a tap elsewhere is not delayed'() {
    openShelf(withSiblings(1));
    doubleTap('pick-0');
    expectScreen('home', 'after a double tap on a child');
    enterGrownups('sound');
    doubleTap('back');
    expectScreen('grownups', 'after a double tap on Back');
    press('open-about');
    press('back');
    press('open-playtime');
    expectScreen('playtime', 'after three quick taps in three places');
  },
};
