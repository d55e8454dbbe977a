import {
  afterWrongAnswer,
  GATE_LOCK_SECONDS,
  lockSecondsLeft,
  makeQuestion,
  rightAnswer,
  UNLOCKED,
} from '@/rules/gate';
import { afterTouch, GATE_CALM_MS, isPoking, objectionTo, touchesAt } from '@/rules/gateTouches';
import { restarted } from '@/rules/playTime';

import type { AppStore, GateSlice } from './appState';
import { type Errand, isBehindGate, type ScreenName } from './screens';

export function gateSlice(store: AppStore): GateSlice {
  const { getState: get, setState: set } = store;
  let errand: Errand = 'grownups';
  let askedFrom: ScreenName | null = null;
  let touches = touchesAt(0);
  /** False for an answer by mouse, keyboard or screen reader, which no touch comes before. */
  let touchedSinceAnswer = false;
  /** The button that was last tried in vain. The next right answer is elsewhere. */
  let triedPlace: number | undefined;
  let lockTimer: ReturnType<typeof setTimeout> | undefined;
  let passTimer: ReturnType<typeof setTimeout> | undefined;

  function ask(): void {
    clearTimeout(passTimer);
    touches = touchesAt(performance.now());
    touchedSinceAnswer = false;
    set({
      gateQuestion: makeQuestion(Math.random, get().gateQuestion, triedPlace),
      gateChoice: null,
    });
  }

  function askAgain(tried: number): void {
    triedPlace = get().gateQuestion?.answers.indexOf(tried);
    ask();
  }

  function countDown(until: number): void {
    const left = until - performance.now();
    if (left > 0) {
      const servedSeconds = GATE_LOCK_SECONDS - Math.ceil(left / 1000);
      set({ gateLock: { ...get().gateLock, servedSeconds } });
      lockTimer = setTimeout(() => countDown(until), Math.ceil(left % 1000) || 1000);
    } else {
      ask();
      set({ gateLock: UNLOCKED, gateHint: null });
    }
  }

  function pass(): void {
    if (get().screen !== 'gate' || get().gateLock.lockedUntil) return;
    triedPlace = undefined;
    set({ gateLock: UNLOCKED });
    if (typeof errand === 'function') {
      get().closeGate();
      errand();
    } else if (errand === 'newSession') {
      set({ playTime: restarted(get().playTime, new Date()) });
      get().goHome();
    } else {
      set({ screen: errand, trail: [] });
    }
  }

  /** The first poke of many looks like an answer. Only the calm after it tells them apart. */
  function passIfCalm(): void {
    clearTimeout(passTimer);
    passTimer = setTimeout(pass, GATE_CALM_MS);
  }

  function touch(fingers: number): void {
    const { gateChoice } = get();
    const latest = afterTouch(touches, performance.now(), fingers);
    if (isPoking(latest)) {
      set({ gateHint: objectionTo(latest) });
      if (gateChoice !== null) askAgain(gateChoice);
    } else if (gateChoice !== null) {
      passIfCalm();
    }
    touches = latest;
  }

  return {
    gateLock: UNLOCKED,
    gateQuestion: null,
    gateChoice: null,
    gateHint: null,

    openGate(wanted) {
      if (get().screen === 'gate') return;
      errand = wanted;
      askedFrom = get().screen;
      ask();
      set({ screen: 'gate', gateHint: null });
    },

    closeGate() {
      if (get().screen !== 'gate') return;
      if (isBehindGate(askedFrom)) set({ screen: askedFrom });
      else get().goHome();
    },

    touchGate(fingers) {
      touch(fingers);
      touchedSinceAnswer = true;
    },

    answerGate(answer) {
      if (get().screen !== 'gate' || get().gateLock.lockedUntil) return 'ignored';
      if (!touchedSinceAnswer) touch(1);
      touchedSinceAnswer = false;
      const { gateQuestion, gateChoice, gateLock, gateHint } = get();
      if (gateChoice !== null && answer !== gateChoice) askAgain(gateChoice);
      if (gateChoice !== null || !gateQuestion) return 'ignored';

      const objection = objectionTo(touches);
      if (objection) {
        // The second half of a double tap must not hide that the first half was wrong.
        if (gateHint !== 'wrong') set({ gateHint: objection });
        return 'ignored';
      }
      if (answer === rightAnswer(gateQuestion)) {
        set({ gateChoice: answer, gateHint: null });
        passIfCalm();
        return 'right';
      }
      set({ gateLock: afterWrongAnswer(gateLock, new Date()), gateHint: 'wrong' });
      askAgain(answer);
      get().serveGateLock();
      return 'wrong';
    },

    serveGateLock() {
      clearTimeout(lockTimer);
      const seconds = lockSecondsLeft(get().gateLock);
      if (seconds > 0) countDown(performance.now() + seconds * 1000);
    },
  };
}
