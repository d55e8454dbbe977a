// Lays a tree out with the real Yoga. The sizes of texts and native controls are guessed.
import type { Rect } from '@/utils/geometry';

import { print } from './engine';
import { isModal, propsOf, textIn, viewsIn, type ViewNode } from './tree';

type Size = Pick<Rect, 'width' | 'height'>;
type Box = Record<`set${string}`, (...given: unknown[]) => void> & {
  insertChild(child: Box, index: number): void;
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

/** Equal for two trees that lay out alike. Most commits only turn, fade or colour something. */
export function signatureOf(node: ViewNode): string {
  let signature = signatures.get(node);
  if (signature === undefined) {
    signature = `${node.tag}`;
    for (const name in node.props)
      if (name in STYLES || name === 'text' || name === 'fontSize')
        signature += name + node.props[name];
    signature += `(${node.children.map(signatureOf).join()})`;
    signatures.set(node, signature);
  }
  return signature;
}

/** Each view's frame in its parent, by tag. */
export function framesOf(root: ViewNode, window: Size): Map<number, Rect> {
  const { Node, MeasureCallback } = (yoga ??= loadYoga({ print, printErr: print }));
  const boxes = new Map<number, Box>();

  function boxFor(node: ViewNode): Box {
    const box = Node.createDefault();
    const props = isModal(node) ? { ...node.props, ...window } : propsOf(node);
    boxes.set(node.tag, box);
    for (const name in props) setStyle(box, name, props[name]);
    viewsIn(node).forEach((child, index) => box.insertChild(boxFor(child), index));
    const measure = measureOf(node);
    if (measure) box.setMeasureFunc?.(MeasureCallback.implement({ measure }));
    return box;
  }

  boxFor(root).calculateLayout(window.width, window.height, LEFT_TO_RIGHT);
  const frames = new Map<number, Rect>();
  boxes.forEach((box, tag) => {
    const { left, top, width, height } = box.getComputedLayout();
    frames.set(tag, { x: left, y: top, width, height });
  });
  boxes.forEach((box) => Node.destroy(box));
  return frames;
}
