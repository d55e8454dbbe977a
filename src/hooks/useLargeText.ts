import { useWindowDimensions } from 'react-native';

/** Narrower than this, counted in the text's own size, a word has no room beside a picture. */
const LEAST_WIDTH = 280;

/** Whether the system's text size, or a browser's zoom, leaves too few letters to a line. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(2, fontScale) < LEAST_WIDTH;
}
