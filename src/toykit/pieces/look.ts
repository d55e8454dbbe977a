import type { ReactNode } from 'react';

import type { Art } from '@/components/common/Picture';
import type { IdleKind } from '@/toykit/motion/Idle';
import type { Point } from '@/utils/geometry';
import { hasPaperAt } from '@/utils/silhouette';

export interface Look {
  art?: Art;
  /** Drawn over the art, centred. */
  children?: ReactNode;
  /** The width, in stage units. */
  size: number;
  /** Defaults to the art's proportions, or a square. */
  height?: number;
  idle?: IdleKind;
  flipped?: boolean;
  /** In degrees. Give `turn`, `scale` or `opacity` from the first render, and changes are eased. */
  turn?: number;
  scale?: number;
  opacity?: number;
  easeMs?: number;
}

export function heightOf({ art, size, height }: Look): number {
  return height ?? (art ? (size * art.height) / art.width : size);
}

/** Whether a figure at `centre` shows at `point`. One with no art, or turned, fills its box. */
export function isDrawnAt(look: Look, centre: Point, point: Point): boolean {
  const { art, size, flipped, turn } = look;
  const across = (point.x - centre.x) / size;
  const down = (point.y - centre.y) / heightOf(look);
  if (!art || turn) return Math.abs(across) <= 0.5 && Math.abs(down) <= 0.5;
  return hasPaperAt(art.silhouette, 0.5 + (flipped ? -across : across), 0.5 + down);
}

export function lookOf(props: Look): Look {
  const { art, children, size, height, idle, flipped, turn, scale, opacity, easeMs } = props;
  return { art, children, size, height, idle, flipped, turn, scale, opacity, easeMs };
}
