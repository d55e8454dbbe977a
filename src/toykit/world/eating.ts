import { things } from '@/toykit/pieces/things';
import { distance, least, offset, type Point } from '@/utils/geometry';

import type { Survey } from './Survey';
import type { Going, Rule, Turn } from './Turn';

const FLIGHT_MS = 480;
const GROWS_BACK_MS = 1500;

export function mouthOf(seen: Survey, eater: string): Point {
  const { size } = seen.poseOf(eater);
  return offset(seen.pointOf(eater), size * (seen.isFlipped(eater) ? 0.2 : -0.2), -size * 0.08);
}

/** It leaps to `point` and is gone, and then `arrived` runs. Another grows where it started. */
export function consume(turn: Turn, id: string, point: Point, arrived: Rule, going?: Going): void {
  const ms = turn.sendTo(id, point, { gait: 'leap', ms: FLIGHT_MS, ...going });
  turn.change(id, { passing: true, inFlight: true });
  turn.after(ms, id, (landed) => {
    landed.change(id, { hidden: true });
    landed.after(GROWS_BACK_MS, id, (later) => {
      later.reset(id);
      later.react(id);
    });
    arrived(landed);
  });
}

/** Any eater eats any food. */
export function feed(turn: Turn, food: string, eater: string, going?: Going): void {
  turn.change(eater, { meals: (turn.item(eater).meals ?? 0) + 1 });
  const swallow: Rule = (later) => {
    const { ate } = later.thing(eater);
    later.react(eater);
    if (ate) return ate(later, eater, food);
    later.sound('munch', 'yummy');
    later.burst(mouthOf(later, eater), { art: things.heart, size: 20, count: 3 });
  };
  consume(turn, food, mouthOf(turn, eater), swallow, going);
}

/** Of those who have eaten least, the nearest. */
export function hungriest(seen: Survey, near: Point): string | undefined {
  const eaters = seen.here().filter((id) => seen.is(id, 'eats') && !seen.item(id).held);
  const far = seen.stage.width + seen.stage.height;
  return least(eaters, (id) => (seen.item(id).meals ?? 0) * far + distance(seen.pointOf(id), near));
}
