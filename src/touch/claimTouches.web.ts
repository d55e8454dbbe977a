const prevent = (event: Event): void => event.preventDefault();

/** Stops scrolling, zooming, menus, and the click a lifted finger would send to the next screen. */
export function claimTouches(surface: HTMLElement | null): void {
  surface?.addEventListener('touchstart', prevent, { passive: false });
  surface?.addEventListener('contextmenu', prevent);
  surface?.addEventListener('selectstart', prevent);
}
