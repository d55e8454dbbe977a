// Where each view is drawn in the window. It is worked out only when somebody asks.
import type { Point, Rect } from '@/utils/geometry';

import { device } from './device';
import { runAs } from './meter';
import { animatedProps, flatten, isModal, propsOf, rootNode, viewsIn } from './tree';
import type { Props, ViewNode } from './tree';
import { framesOf, isLayoutStyle, signatureOf } from './yoga';

export interface PlacedView extends ViewNode {
  children: PlacedView[];
  /** In its parent, before any transform. */
  frame: Rect;
  /** Its bounding box in the window. */
  rect: Rect;
}

type Step = Partial<Record<'translateX' | 'translateY' | 'scale' | 'scaleX' | 'scaleY', number>> &
  Partial<Record<'rotate' | 'rotateZ', string>>;

const scrolled = new Map<number, number>();
let frames: Map<number, Rect> | undefined;
let framesAreFor = '';
let placed: PlacedView | undefined;

export function forgetLayout(): void {
  placed = undefined;
}

export function animate(tag: number, props: Props): void {
  animatedProps.set(tag, { ...animatedProps.get(tag), ...props });
  placed = undefined;
  if (Object.keys(props).some(isLayoutStyle)) frames = undefined;
}

function transformed({ x, y }: Point, step: Step): Point {
  const { translateX = 0, translateY = 0, scale = 1, scaleX = scale, scaleY = scale } = step;
  const turn = step.rotate ?? step.rotateZ ?? '0';
  const angle = parseFloat(turn) * (/deg/.test(turn) ? Math.PI / 180 : 1);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {
    x: (x * cos - y * sin) * scaleX + translateX,
    y: (x * sin + y * cos) * scaleY + translateY,
  };
}

function boundsOf(corners: Point[]): Rect {
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

function place(node: ViewNode, parentToWindow: (point: Point) => Point): PlacedView {
  const props = propsOf(node);
  const frame = frames!.get(node.tag)!;
  const steps = (props.transform ?? []) as Step[];
  const [originX = 0, originY = 0] = [frame.width, frame.height].map((size, axis) => {
    const origin = (props.transformOrigin as (string | number)[] | undefined)?.[axis] ?? '50%';
    return typeof origin === 'string' ? (parseFloat(origin) * size) / 100 : origin;
  });
  const toWindow = ({ x, y }: Point): Point => {
    if (isModal(node)) return { x, y };
    const moved = steps.reduceRight(transformed, { x: x - originX, y: y - originY });
    return parentToWindow({ x: frame.x + originX + moved.x, y: frame.y + originY + moved.y });
  };
  const corners = [0, frame.width].flatMap((x) => [0, frame.height].map((y) => toWindow({ x, y })));
  const offset = scrolled.get(node.tag);
  const inside = offset ? ({ x, y }: Point) => toWindow({ x, y: y - offset }) : toWindow;
  const children = viewsIn(node).map((child) => place(child, inside));
  return { ...node, props, children, frame, rect: boundsOf(corners) };
}

export function currentFrames(): Map<number, Rect> {
  const wanted = JSON.stringify(device.window) + signatureOf(rootNode());
  if (!frames || wanted !== framesAreFor) frames = framesOf(rootNode(), device.window);
  framesAreFor = wanted;
  return frames;
}

export function layout(): PlacedView {
  return (placed ??= runAs('native', () => {
    currentFrames();
    return place(rootNode(), (point) => point);
  }));
}

export function placedView(tag: number): PlacedView | undefined {
  return flatten(layout()).find((view) => view.tag === tag);
}

/** Scrolls the page that holds a view until the view is in its middle, or the page is at an end. */
export function scrollTo(tag: number): void {
  const { rect } = placedView(tag)!;
  for (const page of flatten(layout())) {
    if (page.type !== 'RCTScrollView' || !flatten(page).some((view) => view.tag === tag)) continue;
    const by = rect.y + rect.height / 2 - (page.rect.y + page.rect.height / 2);
    const most = (page.children[0]?.frame.height ?? 0) - page.frame.height;
    scrolled.set(page.tag, Math.max(0, Math.min(most, (scrolled.get(page.tag) ?? 0) + by)));
    placed = undefined;
  }
}
