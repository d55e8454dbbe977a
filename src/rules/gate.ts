export const GATE_LOCK_SECONDS = 30;
export const GATE_TRIES = 3;
const FORGET_MISSES_MS = 10 * 60_000;

const FACTORS = [2, 3, 4, 5, 6, 7, 8, 9];

export interface GateLock {
  failedCount: number;
  lockedUntil: string | null;
  /** How much of the lock the app has counted. A date cannot tell, since the clock can be moved. */
  servedSeconds?: number;
  lastFailedAt?: string;
}

export const UNLOCKED: GateLock = { failedCount: 0, lockedUntil: null };

export interface GateQuestion {
  factors: readonly [number, number];
  answers: number[];
}

/** Gives a number from 0 up to but excluding 1. */
type Chance = () => number;

function shuffled<T>(items: readonly T[], chance: Chance): T[] {
  return items
    .map((item) => ({ item, rank: chance() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

export function rightAnswer({ factors }: GateQuestion): number {
  return factors[0] * factors[1];
}

/** The right answer is in a random place, but never in `triedPlace`. */
export function makeQuestion(
  chance: Chance,
  previous: GateQuestion | null,
  triedPlace?: number,
): GateQuestion {
  const pairs = FACTORS.flatMap((a) => FACTORS.map((b) => [a, b] as const)).filter(
    ([a, b]) => !previous || a * b !== rightAnswer(previous),
  );
  const [a, b] = pairs[Math.floor(chance() * pairs.length)]!;
  // Wrong answers are neighbours in the times table, so none stands out.
  const nearby = new Set([-1, 0, 1].flatMap((i) => [-1, 0, 1].map((j) => (a + i) * (b + j))));
  const wrong = shuffled(
    [...nearby].filter((n) => n !== a * b),
    chance,
  ).slice(0, 3);
  const places = [0, 1, 2, 3].filter((place) => place !== triedPlace);
  const place = places[Math.floor(chance() * places.length)];
  return { factors: [a, b], answers: [...wrong.slice(0, place), a * b, ...wrong.slice(place)] };
}

export function afterWrongAnswer(lock: GateLock, now: Date): GateLock {
  const sinceLast = lock.lastFailedAt ? now.getTime() - Date.parse(lock.lastFailedAt) : 0;
  const failedCount = Math.abs(sinceLast) < FORGET_MISSES_MS ? lock.failedCount + 1 : 1;
  if (failedCount < GATE_TRIES)
    return { failedCount, lockedUntil: null, lastFailedAt: now.toISOString() };
  return {
    failedCount,
    lockedUntil: new Date(now.getTime() + GATE_LOCK_SECONDS * 1000).toISOString(),
  };
}

export function lockSecondsLeft({ lockedUntil, servedSeconds = 0 }: GateLock): number {
  return lockedUntil === null ? 0 : GATE_LOCK_SECONDS - servedSeconds;
}
