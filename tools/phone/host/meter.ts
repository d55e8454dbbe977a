// Counts what the app does, and times its script in short laps.
const realNow = Date.now;

export const counts = { modules: 0, commits: 0, animatedUpdates: 0, waitsForUi: 0 };

export type Cost = typeof counts & {
  /** Milliseconds on the JavaScript thread. Every run of a scenario has the same laps. */
  laps: number[];
};

let laps: number[] | undefined;
let inScript = false;
let since = 0;

export function lap(): void {
  if (!laps) return;
  const now = realNow();
  if (inScript) laps.push(now - since);
  since = now;
}

/** Only what runs as `script` is timed: layout and the UI thread are not the app's JavaScript. */
export function runAs<Result>(who: 'script' | 'native', act: () => Result): Result {
  const before = inScript;
  lap();
  inScript = who === 'script';
  try {
    return act();
  } finally {
    lap();
    inScript = before;
  }
}

export function costOf(act: () => void): Cost {
  const before = { ...counts };
  const mine: number[] = (laps = []);
  act();
  laps = undefined;
  return {
    laps: mine,
    modules: counts.modules - before.modules,
    commits: counts.commits - before.commits,
    animatedUpdates: counts.animatedUpdates - before.animatedUpdates,
    waitsForUi: counts.waitsForUi - before.waitsForUi,
  };
}
