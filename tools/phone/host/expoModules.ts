// A new Expo module needs a line here. One that is not listed is missing, as if it were not linked.
import { reply } from './clock';
import { appConfig, device } from './device';
import { EventEmitter, expoModule, mapValues } from './nativeModule';
import { audioModule } from './speaker';

const fonts: string[] = [];

function randomUUID(): string {
  const digit = (): string => Math.floor(Math.random() * 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, digit);
}

function localeOf(languageTag: string): object {
  const [languageCode, regionCode] = languageTag.split('-');
  return { languageTag, languageCode, regionCode };
}

const tick = (): Promise<unknown> => reply(() => void (device.ticks += 1));

const MODULES: Record<string, object> = {
  ExpoAsset: { downloadAsync: (uri: string) => reply(() => uri) },
  ExpoCrypto: { randomUUID },
  ExpoFontLoader: {
    getLoadedFonts: () => fonts,
    loadAsync: (name: string) => reply(() => void fonts.push(name)),
  },
  ExpoHaptics: { impactAsync: tick, selectionAsync: tick, performHapticsAsync: tick },
  ExpoImage: {},
  ExpoKeepAwake: {
    activate: () => reply(() => (device.staysAwake = true)),
    deactivate: () => reply(() => (device.staysAwake = false)),
  },
  ExpoLinking: { getLinkingURL: () => null },
  ExpoLocalization: { getLocales: () => device.languages.map(localeOf) },
  ExponentConstants: { manifest: appConfig, executionEnvironment: 'bare' },
  ExpoSplashScreen: { hide: () => (device.splashShows = false) },
  ExpoVideoView: {},
};

export function installExpoModules(): void {
  const expo = {
    modules: { ...mapValues(MODULES, expoModule), ExponentAV: audioModule },
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: class {},
    SharedRef: class {},
    uuidv4: randomUUID,
    getViewConfig: () => ({
      validAttributes: { source: true, cachePolicy: true },
      directEventTypes: {},
    }),
  };
  Object.assign(globalThis, { expo });
}
