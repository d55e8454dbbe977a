import { createContext, useContext } from 'react';

import type { Viewport } from '@/hooks/useViewport';
import type { Point, Rect } from '@/utils/geometry';

/** The home button and the caption live above this line. */
export const TOP_BAR = 84;

/** The safe area, measured in units: at least 360×640 of them, or 720×480 when wide. */
export interface Stage {
  width: number;
  height: number;
  wide: boolean;
  /** Points to a unit. */
  unit: number;
  /** The whole window, notches included, for backdrops. */
  bleed: Rect;
  /** The point at these fractions of the width and height. */
  at: (across: number, down: number) => Point;
  /** The rectangle between these fractions of the width and height. */
  area: (left: number, top: number, right: number, bottom: number) => Rect;
  /** Keep a moved piece's place as fractions, so that it survives a resize. */
  fractionsOf: (point: Point) => [across: number, down: number];
  pick: <Choice>(tall: Choice, wide: Choice) => Choice;
  fromWindow: (point: Point) => Point;
  toWindow: (rect: Rect) => Rect;
}

export function stageFor({ safe, unit, wide, ...window }: Viewport): Stage {
  const width = safe.width / unit;
  const height = safe.height / unit;
  const fromWindow = ({ x, y }: Point): Point => ({
    x: (x - safe.x) / unit,
    y: (y - safe.y) / unit,
  });
  return {
    width,
    height,
    wide,
    unit,
    bleed: {
      ...fromWindow({ x: 0, y: 0 }),
      width: window.width / unit,
      height: window.height / unit,
    },
    at: (across, down) => ({ x: across * width, y: down * height }),
    area: (left, top, right, bottom) => ({
      x: left * width,
      y: top * height,
      width: (right - left) * width,
      height: (bottom - top) * height,
    }),
    fractionsOf: ({ x, y }) => [x / width, y / height],
    pick: (tall, whenWide) => (wide ? whenWide : tall),
    fromWindow,
    toWindow: (rect) => ({
      x: safe.x + rect.x * unit,
      y: safe.y + rect.y * unit,
      width: rect.width * unit,
      height: rect.height * unit,
    }),
  };
}

export const StageContext = createContext<Stage | null>(null);

export function useStage(): Stage {
  const stage = useContext(StageContext);
  if (!stage) throw new Error('A toy must be inside a ToyStage.');
  return stage;
}
