import type { View } from 'react-native';

/** Only a browser has gestures of its own to turn off. */
export const claimTouches: ((surface: View | null) => void) | undefined = undefined;
