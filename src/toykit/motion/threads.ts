import { Platform } from 'react-native';
import { getRuntimeKind, RuntimeKind } from 'react-native-worklets';

/** A browser has one thread. */
export const HAS_UI_THREAD = Platform.OS !== 'web';
const JAVASCRIPT_THREAD = RuntimeKind.ReactNative;

/** Reanimated first calls a worklet while rendering, where reading a shared value waits for the UI thread. */
export function readsWouldWait(): boolean {
  'worklet';
  return HAS_UI_THREAD && getRuntimeKind() === JAVASCRIPT_THREAD;
}
