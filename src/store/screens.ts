export const GROWNUP_PAGES = [
  'profiles',
  'toys',
  'language',
  'sound',
  'playtime',
  'plans',
  'about',
] as const;

export type GrownupPage = (typeof GROWNUP_PAGES)[number];

export type ScreenName =
  'setup' | 'picker' | 'home' | 'toy' | 'rest' | 'gate' | 'grownups' | GrownupPage;

/** Where a right answer leads. A function leaves the app, and the page that asked comes back. */
export type Errand = 'grownups' | 'plans' | 'newSession' | (() => void);

/** Being on one of these screens is the pass: there is no other to keep or lose. */
export function isBehindGate(screen: ScreenName | null): boolean {
  return screen === 'grownups' || GROWNUP_PAGES.some((page) => page === screen);
}

/** The gate, and all behind it. */
export function isGuarded(screen: ScreenName | null): boolean {
  return screen === 'gate' || isBehindGate(screen);
}

export function isForAdults(screen: ScreenName | null): boolean {
  return screen === 'setup' || isGuarded(screen);
}

export function pathOf(screen: ScreenName): '/' | `/${Exclude<ScreenName, 'home'>}` {
  return screen === 'home' ? '/' : `/${screen}`;
}
