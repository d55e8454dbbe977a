import { selectionAsync } from 'expo-haptics';

/** The lightest tick that a phone can give. Nothing waits for it, and a phone without one ignores it. */
export function lightTick(): void {
  selectionAsync().catch(() => undefined);
}
