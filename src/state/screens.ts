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

export type Screen =
  'setup' | 'picker' | 'home' | 'toy' | 'rest' | 'gate' | 'grownups' | GrownupPage;

/** Being on one of these screens is the pass: there is no other to keep or lose. */
export function isBehindGate(screen: Screen | null): boolean {
  return screen === 'grownups' || GROWNUP_PAGES.some((page) => page === screen);
}

export function isForAdults(screen: Screen | null): boolean {
  return screen === 'setup' || screen === 'gate' || isBehindGate(screen);
}
