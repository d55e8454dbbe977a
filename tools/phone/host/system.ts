// What the operating system does to an app.
import type { Rect } from '@/utils/geometry';

import { advance, clock, onJs } from './clock';
import { device, dimensions, IOS } from './device';
import { layOutAgain } from './fabric';
import { cancelAll } from './touches';
import { ROOT_TAG } from './tree';

/** The release bundle, which is compiled in after the host. */
declare const runBundle: () => void;
declare const RN$AppRegistry: { runApplication(name: string, parameters: object): void };
declare const __rctDeviceEventEmitter: { emit(name: string, payload?: unknown): void };

/** How long an app runs on in the background before it is suspended. */
const GRACE_MS = 100;

function tell(name: string, payload?: unknown): void {
  onJs(() => __rctDeviceEventEmitter.emit(name, payload));
}

export function startApp(): void {
  onJs(() => runBundle.call(globalThis));
  onJs(() =>
    RN$AppRegistry.runApplication('main', { rootTag: ROOT_TAG, initialProps: {}, fabric: true }),
  );
}

/** Goes to the background for `ms`, in which no timer runs, and comes back. */
export function leaveFor(ms: number, meanwhile?: () => void): void {
  cancelAll();
  if (IOS) tell('appStateDidChange', { app_state: 'inactive' });
  tell('appStateDidChange', { app_state: 'background' });
  advance(GRACE_MS);
  meanwhile?.();
  clock.now += ms;
  tell('appStateDidChange', { app_state: 'active' });
}

export function pressBack(): void {
  tell('hardwareBackPress');
}

export function resize(window: Pick<Rect, 'width' | 'height'>): void {
  device.window = window;
  tell('didUpdateDimensions', dimensions());
  layOutAgain();
}

export function failInTimer(message: string): void {
  onJs(() => {
    throw new Error(message);
  });
}

export function followLink(url: string): void {
  tell('url', { url });
}

export function setScreenReader(on: boolean): void {
  device.screenReader = on;
  tell(IOS ? 'screenReaderChanged' : 'touchExplorationDidChange', on);
}
