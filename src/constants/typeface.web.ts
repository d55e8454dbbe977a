import type { MenuFace, Typeface } from './typeface';

const FILES: Record<MenuFace, string> = {
  title: require('@/assets/fonts/title.ttf'),
  button: require('@/assets/fonts/button.ttf'),
  text: require('@/assets/fonts/text.ttf'),
  strong: require('@/assets/fonts/strong.ttf'),
};

/** A browser fetches a font when it first shows it, and uses the system's until it arrives. */
export function typeface(face: MenuFace, weight: '400' | '700'): Typeface {
  const family = `ToyRoom-${face}`;
  // The static export runs this with no page.
  globalThis.document?.fonts.add(
    new FontFace(family, `url("${FILES[face]}")`, { weight, display: 'swap' }),
  );
  return { fontFamily: `${family}, System`, fontWeight: weight };
}
