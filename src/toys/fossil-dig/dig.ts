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

const isDig = fields<Dig>({ burials: whole(0), heaps: setOf(whole(0, SHORT * LONG - 1)) });
export const DIG: MemoryShape<Dig> = { version: 1, read: (dig) => (isDig(dig) ? dig : buried(0)) };

// Across the pit's short side, then along its long one.
function inPit(pit: Rect, across: number, along: number): Point {
  const [x, y] = pit.width > pit.height ? [along, across] : [across, along];
  return { x: pit.x + x * pit.width, y: pit.y + y * pit.height };
}

export function heapAt(pit: Rect, heap: number): Point {
  return inPit(pit, ((heap % SHORT) + 0.5) / SHORT, (Math.floor(heap / SHORT) + 0.5) / LONG);
}

/** Wide enough that neighbours leave no gap. */
export function heapRadius(pit: Rect): number {
  return 0.56 * distance(heapAt(pit, 0), heapAt(pit, SHORT + 1));
}

/** Where each bone lies, and the heaps that still cover a part of it. */
export function graves({ burials, heaps }: Dig, pit: Rect): { at: Point; sand: Point[] }[] {
  const left = heaps.map((heap) => heapAt(pit, heap));
  const shift = (2 * burials) % HIDING_PLACES.length;
  return [...HIDING_PLACES.slice(shift), ...HIDING_PLACES.slice(0, shift)].map(
    ([across, along]) => {
      const at = inPit(pit, across, along);
      return { at, sand: left.filter((heap) => distance(heap, at) < BONE_REACH) };
    },
  );
}

/** The dig after a stroke, however fast. With the last bone, the rest of the sand goes. */
export function brushed(dig: Dig, pit: Rect, from: Point, to: Point): Dig {
  const [across, down, reach] = [to.x - from.x, to.y - from.y, 1.2 * heapRadius(pit)];
  const heaps = dig.heaps.filter((heap) => {
    const { x, y } = heapAt(pit, heap);
    const along = ((x - from.x) * across + (y - from.y) * down) / (across ** 2 + down ** 2 || 1);
    const share = clamp(along, 0, 1);
    return distance({ x, y }, offset(from, share * across, share * down)) > reach;
  });
  if (heaps.length === dig.heaps.length) return dig;
  const allFound = graves({ ...dig, heaps }, pit).every(({ sand }) => sand.length === 0);
  return { ...dig, heaps: allFound ? [] : heaps };
}
