import type { Grip } from '@/touch/fingers';
import { distance, offset, type Point } from '@/utils/geometry';

const TAP_DRIFT = 24;
const TAP_WOBBLE = 48;

export interface DragHandlers {
  /** Each is given where the piece's centre is. */
  move: (centre: Point) => void;
  drop: (centre: Point) => void;
  tap: () => void;
  cancel: () => void;
}

/** Follows a finger that landed at `start` on a piece at `centre`. A long, wobbly tap is a tap. */
export function dragFrom(start: Point, centre: Point, handlers: DragHandlers): Grip {
  let farthest = 0;
  const centreFor = (finger: Point): Point => {
    farthest = Math.max(farthest, distance(start, finger));
    return offset(centre, finger.x - start.x, finger.y - start.y);
  };
  return {
    move: (finger) => handlers.move(centreFor(finger)),
    lift: (finger) => {
      const end = centreFor(finger);
      if (farthest <= TAP_WOBBLE && distance(start, finger) <= TAP_DRIFT) handlers.tap();
      else handlers.drop(end);
    },
    cancel: handlers.cancel,
  };
}
