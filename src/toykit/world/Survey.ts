import { heightOf } from '@/toykit/pieces/look';
import { orderOf, type Layer } from '@/toykit/stage/layers';
import type { Stage } from '@/toykit/stage/stage';
import { offset, rectAround, type Point, type Rect } from '@/utils/geometry';

import type { InSlot, Place, Placed, Pose, Position, Setting, Slot, Trait } from './setting';
import { firstPlaceOf, isInSlot, type Item, type World } from './world';

const AS_IT_STARTS: Item = {};

const pointsOnStages = new WeakMap<Stage, Map<Position, Point>>();

function workOut(position: Position, stage: Stage): Point {
  if (typeof position === 'function') return position(stage);
  const [across, down, wideAcross, wideDown] = position;
  return stage.wide ? stage.at(wideAcross, wideDown) : stage.at(across, down);
}

/** Each render and each rule asks many times, so it is worked out once for a stage. */
export function pointAt(position: Position, stage: Stage): Point {
  const points = pointsOnStages.get(stage) ?? new Map<Position, Point>();
  const point = points.get(position) ?? workOut(position, stage);
  pointsOnStages.set(stage, points.set(position, point));
  return point;
}

/** Says what is where in a world. Drawing, touch and rules all ask it, so they cannot disagree. */
export class Survey<Thing extends Placed = Placed> {
  constructor(
    readonly scene: Setting<Thing>,
    readonly stage: Stage,
    public world: World,
  ) {}

  thing(id: string): Thing {
    const thing = this.scene.things[id];
    if (!thing) throw new Error(`There is no thing called ${id}.`);
    return thing;
  }

  place(name = this.world.place): Place {
    const place = this.scene.places[name];
    if (!place) throw new Error(`There is no place called ${name}.`);
    return place;
  }

  item(id: string): Item {
    return this.world.items[id] ?? AS_IT_STARTS;
  }

  is(id: string, trait: Trait): boolean {
    return this.thing(id).is?.includes(trait) ?? false;
  }

  keepsToLane(id: string): boolean {
    return this.thing(id).range?.(this.stage).height === 0;
  }

  isShown(id: string): boolean {
    return !(this.item(id).hidden ?? this.thing(id).hidden);
  }

  /** The things that show in a place. */
  here(place = this.world.place): string[] {
    return Object.keys(this.scene.things).filter(
      (id) => this.isShown(id) && this.placeOf(id) === place,
    );
  }

  seatOf(id: string): InSlot | undefined {
    const at = this.item(id).at ?? this.thing(id).home;
    return isInSlot(at) ? at : undefined;
  }

  slotOf(id: string): Slot | undefined {
    const seat = this.seatOf(id);
    return seat && this.thing(seat.holder).slots?.[seat.slot];
  }

  guestsOf(holder: string): string[] {
    if (!this.thing(holder).slots) return [];
    return Object.keys(this.scene.things).filter(
      (id) => this.seatOf(id)?.holder === holder && this.isShown(id),
    );
  }

  placeOf(id: string): string {
    const seat = this.seatOf(id);
    if (seat) return this.placeOf(seat.holder);
    if (this.thing(id).everywhere) return this.world.place;
    const { at } = this.item(id);
    return (at && 'place' in at ? at.place : this.thing(id).place) ?? firstPlaceOf(this.scene);
  }

  /** Its centre. */
  pointOf(id: string): Point {
    const at = this.item(id).at ?? this.thing(id).home;
    if (isInSlot(at)) return this.pointOfSlot(at);
    return 'place' in at ? this.stage.at(at.across, at.down) : pointAt(at, this.stage);
  }

  pointOfSlot({ holder, slot }: InSlot): Point {
    const { size, slots } = this.thing(holder);
    const [across, down] = slots?.[slot]?.at ?? [0, 0];
    const side = this.isFlipped(holder) ? -1 : 1;
    return offset(this.pointOf(holder), side * across * size, down * size);
  }

  /** The slot that shapes how it looks. In a hand, a thing is its whole self again. */
  fittedTo(id: string): Slot | undefined {
    return this.item(id).held ? undefined : this.slotOf(id);
  }

  poseOf(id: string): Pose {
    const thing = this.thing(id);
    const slot = this.fittedTo(id);
    const changes = thing.poses?.[this.item(id).pose ?? slot?.pose ?? ''];
    const pose = changes ? { ...thing, ...changes } : thing;
    return slot?.size && slot.size < pose.size ? { ...pose, size: slot.size } : pose;
  }

  boxOf(id: string): Rect {
    const pose = this.poseOf(id);
    return rectAround(this.pointOf(id), pose.size, heightOf(pose));
  }

  /** A guest faces as its vehicle does, or else towards its holder. Others start facing inward. */
  isFlipped(id: string): boolean {
    const { flipped = false } = this.thing(id);
    if (!this.is(id, 'moves') || this.is(id, 'food')) return flipped;
    const seat = this.seatOf(id);
    if (!seat) return this.item(id).facesRight ?? this.pointOf(id).x < this.stage.width * 0.4;
    if (this.is(seat.holder, 'moves')) return this.isFlipped(seat.holder);
    return (this.slotOf(id)?.at[0] ?? 0) < 0;
  }

  /** A guest is drawn with its holder. Anything else goes by its lower edge. */
  stackOf(id: string): { layer?: Layer; depth: number } {
    const seat = this.seatOf(id);
    if (seat && this.thing(seat.holder).art) {
      const step = this.slotOf(id)?.shown === 'behind' ? -1 : 1;
      if (this.item(seat.holder).held) return { layer: 'hand', depth: 1 + step };
      const { layer, depth } = this.stackOf(seat.holder);
      return { layer, depth: depth + step + (this.thing(id).forward ?? 0) };
    }
    const { y, height } = this.boxOf(id);
    const layer = this.item(id).inFlight ? 'air' : this.poseOf(id).layer;
    return { layer, depth: Math.round(y + height) + (this.thing(id).forward ?? 0) };
  }

  orderOf(id: string): number {
    const { layer, depth } = this.stackOf(id);
    return orderOf(layer, depth);
  }
}
