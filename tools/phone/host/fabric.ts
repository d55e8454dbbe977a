// The native side of React Native's renderer: it takes commits and sends events.
import { later, onJs } from './clock';
import { safeArea } from './device';
import { currentFrames, forgetLayout, placedView, type PlacedView } from './layout';
import { counts, lap } from './meter';
import { commit, nodes, type Props, type ViewNode } from './tree';
import { isLayoutStyle } from './yoga';

type EventHandler = (handle: unknown, type: string, payload: object) => void;

const [DEFAULT, DISCRETE] = [0, 1];
const nothing = (): void => undefined;
const lastTold = new Map<string, string>();
let handleEvent: EventHandler = nothing;
let priority = DEFAULT;
let touching = false;

/** Priorities follow EventQueueProcessor.cpp. An event for a view that has gone reaches nobody. */
export function emit(node: ViewNode, type: string, payload: object): void {
  if (/TouchEnd|TouchCancel/.test(type)) touching = false;
  const mounted = nodes().some(({ tag }) => tag === node.tag);
  onJs(() => {
    priority = touching || type === 'topTouchMove' ? DEFAULT : DISCRETE;
    handleEvent(mounted ? node.handle : null, type, { ...payload, target: node.tag });
    priority = DEFAULT;
  });
  if (type === 'topTouchStart') touching = true;
}

function emitIfChanged(node: ViewNode, type: string, payload: object): void {
  const [key, text] = [type + node.tag, JSON.stringify(payload)];
  if (lastTold.get(key) === text) return;
  lastTold.set(key, text);
  emit(node, type, payload);
}

function tellLayout(): void {
  for (const node of nodes()) {
    const frame = node.props.onLayout ? currentFrames().get(node.tag) : undefined;
    if (frame) emitIfChanged(node, 'topLayout', { layout: frame });
    if (node.type === 'RNCSafeAreaProvider') emitIfChanged(node, 'topInsetsChange', safeArea());
  }
}

export function layOutAgain(): void {
  forgetLayout();
  later(0, tellLayout, { thread: (act) => act() });
}

/** An estimate: Fabric mounts no view for raw text, nor for a View that only lays out others. */
export function nativeViews(): number {
  const shows = ([name, value]: [string, unknown]): boolean =>
    value !== null &&
    value !== undefined &&
    (!isLayoutStyle(name) || /^border|^overflow/.test(name));
  const mounts = ({ type, props }: ViewNode): boolean =>
    type === 'RCTView'
      ? Object.entries(props).some(shows)
      : !/^Root|RawText|VirtualText/.test(type);
  return nodes().filter(mounts).length;
}

function clone(node: ViewNode, children: ViewNode[], props: Props): ViewNode {
  lap();
  return { ...node, children, props: { ...node.props, ...props } };
}

function measuring(report: (view: PlacedView) => number[]) {
  return (node: ViewNode, answer: (...sizes: number[]) => void): void => {
    const view = placedView(node.tag);
    if (view) answer(...report(view));
  };
}

export function installFabric(): void {
  const nativeFabricUIManager = {
    createNode(tag: number, type: string, _root: number, props: Props | null, handle: unknown) {
      lap();
      // The magic key makes Worklets pass a node by reference, as it does a native object.
      return { tag, type, props: props ?? {}, handle, children: [], REANIMATED_MAGIC_KEY: true };
    },
    cloneNodeWithNewChildren: (node: ViewNode) => ({ ...node, children: [] }),
    cloneNodeWithNewProps: (node: ViewNode, props: Props) => clone(node, node.children, props),
    cloneNodeWithNewChildrenAndProps: (node: ViewNode, props: Props) => clone(node, [], props),
    appendChild: (node: ViewNode, child: ViewNode) => node.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: ViewNode[], child: ViewNode) => set.push(child),
    completeRoot(_root: number, children: ViewNode[]) {
      counts.commits += 1;
      commit(children);
      layOutAgain();
    },
    registerEventHandler: (handler: EventHandler) => (handleEvent = handler),
    unstable_DefaultEventPriority: DEFAULT,
    unstable_DiscreteEventPriority: DISCRETE,
    unstable_getCurrentEventPriority: () => priority,
    measure: measuring(({ rect, frame }) => [
      frame.x,
      frame.y,
      rect.width,
      rect.height,
      rect.x,
      rect.y,
    ]),
    measureInWindow: measuring(({ rect }) => [rect.x, rect.y, rect.width, rect.height]),
    setIsJSResponder: nothing,
    dispatchCommand: nothing,
    sendAccessibilityEvent: nothing,
  };
  Object.assign(globalThis, { nativeFabricUIManager });
}
