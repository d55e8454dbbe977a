// What kind of phone this is, and what the app has done to it.
import type { Platform } from '../protocol';

/** Both are filled in when the host is bundled. */
declare const PLATFORM: Platform;
declare const APP_CONFIG: string;

export const platform = PLATFORM;
export const appConfig = APP_CONFIG;
export const IOS = platform === 'ios';

export const device = {
  window: IOS ? { width: 390, height: 844 } : { width: 360, height: 800 },
  insets: { top: IOS ? 47 : 24, bottom: IOS ? 34 : 48, left: 0, right: 0 },
  /** Language tags, the preferred one first. */
  languages: ['en-US'],
  screenReader: false,
  storage: new Map<string, string>(),
  openedLinks: [] as string[],
  /** The errors that React Native has been told of. A fatal one closes a real app. */
  reports: [] as { message: string; isFatal: boolean }[],
  ticks: 0,
  splashShows: true,
  staysAwake: false,
  /** Android's back button was left to the system, which closes the app. */
  exited: false,
};

/** What `Dimensions` reports. Edge-to-edge on Android 14, its window leaves out the system bars. */
export function dimensions(): object {
  const screen = { ...device.window, scale: 3, fontScale: 1 };
  const bars = IOS ? 0 : device.insets.top + device.insets.bottom;
  return { screen, window: { ...screen, height: screen.height - bars } };
}

export function safeArea(): object {
  return { insets: device.insets, frame: { x: 0, y: 0, ...device.window } };
}
