import { REACH } from '@/touch/fingers';
import type { Stage } from '@/toykit/stage/stage';
import { distance, gapTo, inset, least, type Point } from '@/utils/geometry';

import { fitsThroughDoors, goThrough, knock } from './doors';
import { feed, hungriest } from './eating';
import { nextHolder, seat, seatsFor, standUp } from './seating';
import { Turn, type Effect, type Rule, type Scene } from './Turn';
import { drive, stroll } from './verbs';
import type { World } from './world';

const FOLLOWS_FOR_MS = 2000;

export type WorldEvent =
  | { opened: true }
  | { resized: true }
  | { touched: string }
  | { tapped: string }
  | { held: string; is: boolean }
  | { dragged: string; at: Point }
  | { dropped: string; at: Point }
  | { touchedGround: Point }
  | { waited: Rule };

function tap(turn: Turn, id: string): void {
  const { tapped } = turn.thing(id);
  turn.alter({ follower: id });
  turn.after(FOLLOWS_FOR_MS, 'follower', (later) => later.alter({ follower: undefined }));
  if (tapped && tapped(turn, id) !== false) return;
  if (turn.keepsToLane(id)) return drive(turn, id);
  const eater = turn.is(id, 'food') && hungriest(turn, turn.pointOf(id));
  if (eater) return feed(turn, id, eater);
  const holder = nextHolder(turn, id);
  if (holder) seat(turn, id, holder);
  else if (turn.seatOf(id)) standUp(turn, id);
  else if (!turn.is(id, 'food')) stroll(turn, id);
}

/** The eater, holder or door that `id` was let go on. */
function takerAt(turn: Turn, id: string, point: Point): string | undefined {
  const gap = (other: string): number => {
    const box = turn.boxOf(other);
    if (turn.is(id, 'food') && turn.is(other, 'eats')) return gapTo(box, point) - REACH;
    if (turn.thing(other).leadsTo && fitsThroughDoors(turn, id))
      return gapTo(inset(box, box.width / 8), point);
    return seatsFor(turn, id, other).length > 0 ? gapTo(box, point) : Infinity;
  };
  const takers = turn.here().filter((other) => other !== id && gap(other) <= 0);
  return least(takers, (other) => distance(turn.pointOf(other), point));
}

function drop(turn: Turn, id: string, point: Point): void {
  if (turn.thing(id).dropped?.(turn, id, point)) return;
  const taker = takerAt(turn, id, point);
  if (!taker) {
    turn.walk(id, point, { gait: 'glide' });
    turn.sound('drop');
  } else if (turn.thing(taker).leadsTo) {
    turn.sound('door');
    goThrough(turn, taker, id);
  } else if (turn.is(taker, 'eats') && turn.is(id, 'food')) {
    feed(turn, id, taker, { gait: 'glide', ms: 260 });
  } else {
    seat(turn, id, taker, point);
  }
}

/** What was put down in another window, or shares a slot, finds room again. */
function resettle(turn: Turn): void {
  const settledOn = `${Math.round(turn.stage.width)}x${Math.round(turn.stage.height)}`;
  const resized = settledOn !== turn.world.settledOn;
  turn.alter({ settledOn });
  for (const id of Object.keys(turn.world.items).filter((one) => turn.isShown(one))) {
    const [place, { at, passing }] = [turn.seatOf(id), turn.item(id)];
    const shares = (guest: string): boolean =>
      guest !== id && turn.seatOf(guest)?.slot === place?.slot;
    if (place && turn.guestsOf(place.holder).some(shares)) standUp(turn, id);
    else if (resized && at && !place && !passing)
      turn.putDown(id, turn.pointOf(id), { gait: 'instant' });
  }
}

function apply(scene: Scene, turn: Turn, event: WorldEvent): void {
  if ('waited' in event) return event.waited(turn);
  if ('held' in event) return turn.change(event.held, { held: event.is });
  if ('dragged' in event) return turn.thing(event.dragged).dragged?.(turn, event.dragged, event.at);
  if ('touchedGround' in event) return scene.ground?.touched(turn, event.touchedGround);
  if ('resized' in event) return resettle(turn);
  if ('opened' in event) {
    resettle(turn);
    return scene.opened?.(turn);
  }
  const id = 'touched' in event ? event.touched : 'tapped' in event ? event.tapped : event.dropped;
  // The screen is a moment behind the world, so a finger may find what has just gone.
  if (!turn.isShown(id) || turn.item(id).inFlight || turn.placeOf(id) !== turn.world.place) return;
  if ('touched' in event) {
    if (turn.thing(id).leadsTo) knock(turn, id);
    return turn.thing(id).touched?.(turn, id);
  }
  turn.alter({ untidied: undefined });
  if ('tapped' in event) tap(turn, id);
  else drop(turn, id, event.at);
}

/** Every rule of a toy, with no screen: what an event makes of a world, and what is heard and seen. */
export function step(
  scene: Scene,
  stage: Stage,
  world: World,
  event: WorldEvent,
): { world: World; effects: Effect[] } {
  const turn = new Turn(scene, stage, world);
  apply(scene, turn, event);
  return { world: turn.world, effects: turn.effects };
}
