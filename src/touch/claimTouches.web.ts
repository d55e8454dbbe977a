const CLAIMED = ['touchstart', 'contextmenu', 'selectstart'];

const prevent = (event: Event): void => event.preventDefault();

/** Stops scrolling, zooming, menus, and the click a lifted finger would send to the next screen. */
export function claimTouches(surface: HTMLElement | null): () => void {
  CLAIMED.forEach((type) => surface?.addEventListener(type, prevent, { passive: false }));
  return () => CLAIMED.forEach((type) => surface?.removeEventListener(type, prevent));
}
