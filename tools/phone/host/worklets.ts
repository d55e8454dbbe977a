// Worklets and Reanimated. As on a phone, a worklet is rebuilt from its source text with copies of
// what it captured, runs against globals of its own, and cannot call a plain function.
import { clock, later, nextFrame } from './clock';
import { describe, errors } from './engine';
import { animate } from './layout';
import { counts, runAs } from './meter';
import { lenient, mapValues } from './nativeModule';
import type { Props } from './tree';

type Callable = (...given: unknown[]) => unknown;
/** A value on its way between the two runtimes. */
interface Packed {
  __serializableRef: true;
  unpack: () => unknown;
}
type Parts = Record<string, Packed>;

const UI_CALLS = [
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'queueMicrotask',
  'setTimeout',
  'clearTimeout',
  '_getAnimationTimestamp',
];

const ui: Record<string, unknown> = {
  _WORKLET: true,
  __RUNTIME_KIND: 2,
  performance: { now: () => clock.now },
  requestAnimationFrame: (act: () => void) => nextFrame(act, onUi),
  _getAnimationTimestamp: () => clock.now,
  _scheduleRemoteFunctionOnJS: ({ remote }: { remote: Callable }, given?: Packed) =>
    later(0, () => remote(...((unpack(given) as unknown[] | undefined) ?? []))),
  _updateProps(changes: { shadowNodeWrapper: { tag: number }; updates: Props }[]) {
    counts.animatedUpdates += 1;
    for (const { shadowNodeWrapper, updates } of changes) animate(shadowNodeWrapper.tag, updates);
  },
};
const uiScope: Record<string, unknown> = { global: ui, globalThis: ui, _WORKLET: true };
for (const name of UI_CALLS)
  uiScope[name] = (...given: unknown[]) => (ui[name] as Callable)(...given);

const compiled = new Map<string, Callable>();

function onUi(act: () => void): void {
  try {
    runAs('native', act);
  } catch (error) {
    errors.push(`On the UI thread: ${describe(error)}`);
  }
}

function worklet(parts: Record<string, unknown>): Callable {
  const { code } = parts.__initData as { code: string };
  if (!compiled.has(code)) {
    const build = Function(...Object.keys(uiScope), `return (${code}\n)`);
    compiled.set(code, build(...Object.values(uiScope)) as Callable);
  }
  return (parts._recur = compiled.get(code)!.bind(parts));
}

/** One that is `kept` is unpacked only once. */
function packed(build: () => unknown, kept = false): Packed {
  let value: unknown;
  return { __serializableRef: true, unpack: kept ? () => (value ??= build()) : build };
}

const unpack = (ref?: Packed): unknown => ref?.unpack();
const call = (ref?: Packed): unknown => (unpack(ref) as Callable)();
const asIs = (value: unknown): Packed => packed(() => value);

const PACKERS = {
  '': (parts: Parts) => packed(() => mapValues(parts, unpack)),
  Object: (parts: Parts, kept: boolean) => packed(() => mapValues(parts, unpack), kept),
  Array: (items: Packed[], kept: boolean) => packed(() => items.map(unpack), kept),
  Map: (keys: Packed[], values: Packed[]) =>
    packed(() => new Map(keys.map((key, index) => [unpack(key), unpack(values[index])]))),
  Set: (items: Packed[]) => packed(() => new Set(items.map(unpack))),
  Worklet: (parts: Parts) => packed(() => worklet(mapValues(parts, unpack)), true),
  Initializer: (parts: Parts) => packed(() => call(parts.__init), true),
  Function: (remote: Callable) => asIs({ remote, REANIMATED_MAGIC_KEY: true }),
  Null: () => asIs(null),
  String: asIs,
  Number: asIs,
  Boolean: asIs,
  BigInt: asIs,
  Undefined: asIs,
  HostObject: asIs,
};

export function installWorklets(): void {
  const proxy: Record<string, unknown> = {
    scheduleOnUI: (job: Packed) => void later(0, () => call(job), { thread: onUi }),
    executeOnUIRuntimeSync(job: Packed) {
      counts.waitsForUi += 1;
      return unpack(call(job) as Packed);
    },
    getStaticFeatureFlag: () => false,
  };
  for (const [kind, pack] of Object.entries(PACKERS))
    proxy[`createSerializable${kind}`] = ui[`_createSerializable${kind}`] = pack;
  // CSS animations and transitions are accepted and not played.
  Object.assign(globalThis, { __workletsModuleProxy: proxy, __reanimatedModuleProxy: lenient({}) });
}
