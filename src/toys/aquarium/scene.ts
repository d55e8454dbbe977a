import { aquariumArt } from '@/assets/art/aquarium';
import { colours } from '@/constants/theme';
import { things } from '@/toykit/pieces/things';
import { band } from '@/toykit/stage/sheets';
import { feed, hungriest } from '@/toykit/world/eating';
import { creature, fixture, food } from '@/toykit/world/kinds';
import type { Kind, Position } from '@/toykit/world/setting';
import type { Scene, Thing, Turn } from '@/toykit/world/Turn';
import { poseFor } from '@/toykit/world/verbs';
import { offset, type Point } from '@/utils/geometry';

const DART_MS = 1300;
const CRUISE_MS = 4200;
const CLAM_OPEN_MS = 4000;
const BUBBLES = { art: things.bubble, size: 18, count: 4 };

/** On the way it faces until the glass, and then back, for as long as the toy is open. */
function swim(turn: Turn, id: string, ms = CRUISE_MS): void {
  turn.after(ms + turn.chance() * 600, `${id} swims`, (later) => swim(later, id));
  // They all wait to see where a carried one is going.
  if (turn.here().some((other) => turn.item(other).held)) return;
  const from = turn.pointOf(id);
  const right = turn.isFlipped(id) ? from.x < turn.stage.width - 110 : from.x < 110;
  const length = 80 + turn.chance() * 60;
  turn.walk(id, offset(from, right ? length : -length, (turn.chance() - 0.5) * 90), { ms });
}

function swimmer(kind: Kind, home: Position): Thing {
  return {
    ...kind,
    home,
    idle: 'float',
    gait: 'drift',
    reaction: 'wiggle',
    range: (stage) => stage.area(0, 0.2, 1, 0.66),
    tapped: (turn, id) => swim(turn, id, DART_MS),
    ate: (turn, id) => {
      turn.sound('munch', 'yummy');
      turn.burst(turn.pointOf(id), BUBBLES);
    },
  };
}

const SWIMMERS: Record<string, Thing> = {
  clownfish: swimmer(creature('fish', things.fish, 88, 'bubble'), [0.26, 0.24, 0.2, 0.3]),
  blue: swimmer(creature('fish', aquariumArt.blue_fish, 92, 'bubble'), [0.74, 0.33, 0.75, 0.3]),
  yellow: swimmer(creature('fish', aquariumArt.yellow_fish, 80, 'bubble'), [0.4, 0.44, 0.5, 0.42]),
  turtle: swimmer(creature('turtle', things.turtle, 104, 'bubble'), [0.24, 0.6, 0.28, 0.58]),
  seahorse: swimmer(creature('seahorse', things.seahorse, 84, 'bubble'), [0.8, 0.56, 0.8, 0.58]),
};

function sprinkle(turn: Turn, finger: Point): void {
  turn.sound('sprinkle');
  const id = hungriest(turn, finger);
  if (!id) return;
  turn.walk(id, offset(finger, 0, 30), { ms: DART_MS });
  feed(turn, `flakes-${id}`, id, { from: finger, gait: 'drift', ms: DART_MS });
  turn.after(2 * DART_MS, `${id} swims`, (later) => swim(later, id));
}

const flakes = Object.keys(SWIMMERS).map((id): [string, Thing] => [
  `flakes-${id}`,
  { ...food('yummy', aquariumArt.flakes, 44), home: [0, 0, 0, 0], hidden: true },
]);

const WEED: Kind = {
  ...fixture('seaweed', aquariumArt.weed, 56, 'swish'),
  idle: 'sway',
  reaction: 'wiggle',
  layer: 'back',
};

export const scene: Scene = {
  places: {
    tank: {
      colour: colours.sky,
      sheets: (stage) => [
        band(stage, 70, colours.water, { height: 5, length: 90 }),
        band(stage, stage.height * 0.48, colours.deepWater, { height: 16 }),
        band(stage, stage.height * 0.8, colours.wood, { height: 10, phase: 0.5 }),
        band(stage, stage.height * 0.83, colours.sand, { height: 8 }),
      ],
      floors: (stage) => [stage.area(0, 0.88, 1, 0.96)],
    },
  },
  things: {
    ...SWIMMERS,
    ...Object.fromEntries(flakes),
    octopus: {
      ...creature('octopus', things.octopus, 92, 'boing'),
      is: ['moves'],
      home: [0.17, 0.88, 0.24, 0.86],
    },
    crab: {
      ...creature('crab', things.crab, 72, 'click'),
      is: ['moves'],
      home: [0.85, 0.9, 0.76, 0.88],
    },
    clam: {
      ...fixture('clam', aquariumArt.clam_shut, 96, 'sparkle'),
      home: [0.52, 0.87, 0.5, 0.85],
      poses: { open: { art: aquariumArt.clam_open, word: 'pearl' } },
      touched: (turn, id) => {
        poseFor(turn, id, 'open', CLAM_OPEN_MS);
        turn.burst(turn.pointOf(id), BUBBLES);
      },
    },
    'weed-0': { ...WEED, home: [0.36, 0.75, 0.07, 0.74] },
    'weed-1': { ...WEED, home: [0.9, 0.74, 0.93, 0.74] },
  },
  ground: { word: 'water', touched: sprinkle },
  opened: (turn) =>
    Object.keys(SWIMMERS).forEach((id) =>
      turn.after(600 + turn.chance() * 1800, `${id} swims`, (later) => swim(later, id)),
    ),
  forgets: true,
};
