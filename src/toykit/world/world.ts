import type { Gait } from '@/toykit/motion/trip';
import type { Point } from '@/utils/geometry';

import type { InSlot, Setting } from './setting';

/** In shares of the stage, so that it survives a resize. */
export interface Loose {
  place: string;
  across: number;
  down: number;
}

/** What has happened to one thing. An empty item is a thing as it starts. */
export interface Item {
  at?: Loose | InSlot;
  pose?: string;
  hidden?: boolean;
  facesRight?: boolean;
  /** A rule will put it back before long, so it is remembered as it starts. */
  passing?: boolean;
  /** On its way into a mouth or a bowl, it takes no touch. */
  inFlight?: boolean;
  held?: boolean;
  /** How it came to where it is. */
  trip?: { gait: Gait; ms: number; from?: Point };
  /** It plays its reaction whenever this goes up. */
  reactions?: number;
  meals?: number;
  /** What has been poured into it. */
  contents?: readonly string[];
}

export type Items = Readonly<Record<string, Item>>;

export interface World {
  /** The place in view. */
  place: string;
  items: Items;
  /** The size of the stage that things last found room on. */
  settledOn?: string;
  seed: number;
  /** The thing just tapped. It comes along through a door, which does a drag's job by taps. */
  follower?: string;
  /** How things stood before they were tidied, until a child moves one. */
  untidied?: Items;
}

export function firstPlaceOf({ places }: Setting): string {
  return Object.keys(places)[0] ?? '';
}

export function startOf(setting: Setting): World {
  return { place: firstPlaceOf(setting), items: {}, seed: 1 };
}

export function isInSlot(at: unknown): at is InSlot {
  return typeof at === 'object' && at !== null && 'holder' in at;
}
