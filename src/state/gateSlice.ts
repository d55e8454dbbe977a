import {
  afterWrongAnswer,
  GATE_READING_MS,
  type GateLock,
  type GateQuestion,
  lockMsLeft,
  makeQuestion,
  rightAnswer,
  UNLOCKED,
} from '@/rules/gate';
import { restarted } from '@/rules/playTime';

import type { AppStore } from './appState';
import { isBehindGate, type Screen } from './screens';

/** Where a right answer leads. A function leaves the app, and the page that asked comes back. */
export type Errand = 'grownups' | 'plans' | 'newSession' | (() => void);

export interface GateSlice {
  gateLock: GateLock;
  gateQuestion: GateQuestion | null;
  /** Above 0 while the gate is locked. */
  gateSecondsLeft: number;
  openGate(errand: Errand): void;
  closeGate(): void;
  answerGate(answer: number): 'passed' | 'wrong' | 'ignored';
  /** Counts down a stored lock on the monotonic clock, wherever the app is. */
  serveGateLock(): void;
}

export function gateSlice({ getState: get, setState: set }: AppStore): GateSlice {
  let errand: Errand = 'grownups';
  let askedFrom: Screen | null = null;
  let askedAt = 0;

  function ask(): void {
    askedAt = performance.now();
    set({ gateQuestion: makeQuestion(Math.random, get().gateQuestion) });
  }

  function countDown(until: number): void {
    const left = until - performance.now();
    if (left > 0) {
      set({ gateSecondsLeft: Math.ceil(left / 1000) });
      setTimeout(() => countDown(until), Math.ceil(left % 1000) || 1000);
    } else {
      ask();
      set({ gateLock: UNLOCKED, gateSecondsLeft: 0 });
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
    gateSecondsLeft: 0,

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
      const { gateLock } = get();
      if (gateLock.lockedUntil) countDown(performance.now() + lockMsLeft(gateLock, new Date()));
    },
  };
}
