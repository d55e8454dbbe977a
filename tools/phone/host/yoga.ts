// Lays a tree out with the real Yoga. The sizes of texts and native controls are guessed.
import type { Rect } from '@/utils/geometry';

import { print } from './engine';
import { isModal, propsOf, textIn, viewsIn, type Props, type ViewNode } from './tree';

type Size = Pick<Rect, 'width' | 'height'>;
type Box = Record<`set${string}`, (...given: unknown[]) => void> & {
  insertChild(child: Box, index: number): void;
  removeChild(child: Box): void;
  getParent(): Box | null;
  calculateLayout(width: number, height: number, direction: number): void;
  getComputedLayout(): Size & { left: number; top: number };
};
interface Yoga {
  Node: { createDefault(): Box; destroy(box: Box): void };
  MeasureCallback: { implement(callback: { measure: (room: number) => Size }): unknown };
}
/** Yoga's asm.js build, which is compiled in ahead of the host: Hermes has no WebAssembly. */
declare const loadYoga: (options: object) => Yoga;

const LEFT_TO_RIGHT = 1;
const EDGES = ['Left', 'Top', 'Right', 'Bottom', 'Start', 'End', 'Horizontal', 'Vertical', ''];
const ALIGNS = 'auto flex-start center flex-end stretch baseline space-between space-around';
const LENGTHS =
  'Width Height MinWidth MinHeight MaxWidth MaxHeight Flex FlexGrow FlexShrink FlexBasis AspectRatio';

/** A style's Yoga setter, with either the setter's first argument or its values in order. */
const STYLES: Record<string, [string, (string | number)?]> = {
  alignItems: ['AlignItems', ALIGNS],
  alignSelf: ['AlignSelf', ALIGNS],
  alignContent: ['AlignContent', ALIGNS],
  justifyContent: [
    'JustifyContent',
    'flex-start center flex-end space-between space-around space-evenly',
  ],
  flexDirection: ['FlexDirection', 'column column-reverse row row-reverse'],
  flexWrap: ['FlexWrap', 'nowrap wrap wrap-reverse'],
  position: ['PositionType', 'static relative absolute'],
  overflow: ['Overflow', 'visible hidden scroll'],
  display: ['Display', 'flex none'],
  columnGap: ['Gap', 0],
  rowGap: ['Gap', 1],
  gap: ['Gap', 2],
};
for (const name of LENGTHS.split(' ')) STYLES[name.replace(/./, (c) => c.toLowerCase())] = [name];
EDGES.forEach((side, edge) => {
  STYLES[`margin${side}`] = ['Margin', edge];
  STYLES[`padding${side}`] = ['Padding', edge];
  STYLES[`border${side}Width`] = ['Border', edge];
  if (edge < EDGES.indexOf('Horizontal')) STYLES[side.toLowerCase()] = ['Position', edge];
});

let yoga: Yoga | undefined;

export function isLayoutStyle(name: string): boolean {
  return name in STYLES;
}

function setStyle(box: Box, name: string, value: unknown): void {
  const [setter, extra] = STYLES[name] ?? [];
  if (!setter || value === null || value === undefined) return;
  if (typeof extra === 'string')
    return box[`set${setter}`]?.(Math.max(0, extra.split(' ').indexOf(String(value))));
  const edge = extra === undefined ? [] : [extra];
  if (value === 'auto') return box[`set${setter}Auto`]?.(...edge);
  if (typeof value === 'string') return box[`set${setter}Percent`]?.(...edge, parseFloat(value));
  box[`set${setter}`]?.(...edge, value);
}

function measureOf(node: ViewNode): ((room: number) => Size) | undefined {
  if (/Switch|Slider|TextInput/.test(node.type) && node.children.length === 0)
    return () => ({ width: 51, height: 31 });
  if (node.type !== 'RCTText') return undefined;
  const { fontSize = 14, lineHeight = fontSize * 1.2 } = node.props as Record<string, number>;
  const length = textIn(node).length * fontSize * 0.55;
  return (room) => {
    const width = room < length ? Math.max(room, fontSize) : length;
    return { width, height: (Math.ceil(length / width) || 1) * lineHeight };
  };
}

const signatures = new WeakMap<ViewNode, string>();

function ownSignature({ tag, props }: Pick<ViewNode, 'tag' | 'props'>): string {
  let signature = `${tag}`;
  for (const name in props)
    if (name in STYLES || name === 'text' || name === 'fontSize') signature += name + props[name];
  return signature;
}

/** Equal for two trees that lay out alike. Most commits only turn, fade or colour something. */
export function signatureOf(node: ViewNode): string {
  let signature = signatures.get(node);
  if (signature === undefined) {
    signature = `${ownSignature(node)}(${node.children.map(signatureOf).join()})`;
    signatures.set(node, signature);
  }
  return signature;
}

/** Yoga is slow in Hermes, so a view keeps its box, and Yoga its results, until it changes. */
interface Kept {
  box: Box;
  signature: string;
  children: Kept[];
}
let kept = new Map<number, Kept>();

function adopt(parent: Kept, children: Kept[]): void {
  const had = parent.children;
  if (children.length === had.length && children.every((one, at) => one === had[at])) return;
  had.forEach(({ box }) => parent.box.removeChild(box));
  children.forEach(({ box }, index) => {
    box.getParent()?.removeChild(box);
    parent.box.insertChild(box, index);
  });
  parent.children = children;
}

/** Each view's frame in its parent, by tag. */
export function framesOf(root: ViewNode, window: Size): Map<number, Rect> {
  const { Node, MeasureCallback } = (yoga ??= loadYoga({ print, printErr: print }));
  const before = kept;
  kept = new Map();

  function newBox(node: ViewNode, props: Props): Box {
    const box = Node.createDefault();
    for (const name in props) setStyle(box, name, props[name]);
    const measure = measureOf(node);
    if (measure) box.setMeasureFunc?.(MeasureCallback.implement({ measure }));
    return box;
  }

  function keep(node: ViewNode): Kept {
    const props = isModal(node) ? { ...node.props, ...window } : propsOf(node);
    const words = node.type === 'RCTText' ? `${props.lineHeight} ${textIn(node)}` : '';
    const signature = ownSignature({ tag: node.tag, props }) + words;
    const old = before.get(node.tag);
    const mine =
      old?.signature === signature ? old : { box: newBox(node, props), signature, children: [] };
    kept.set(node.tag, mine);
    adopt(mine, viewsIn(node).map(keep));
    return mine;
  }

  keep(root).box.calculateLayout(window.width, window.height, LEFT_TO_RIGHT);
  before.forEach((old, tag) => kept.get(tag) !== old && Node.destroy(old.box));
  const frames = new Map<number, Rect>();
  kept.forEach(({ box }, tag) => {
    const { left, top, width, height } = box.getComputedLayout();
    frames.set(tag, { x: left, y: top, width, height });
  });
  return frames;
}
