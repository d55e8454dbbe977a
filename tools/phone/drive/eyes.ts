// What is on the screen, found by `testID`.
import { centreOf, type Point, type Rect } from '@/utils/geometry';

import type { ViewNode } from '../host/tree';

import { expect, phone } from './phone';

const PATIENCE_MS = 3000;

export function testIds(prefix: string): string[] {
  return phone
    .nodes()
    .map(({ props }) => props.testID)
    .filter((id): id is string => typeof id === 'string' && id.startsWith(prefix));
}

export function shows(id: string): boolean {
  return testIds(id).includes(id);
}

export function screen(): string | undefined {
  return testIds('screen-').pop()?.slice('screen-'.length);
}

export function expectScreen(name: string, when: string): void {
  expect(screen() === name, `On ${screen()}, not ${name}, ${when}`);
}

/** Returns the moment that a view whose id starts so is committed. */
export function waitFor(prefix: string): void {
  phone.advance(PATIENCE_MS, () => testIds(prefix).length > 0);
  expect(testIds(prefix).length > 0, `No ${prefix} on ${screen()}`);
}

export function nodeOf(id: string): ViewNode {
  const node = phone.nodes().find(({ props }) => props.testID === id);
  expect(node, `No ${id} on ${screen()}`);
  return node;
}

export function textOf(id: string): string {
  return phone.textIn(nodeOf(id));
}

export function labelOf(id: string): string {
  return String(nodeOf(id).props.accessibilityLabel ?? '');
}

export function isChecked(id: string): boolean {
  return !!(nodeOf(id).props.accessibilityState as { checked?: boolean } | undefined)?.checked;
}

/** In the window, as it is drawn now. */
export function boxOf(id: string): Rect {
  return phone.placedView(nodeOf(id).tag)!.rect;
}

/** A view's centre, unless given other shares of its width and height. */
export function pointOf(id: string, across = 0.5, downwards = 0.5): Point {
  const { x, y, width, height } = boxOf(id);
  return { x: x + across * width, y: y + downwards * height };
}

export function inView(id: string): boolean {
  const { x, y } = centreOf(boxOf(id));
  return x > 0 && x < phone.device.window.width && y > 0 && y < phone.device.window.height;
}

export function grainLayers(): number {
  return phone.nodes().filter(({ props }) => props.resizeMode === 'repeat').length;
}
