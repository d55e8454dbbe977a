import {
  afterWrongAnswer,
  GATE_LOCK_SECONDS,
  GATE_READING_MS,
  lockSecondsLeft,
  makeQuestion,
  rightAnswer,
  UNLOCKED,
} from '@/rules/gate';
import { restarted } from '@/rules/playTime';

import type { AppStore, GateSlice } from './appState';
import { type Errand, isBehindGate, type ScreenName } from './screens';

export function gateSlice({ getState: get, setState: set }: AppStore): GateSlice {
  let errand: Errand = 'grownups';
  let askedFrom: ScreenName | null = null;
  let askedAt = 0;

  function ask(): void {
    askedAt = performance.now();
    set({ gateQuestion: makeQuestion(Math.random, get().gateQuestion) });
  }

  function countDown(until: number): void {
    const left = until - performance.now();
    if (left > 0) {
      const servedSeconds = GATE_LOCK_SECONDS - Math.ceil(left / 1000);
      set({ gateLock: { ...get().gateLock, servedSeconds } });
      setTimeout(() => countDown(until), Math.ceil(left % 1000) || 1000);
    } else {
      ask();
      set({ gateLock: UNLOCKED });
    }
  }

  function runErrand(): void {
    if (typeof errand === 'function') {
      get().closeGate();
      errand();
    } else if (errand === 'newSession') {
      set({ playTime: restarted(get().playTime, new Date()) });
      get().goHome();
    } else {
      set({ screen: errand, pageParent: errand === 'plans' ? 'home' : 'grownups' });
    }
  }

  return {
    gateLock: UNLOCKED,
    gateQuestion: null,

    openGate(wanted) {
      if (get().screen === 'gate') return;
      errand = wanted;
      askedFrom = get().screen;
      ask();
      set({ screen: 'gate' });
    },

    closeGate() {
      if (get().screen !== 'gate') return;
      if (isBehindGate(askedFrom)) set({ screen: askedFrom });
      else get().goHome();
    },

    answerGate(answer) {
      const { screen, gateQuestion, gateLock } = get();
      const tooSoon = performance.now() - askedAt < GATE_READING_MS;
      if (screen !== 'gate' || !gateQuestion || gateLock.lockedUntil || tooSoon) return 'ignored';
      if (answer === rightAnswer(gateQuestion)) {
        set({ gateLock: UNLOCKED });
        runErrand();
        return 'passed';
      }
      set({ gateLock: afterWrongAnswer(gateLock, new Date()) });
      ask();
      get().serveGateLock();
      return 'wrong';
    },

    serveGateLock() {
      const seconds = lockSecondsLeft(get().gateLock);
      if (seconds > 0) countDown(performance.now() + seconds * 1000);
    },
  };
}
