import type { Burst } from '@/toykit/stage/sparks';
import { offset } from '@/utils/geometry';

import type { ThingRule, Turn } from './Turn';

const STEP = 34;

/** Opens or shuts, switches on or off. Returns whether it is now in `pose`. */
export function toggle(turn: Turn, id: string, pose: string): boolean {
  const posed = turn.item(id).pose !== pose;
  turn.change(id, { pose: posed ? pose : undefined });
  return posed;
}

/** Holds a pose for a while. */
export function poseFor(turn: Turn, id: string, pose: string, ms: number): void {
  turn.change(id, { pose, passing: true });
  turn.after(ms, `${id} pose`, (later) => later.change(id, { pose: undefined, passing: false }));
}

/** A few steps the way it faces, or back from the edge. */
export function stroll(turn: Turn, id: string, step = STEP): void {
  const from = turn.pointOf(id);
  const margin = turn.thing(id).size / 2 + step;
  const right = turn.isFlipped(id) ? from.x < turn.stage.width - margin : from.x < margin;
  turn.walk(id, offset(from, right ? step : -step, 0));
}

/** A vehicle goes to the far end of its lane. */
export function drive(turn: Turn, id: string): void {
  const { x, y } = turn.pointOf(id);
  turn.walk(id, { x: x < turn.stage.width / 2 ? turn.stage.width : 0, y });
}

/** For `touched`: bits fly out of it. */
export function scatters(burst: Burst): ThingRule {
  return (turn, id) => turn.burst(turn.pointOf(id), burst);
}
