export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export interface Rect extends Point, Size {}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function offset(point: Point, x: number, y: number): Point {
  return { x: point.x + x, y: point.y + y };
}

export function centreOf(rect: Rect): Point {
  return offset(rect, rect.width / 2, rect.height / 2);
}

export function rectAround(centre: Point, width: number, height: number = width): Rect {
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

export function inset(rect: Rect, x: number, y: number = x): Rect {
  return rectAround(centreOf(rect), rect.width - 2 * x, rect.height - 2 * y);
}

export function nearestPointIn(rect: Rect, point: Point): Point {
  return {
    x: clamp(point.x, rect.x, rect.x + rect.width),
    y: clamp(point.y, rect.y, rect.y + rect.height),
  };
}

/** Zero for a point inside. */
export function gapTo(rect: Rect, point: Point): number {
  return distance(point, nearestPointIn(rect, point));
}

/** The item with the least measure. */
export function least<Item>(
  items: readonly Item[],
  measure: (item: Item) => number,
): Item | undefined {
  return items.reduce<Item | undefined>(
    (best, item) => (best === undefined || measure(item) < measure(best) ? item : best),
    undefined,
  );
}

/** The area that two rectangles share. */
export function overlapOf(one: Rect, other: Rect): number {
  const width = Math.min(one.x + one.width, other.x + other.width) - Math.max(one.x, other.x);
  const height = Math.min(one.y + one.height, other.y + other.height) - Math.max(one.y, other.y);
  return width > 0 && height > 0 ? width * height : 0;
}
