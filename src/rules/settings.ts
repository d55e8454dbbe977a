import type { Language } from './language';

/** The play-time limit is not here: it lives with its session, in `PlayTime`. */
export interface Settings {
  /** Null until a grown-up picks one: play then follows the device. */
  playLanguage: Language | null;
  narrationVolume: number;
  effectsVolume: number;
  musicOn: boolean;
  activeProfileId: string | null;
  setupDone: boolean;
  /** Silences every channel, and keeps their levels. */
  quiet?: boolean;
  /** The shelf shows the card that teaches the hold. */
  holdTipDue?: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  playLanguage: null,
  narrationVolume: 90,
  effectsVolume: 70,
  musicOn: true,
  activeProfileId: null,
  setupDone: false,
};

export function toVolume(value: number): number {
  return Math.min(100, Math.max(0, Math.round(value) || 0));
}
