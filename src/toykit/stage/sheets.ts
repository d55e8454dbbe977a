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

/** The scissors' way along straight lines, from the first corner to the last. */
function cutAlong(corners: Point[]): string {
  const steps: string[] = [];
  for (let corner = 1; corner < corners.length; corner += 1) {
    const from = corners[corner - 1]!;
    const across = corners[corner]!.x - from.x;
    const down = corners[corner]!.y - from.y;
    const snips = Math.max(1, Math.round(Math.hypot(across, down) / SNIP));
    for (let snip = 0; snip < snips; snip += 1) {
      const x = from.x + (across * snip) / snips + wander(steps.length);
      const y = from.y + (down * snip) / snips + wander(steps.length + 40);
      steps.push(`${x.toFixed(1)} ${y.toFixed(1)}`);
    }
  }
  return `M${steps.join('L')}`;
}

/** A sheet cut along straight lines between the corners. */
export function cutOut(corners: Point[], colour: string): Sheet {
  return { path: `${cutAlong(corners.concat(corners.slice(0, 1)))}Z`, colour };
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
  const snips = Math.ceil(bleed.width / SNIP) + 3;
  const edge = Array.from({ length: snips + 1 }, (_, snip) => {
    const x = left + snip * SNIP;
    return { x, y: top + height * Math.sin(2 * Math.PI * (x / length + phase)) };
  });
  // Its other three sides are out of sight, so they need no scissors.
  const bottom = Math.round(bleed.y + bleed.height + SNIP);
  return { path: `${cutAlong(edge)}V${bottom}H${Math.round(left)}Z`, colour };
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
