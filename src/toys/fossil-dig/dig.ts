import { distance, type Point, type Rect } from '@/utils/geometry';

/** The same heaps lie in any pit, so a resize keeps what has been dug. */
const HEAPS = { short: 6, long: 8 };
export const ALL_HEAPS = Array.from({ length: HEAPS.short * HEAPS.long }, (_, heap) => heap);
const BRISTLES = 34;
const BONE_REACH = 46;

/** `joined` is its place in the skeleton, from the middle of the pit. */
export const BONES = [
  { name: 'skull', art: 'skull', size: 100, joined: [-88, -62] },
  { name: 'ribs', art: 'ribs', size: 110, joined: [-4, -8] },
  { name: 'tail', art: 'tail', size: 100, joined: [96, -18] },
  { name: 'front-leg', art: 'leg', size: 64, joined: [-34, 62] },
  { name: 'back-leg', art: 'leg', size: 64, joined: [36, 54] },
] as const;
const HIDING_PLACES = [
  [0.25, 0.17],
  [0.74, 0.82],
  [0.75, 0.25],
  [0.24, 0.77],
  [0.48, 0.5],
] as const;

// Across the pit's short side, then along its long one.
function inPit(pit: Rect, across: number, along: number): Point {
  const [x, y] = pit.width > pit.height ? [along, across] : [across, along];
  return { x: pit.x + x * pit.width, y: pit.y + y * pit.height };
}

export function heapAt(pit: Rect, heap: number): Point {
  return inPit(
    pit,
    ((heap % HEAPS.short) + 0.5) / HEAPS.short,
    (Math.floor(heap / HEAPS.short) + 0.5) / HEAPS.long,
  );
}

export function heapSize({ width, height }: Rect): number {
  return (
    1.5 * Math.max(Math.min(width, height) / HEAPS.short, Math.max(width, height) / HEAPS.long)
  );
}

/** Bones lie somewhere else after each burial. */
export function buriedAt(pit: Rect, bone: number, burials: number): Point {
  const [across, along] =
    HIDING_PLACES[(bone + 2 * burials) % HIDING_PLACES.length] ?? HIDING_PLACES[0];
  return inPit(pit, across, along);
}

/** The heaps left after a stroke, however fast. It is the same list if none was touched. */
export function brushed(
  heaps: number[],
  pit: Rect,
  from: Point,
  to: Point,
  reach = BRISTLES,
): number[] {
  const steps = Math.ceil(distance(from, to) / 12) + 1;
  const path = Array.from({ length: steps + 1 }, (_, step) => ({
    x: from.x + ((to.x - from.x) * step) / steps,
    y: from.y + ((to.y - from.y) * step) / steps,
  }));
  const widest = Math.max(reach, heapSize(pit) / 2);
  const left = heaps.filter((heap) =>
    path.every((point) => distance(point, heapAt(pit, heap)) > widest),
  );
  return left.length < heaps.length ? left : heaps;
}

export function isUncovered(heaps: number[], pit: Rect, bone: Point): boolean {
  return heaps.every((heap) => distance(heapAt(pit, heap), bone) > BONE_REACH);
}
