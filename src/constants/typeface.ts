import type { TextStyle } from 'react-native';

export type MenuFace = 'title' | 'button' | 'text' | 'strong';

export type Typeface = Pick<TextStyle, 'fontFamily' | 'fontWeight'>;

/** A phone has the fonts built in, under these names and weights, through `app.json`. */
export function typeface(face: MenuFace, fontWeight: '400' | '700'): Typeface {
  return { fontFamily: `ToyRoom-${face}`, fontWeight };
}
