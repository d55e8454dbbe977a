import type { Grip, Target } from '@/touch/fingers';
import { useTarget } from '@/touch/TouchSurface';

import { useStage } from './stage';

/** A touch target whose box and points are all in stage units. */
export function useStageTarget(target: Target): void {
  const { box, press, isDrawnAt, layer, reach, ground, shared } = target;
  const { toWindow, fromWindow } = useStage();
  useTarget({
    layer,
    reach,
    ground,
    shared,
    box: () => {
      const rect = box();
      return rect && toWindow(rect);
    },
    isDrawnAt: isDrawnAt && ((point) => isDrawnAt(fromWindow(point))),
    press: (start): Grip | undefined => {
      const grip = press(fromWindow(start));
      if (!grip) return undefined;
      return {
        move: (point) => grip.move?.(fromWindow(point)),
        lift: (point) => grip.lift?.(fromWindow(point)),
        cancel: grip.cancel,
      };
    },
  });
}
