import { TOP_BAR, type Stage } from '@/toykit/stage/stage';
import { seat } from '@/toykit/world/seating';
import type { Turn } from '@/toykit/world/Turn';
import { distance, offset, type Point } from '@/utils/geometry';

const CREW = ['astronaut', 'dog', 'alien'];
const COUNT_MS = 800;
const FLYING = { gait: 'drift', ms: 1000 } as const;
const LANDS_WITHIN = 90;
const SHY_FOR_MS = 2400;

export const overPad = (stage: Stage): Point => stage.at(0.5, 0.56);

export function meet(turn: Turn): void {
  if (turn.isShown('alien') || turn.world.place !== 'moon') return;
  turn.change('feelers', { hidden: true });
  turn.putDown('alien', turn.pointOf('alien'), { from: turn.pointOf('feelers'), gait: 'leap' });
  turn.sound('alien');
  turn.say('hello', 'alien');
}

/** The rocket never leaves without its pilot, and nobody climbs out on the way. */
function closeHatch(turn: Turn): void {
  turn.change('rocket', { pose: 'burning' });
  if (!turn.seatOf('astronaut')) seat(turn, 'astronaut', 'rocket');
  turn.guestsOf('rocket').forEach((id) => turn.change(id, { inFlight: true }));
}

export function arrive(turn: Turn, place: string, from?: Point): void {
  const [crew, pad] = [turn.guestsOf('rocket'), overPad(turn.stage)];
  turn.alter({ place });
  turn.sendTo('rocket', pad, { ...FLYING, place, from });
  if (from)
    crew.forEach((id) =>
      turn.change(id, { trip: { ...FLYING, from: offset(turn.pointOf(id), 0, from.y - pad.y) } }),
    );
  if (place === 'space') return closeHatch(turn);
  turn.after(from ? FLYING.ms : 0, 'voyage', (later) => {
    later.change('rocket', { pose: undefined });
    for (const id of crew) {
      later.change(id, { inFlight: false });
      if (from) later.putDown(id, offset(pad, 130 * (CREW.indexOf(id) - 1), 180), { gait: 'leap' });
    }
    later.after(SHY_FOR_MS, 'alien', meet);
  });
}

function liftOff(turn: Turn): void {
  const { x, y } = overPad(turn.stage);
  closeHatch(turn);
  turn.sound('launch');
  turn.sendTo('rocket', { x, y: TOP_BAR + 60 }, { gait: 'fall', ms: FLYING.ms });
  turn.after(FLYING.ms, 'voyage', (later) => arrive(later, 'space', { x, y: y + 200 }));
}

function countDown(turn: Turn, count: 3 | 2 | 1): void {
  turn.say(`number_${count}`);
  turn.react('rocket');
  turn.after(COUNT_MS, 'voyage', (later) =>
    count === 1 ? liftOff(later) : countDown(later, count === 3 ? 2 : 1),
  );
}

/** In space it flies to `point`, and lands if a world hangs there. */
export function flyTo(turn: Turn, point: Point): void {
  turn.sound('swish');
  if (turn.world.place !== 'space') return turn.burst(point, { size: 8 });
  const world = ['earth', 'moon'].find((one) => distance(turn.pointOf(one), point) < LANDS_WITHIN);
  turn.putDown('rocket', point, FLYING);
  turn.after(FLYING.ms, 'voyage', (later) => {
    if (!world) return;
    arrive(later, world, offset(overPad(later.stage), 0, -200));
    later.say(later.thing(world).word);
  });
}

/** A tap launches it, and in space flies it to the world that it did not come from. */
export function tapRocket(turn: Turn): void {
  const { pose, contents: [left] = [] } = turn.item('rocket');
  if (turn.world.place === 'space')
    return flyTo(turn, turn.pointOf(left === 'moon' ? 'earth' : 'moon'));
  if (pose) return;
  turn.change('rocket', { contents: [turn.world.place] });
  closeHatch(turn);
  countDown(turn, 3);
}

/** A tap boards, and a tap on a face in a porthole is a tap on the rocket. A drag takes it out. */
export function tapCrew(turn: Turn, id: string): void {
  if (turn.seatOf(id)) tapRocket(turn);
  else seat(turn, id, 'rocket');
}

export function dropRocket(turn: Turn, _rocket: string, point: Point): boolean {
  if (turn.world.place === 'space') flyTo(turn, point);
  else tapRocket(turn);
  return true;
}
