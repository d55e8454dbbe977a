// The tree of native views that React last committed.
export type Props = Record<string, unknown>;

export interface ViewNode {
  tag: number;
  /** The native component, such as `RCTView`. */
  type: string;
  /** Styles are flattened into these. */
  props: Props;
  children: ViewNode[];
  /** React's own instance, to which events are sent. */
  handle?: unknown;
}

export const ROOT_TAG = 1;

/** What Reanimated has set on each view, over React's props. */
export const animatedProps = new Map<number, Props>();

let root: ViewNode = { tag: ROOT_TAG, type: 'Root', props: {}, children: [] };
let shown: ViewNode[] | undefined;

export function commit(children: ViewNode[]): void {
  root = { ...root, children };
  shown = undefined;
}

export function rootNode(): ViewNode {
  return root;
}

export function flatten<Node extends { props: Props; children: Node[] }>(
  node: Node,
  all: Node[] = [],
): Node[] {
  if (node.props.display === 'none') return all;
  all.push(node);
  for (const child of node.children) flatten(child, all);
  return all;
}

/** Every node that is not hidden, in document order. */
export function nodes(): ViewNode[] {
  return (shown ??= flatten(root));
}

export function propsOf(node: ViewNode): Props {
  const animated = animatedProps.get(node.tag);
  return animated ? { ...node.props, ...animated } : node.props;
}

export function textIn(node: ViewNode): string {
  return (node.props.text as string | undefined) ?? node.children.map(textIn).join('');
}

/** A modal fills a window of its own, above the app's. */
export function isModal(node: ViewNode): boolean {
  return node.type === 'RCTModalHostView' || node.type === 'ModalHostView';
}

/** The runs of a text are not views. */
export function viewsIn(node: ViewNode): ViewNode[] {
  return node.type === 'RCTText' ? [] : node.children;
}
