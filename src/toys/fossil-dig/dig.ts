import { fields, setOf, whole } from '@/rules/shape';
import type { MemoryShape } from '@/toykit/memory/memory';
import { clamp, distance, offset, type Point, type Rect } from '@/utils/geometry';

/** The same heaps lie in any pit, so a resize keeps what has been dug. */
const [SHORT, LONG] = [9, 12];
const ALL_HEAPS = Array.from({ length: SHORT * LONG }, (_, heap) => heap);
const BONE_REACH = 62;
const HIDING_PLACES = [
  [0.25, 0.17],
  [0.74, 0.82],
  [0.75, 0.2],
  [0.24, 0.8],
  [0.5, 0.5],
] as const;

/** Each bone's picture, and its place from the middle of the pit once they have joined. */
export const SKELETONS = [
  {
    word: 't_rex',
    sound: 'dino_roar',
    bones: [
      ['skull', -88, -62],
      ['ribs', -4, -8],
      ['tail', 96, -18],
      ['leg', -34, 62],
      ['leg', 36, 54],
    ],
  },
  {
    word: 'triceratops',
    sound: 'dino_rumble',
    bones: [
      ['horned_skull', -96, -42],
      ['ribs', 4, -8],
      ['tail', 102, -14],
      ['stout_leg', -28, 58],
      ['stout_leg', 40, 58],
    ],
  },
  {
    word: 'stegosaurus',
    sound: 'dino_rumble',
    bones: [
      ['small_skull', -106, 4],
      ['plated_back', 0, -26],
      ['spiked_tail', 106, -12],
      ['stout_leg', -34, 56],
      ['stout_leg', 36, 56],
    ],
  },
] as const;

export interface Dig {
  burials: number;
  heaps: number[];
}

/** Each burial hides the next skeleton, with its bones in other places. */
export function buried(burials: number): Dig {
  return { burials, heaps: ALL_HEAPS };
}

export function skeletonOf(burials: number): (typeof SKELETONS)[number] {
  return SKELETONS[burials % SKELETONS.length] ?? SKELETONS[0];
}

export function isJoined({ heaps }: Dig): boolean {
  return heaps.length === 0;
}

const isDig = fields<Dig>({ burials: whole(0), heaps: setOf(whole(0, SHORT * LONG - 1)) });
export const DIG: MemoryShape<Dig> = { version: 1, read: (dig) => (isDig(dig) ? dig : buried(0)) };

// Across the pit's short side, then along its long one.
function inPit(pit: Rect, across: number, along: number): Point {
  const isWide = pit.width > pit.height;
  return offset(pit, (isWide ? along : across) * pit.width, (isWide ? across : along) * pit.height);
}

function heapAt(pit: Rect, heap: number): Point {
  return inPit(pit, ((heap % SHORT) + 0.5) / SHORT, (Math.floor(heap / SHORT) + 0.5) / LONG);
}

const heapsOfPits = new WeakMap<Rect, Point[]>();

/** Where each heap lies. Every move of a finger asks, so it is worked out once for a pit. */
export function heapsIn(pit: Rect): Point[] {
  const heaps = heapsOfPits.get(pit) ?? ALL_HEAPS.map((heap) => heapAt(pit, heap));
  heapsOfPits.set(pit, heaps);
  return heaps;
}

/** Wide enough that neighbours leave no gap. */
export function heapRadius(pit: Rect): number {
  return 0.56 * distance(heapAt(pit, 0), heapAt(pit, SHORT + 1));
}

export function graveOf(burials: number, pit: Rect, bone: number): Point {
  const [across, along] = HIDING_PLACES[(2 * burials + bone) % HIDING_PLACES.length] ?? [0, 0];
  return inPit(pit, across, along);
}

function firstHeapWithin(reach: number, dig: Dig, pit: Rect, bone: number): Point | undefined {
  const { x, y } = graveOf(dig.burials, pit, bone);
  const all = heapsIn(pit);
  const near = dig.heaps.find((heap) => Math.hypot(all[heap]!.x - x, all[heap]!.y - y) < reach);
  return all[near ?? -1];
}

/** Where sand still lies on a bone. */
export function coverOf(dig: Dig, pit: Rect, bone: number): 'middle' | 'edge' | 'none' {
  if (!firstHeapWithin(BONE_REACH, dig, pit, bone)) return 'none';
  return firstHeapWithin(heapRadius(pit), dig, pit, bone) ? 'middle' : 'edge';
}

/** For each bone that has yet to be found, a heap that covers a part of it. */
export function leftToBrush(dig: Dig, pit: Rect): Point[] {
  return HIDING_PLACES.flatMap((_, bone) => firstHeapWithin(BONE_REACH, dig, pit, bone) ?? []);
}

/** The dig after a stroke, however fast. With the last bone, the rest of the sand goes. */
export function brushed(dig: Dig, pit: Rect, from: Point, to: Point): Dig {
  const [across, down, reach] = [to.x - from.x, to.y - from.y, 1.2 * heapRadius(pit)];
  const all = heapsIn(pit);
  const lengthSquared = across ** 2 + down ** 2 || 1;
  const heaps = dig.heaps.filter((heap) => {
    const x = all[heap]!.x - from.x;
    const y = all[heap]!.y - from.y;
    const share = clamp((x * across + y * down) / lengthSquared, 0, 1);
    return Math.hypot(x - share * across, y - share * down) > reach;
  });
  if (heaps.length === dig.heaps.length) return dig;
  const allFound = leftToBrush({ ...dig, heaps }, pit).length === 0;
  return { ...dig, heaps: allFound ? [] : heaps };
}
