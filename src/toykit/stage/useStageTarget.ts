import type { Grip, Target } from '@/touch/fingers';
import { useTarget } from '@/touch/TouchSurface';
import type { Point, Rect } from '@/utils/geometry';

import { useStage, type Stage } from './stage';

/** A target of the stage, as the window's fingers meet it. */
class InWindow implements Target {
  constructor(
    private readonly target: Target,
    private readonly stage: Stage,
  ) {}

  get layer(): number | undefined {
    return this.target.layer;
  }

  get reach(): number | undefined {
    return this.target.reach;
  }

  get ground(): boolean | undefined {
    return this.target.ground;
  }

  get shared(): boolean | undefined {
    return this.target.shared;
  }

  box(): Rect | null {
    const rect = this.target.box();
    return rect && this.stage.toWindow(rect);
  }

  isDrawnAt(point: Point): boolean {
    return this.target.isDrawnAt?.(this.stage.fromWindow(point)) ?? true;
  }

  press(start: Point): Grip | undefined {
    const { fromWindow } = this.stage;
    const grip = this.target.press(fromWindow(start));
    if (!grip) return undefined;
    return {
      move: (point) => grip.move?.(fromWindow(point)),
      lift: (point) => grip.lift?.(fromWindow(point)),
      cancel: grip.cancel,
    };
  }
}

/** A touch target whose box and points are all in stage units. */
export function useStageTarget(target: Target): void {
  useTarget(new InWindow(target, useStage()));
}
