import type { Point, Rect } from '@/utils/geometry';

import type { Stage } from './stage';

/** One piece of a backdrop's paper: an SVG path in stage units. */
export interface Sheet {
  path: string;
  colour: string;
  /** Printed on the sheet below, so it casts no shadow. */
  flat?: boolean;
}

const SNIP = 14;

// Scissors wander, but the same way on every render.
function wander(step: number): number {
  return 0.45 * Math.sin(step * 1.9) + 0.35 * Math.sin(step * 0.7 + 1);
}

/** A sheet cut along straight lines between the corners. */
export function cutOut(corners: Point[], colour: string): Sheet {
  const points = corners.flatMap((from, index) => {
    const to = corners[(index + 1) % corners.length] ?? from;
    const snips = Math.max(1, Math.round(Math.hypot(to.x - from.x, to.y - from.y) / SNIP));
    return Array.from({ length: snips }, (_, snip) => ({
      x: from.x + ((to.x - from.x) * snip) / snips,
      y: from.y + ((to.y - from.y) * snip) / snips,
    }));
  });
  const steps = points.map(
    ({ x, y }, step) => `${(x + wander(step)).toFixed(1)} ${(y + wander(step + 40)).toFixed(1)}`,
  );
  return { path: `M${steps.join('L')}Z`, colour };
}

interface Swell {
  /** How far the edge rises and dips. */
  height?: number;
  /** From crest to crest. */
  length?: number;
  /** Slides the crests along, in turns. */
  phase?: number;
}

/** Ground, water or a table: everything below `top`, right to the window's edges. */
export function band({ bleed }: Stage, top: number, colour: string, swell: Swell = {}): Sheet {
  const { height = 0, length = 420, phase = 0 } = swell;
  const left = bleed.x - SNIP;
  const snips = Math.ceil(bleed.width / SNIP) + 2;
  const edge = Array.from({ length: snips + 1 }, (_, snip) => {
    const x = left + snip * SNIP;
    return { x, y: top + height * Math.sin(2 * Math.PI * (x / length + phase)) };
  });
  const bottom = bleed.y + bleed.height + SNIP;
  return cutOut([...edge, { x: left + snips * SNIP, y: bottom }, { x: left, y: bottom }], colour);
}

/** A rectangle with round corners. */
export function card({ x, y, width, height }: Rect, colour: string, radius = 16): Sheet {
  const bend = Math.min(radius, width / 2, height / 2);
  const centres = [
    { x: x + width - bend, y: y + height - bend },
    { x: x + bend, y: y + height - bend },
    { x: x + bend, y: y + bend },
    { x: x + width - bend, y: y + bend },
  ];
  const snips = Math.ceil(bend / 5);
  const corners = centres.flatMap((centre, quarter) =>
    Array.from({ length: snips + 1 }, (_, snip) => {
      const angle = ((quarter + snip / Math.max(snips, 1)) * Math.PI) / 2;
      return { x: centre.x + bend * Math.cos(angle), y: centre.y + bend * Math.sin(angle) };
    }),
  );
  return cutOut(corners, colour);
}

export function oval(centre: Point, width: number, height: number, colour: string): Sheet {
  const snips = Math.ceil((width + height) / 7);
  const corners = Array.from({ length: snips }, (_, snip) => ({
    x: centre.x + (width / 2) * Math.cos((2 * Math.PI * snip) / snips),
    y: centre.y + (height / 2) * Math.sin((2 * Math.PI * snip) / snips),
  }));
  return cutOut(corners, colour);
}

export function flat(sheet: Sheet): Sheet {
  return { ...sheet, flat: true };
}

/** Each path is a native node, so neighbours of one colour become one. */
export function merged(sheets: readonly Sheet[]): Sheet[] {
  const fewer: Sheet[] = [];
  for (const sheet of sheets) {
    const last = fewer.at(-1);
    if (last?.colour === sheet.colour && last.flat === sheet.flat) last.path += sheet.path;
    else fewer.push({ ...sheet });
  }
  return fewer;
}
