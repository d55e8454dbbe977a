import type { View } from 'react-native';

/** A phone has no page to scroll or zoom. Returns the function that gives the touches back. */
export function claimTouches(_surface: View | null): () => void {
  return () => undefined;
}
