export const LIMIT_MINUTES = { min: 5, max: 60, step: 5, initial: 20 } as const;
export const FADE_SECONDS = 10;
/** A longer gap between two ticks means the app was suspended, not played. */
const LONGEST_STEP_MS = 2000;

export interface Session {
  startedAt: string;
  elapsedPlaySeconds: number;
  state: 'playing' | 'resting';
}

/** The limit and the session it governs. */
export interface PlayTime {
  timeLimitOn: boolean;
  timeLimitMinutes: number;
  session: Session;
  /** The stored limit could not be read, and no grown-up has read of that yet. */
  guessed?: boolean;
}

function newSession(now: Date): Session {
  return { startedAt: now.toISOString(), elapsedPlaySeconds: 0, state: 'playing' };
}

export function defaultPlayTime(now: Date): PlayTime {
  return { timeLimitOn: false, timeLimitMinutes: LIMIT_MINUTES.initial, session: newSession(now) };
}

/** In place of a limit that cannot be read: the toys rest, so that a grown-up comes to look. */
export function cautiousPlayTime(now: Date): PlayTime {
  const session: Session = { ...newSession(now), state: 'resting' };
  return { timeLimitOn: true, timeLimitMinutes: LIMIT_MINUTES.initial, session, guessed: true };
}

export function restarted(playTime: PlayTime, now: Date): PlayTime {
  return { ...playTime, session: newSession(now) };
}

export function withLimitOn(playTime: PlayTime, timeLimitOn: boolean, now: Date): PlayTime {
  if (timeLimitOn === playTime.timeLimitOn) return playTime;
  return restarted({ ...playTime, timeLimitOn }, now);
}

export function withLimitMinutes(playTime: PlayTime, minutes: number): PlayTime {
  if (Number.isNaN(minutes)) return playTime;
  const { min, max, step } = LIMIT_MINUTES;
  const timeLimitMinutes = Math.min(max, Math.max(min, Math.round(minutes / step) * step));
  return { ...playTime, timeLimitMinutes };
}

export function playSecondsLeft({ timeLimitOn, timeLimitMinutes, session }: PlayTime): number {
  return timeLimitOn ? Math.max(0, timeLimitMinutes * 60 - session.elapsedPlaySeconds) : Infinity;
}

export function isResting({ timeLimitOn, session }: PlayTime): boolean {
  return timeLimitOn && session.state === 'resting';
}

export function afterPlaying(playTime: PlayTime, seconds: number): PlayTime {
  if (!playTime.timeLimitOn || isResting(playTime)) return playTime;
  const elapsedPlaySeconds = playTime.session.elapsedPlaySeconds + seconds;
  const state = seconds >= playSecondsLeft(playTime) ? 'resting' : 'playing';
  return { ...playTime, session: { ...playTime.session, elapsedPlaySeconds, state } };
}

/** Between toys: yesterday's unfinished session starts afresh, and a shortened limit takes hold. */
export function settled(playTime: PlayTime, now: Date): PlayTime {
  if (!playTime.timeLimitOn || isResting(playTime)) return playTime;
  const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate());
  const started = Date.parse(playTime.session.startedAt);
  if (started < midnight.getTime()) return restarted(playTime, now);
  // A session begun under a wrong, later date would never become yesterday's.
  const startedAt = started > now.getTime() ? now.toISOString() : playTime.session.startedAt;
  return afterPlaying({ ...playTime, session: { ...playTime.session, startedAt } }, 0);
}

/** How much of the gap between two ticks counts as play. */
export function playedMs(gapMs: number): number {
  return Math.min(LONGEST_STEP_MS, Math.max(0, gapMs));
}

/** Light and sound, from 1 down to 0 over the last seconds of the allowance. */
export function fadeLevel(playTime: PlayTime): number {
  return Math.min(1, playSecondsLeft(playTime) / FADE_SECONDS);
}
