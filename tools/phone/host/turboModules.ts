// React Native's own native modules, and those of libraries. One that is not listed is missing.
import { later, reply } from './clock';
import { device, dimensions, IOS, safeArea } from './device';
import { errors, hermes } from './engine';
import { lenient } from './nativeModule';

const SILENT = `BlobModule ImageLoader KeyboardObserver NativeAnimatedModule NativeAnimatedTurboModule Networking
  NativeReactNativeFeatureFlagsCxx ReanimatedModule RNSModule RNSVGRenderableModule
  RNSVGSvgViewModule SoundManager WebSocketModule WorkletsModule`;

/** Read when the app first asks, so that a scenario can change the device before it starts. */
function constants(getConstants: () => object, methods: object = {}): object {
  return lenient({ ...getConstants(), getConstants, ...methods });
}

function answering<Given>(act: (given: Given) => unknown) {
  return (...given: unknown[]): void => {
    const done = given.pop() as (errors: object[] | null, answer?: unknown) => void;
    later(0, () => {
      let answer: unknown;
      try {
        answer = act(given[0] as Given);
      } catch (error) {
        return done([{ message: String(error) }]);
      }
      done(null, answer);
    });
  };
}

const { storage } = device;
const tellScreenReader = (answer: (on: boolean) => void): unknown =>
  later(0, () => answer(device.screenReader));

const modules: Record<string, object> = {
  PlatformConstants: constants(() => ({
    reactNativeVersion: { major: 0, minor: 81, patch: 5 },
    ...(IOS ? { osVersion: '18.0', interfaceIdiom: 'phone' } : { Version: 34, uiMode: 'normal' }),
  })),
  DeviceInfo: constants(() => ({ Dimensions: dimensions() })),
  SourceCode: constants(() => ({
    scriptURL: IOS ? 'file:///app/main.jsbundle' : 'assets://index.android.bundle',
  })),
  AppState: constants(() => ({ initialAppState: 'active' })),
  I18nManager: constants(() => ({ isRTL: false })),
  StatusBarManager: constants(() => ({ HEIGHT: device.insets.top })),
  RNCSafeAreaContext: constants(() => ({ initialWindowMetrics: safeArea() })),
  Appearance: lenient({ getColorScheme: () => 'light' }),
  AccessibilityInfo: lenient({ isTouchExplorationEnabled: tellScreenReader }),
  AccessibilityManager: lenient({ getCurrentVoiceOverState: tellScreenReader }),
  DeviceEventManager: lenient({ invokeDefaultBackPressHandler: () => (device.exited = true) }),
  [IOS ? 'LinkingManager' : 'IntentAndroid']: lenient({
    getInitialURL: () => reply(() => null),
    openURL: (address: string) => reply(() => device.openedLinks.push(address) > 0),
  }),
  ExceptionsManager: lenient({
    reportException(report: (typeof device.reports)[number]) {
      device.reports.push(report);
      errors.push(report.message);
    },
  }),
  NativeMicrotasksCxx: { queueMicrotask: hermes.enqueueJob },
  NativeUnimoduleProxy: { exportedMethods: {}, modulesConstants: {}, viewManagersMetadata: {} },
  RNCAsyncStorage: {
    getAllKeys: answering(() => [...storage.keys()]),
    multiGet: answering((keys: string[]) => keys.map((key) => [key, storage.get(key) ?? null])),
    multiSet: answering((pairs: [string, string][]) =>
      pairs.forEach((pair) => storage.set(...pair)),
    ),
    multiRemove: answering((keys: string[]) => keys.forEach((key) => storage.delete(key))),
  },
};
for (const name of SILENT.split(/\s+/)) modules[name] = constants(() => ({}));

export function installTurboModules(): void {
  Object.assign(globalThis, {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => undefined,
    __turboModuleProxy: (name: string) => modules[name],
    nativeModuleProxy: modules,
    __nativeComponentRegistry__hasComponent: () => true,
  });
}
