import { familyHomeArt as art } from '@/assets/art/family_home';
import { colours } from '@/constants/theme';
import { things } from '@/toykit/pieces/things';
import type { Stage } from '@/toykit/stage/stage';
import { animal, fixture, person, snack } from '@/toykit/world/kinds';
import { seat } from '@/toykit/world/seating';
import type { Thing, Turn } from '@/toykit/world/Turn';
import { scatters, toggle } from '@/toykit/world/verbs';
import { offset, type Point } from '@/utils/geometry';

import { inRoom } from './house';

const IN_THE_FRIDGE = ['milk', 'cheese', 'strawberry', 'cake'] as const;
const FOAM = { art: things.bubble, size: 26, spread: 90, count: 7 };

const bed = inRoom('bedroom', 0.36, 146, 0.2, 66);
const lamp = inRoom('bedroom', 0.83, 184, 0.48, 96);
const bath = inRoom('bathroom', 0.5, 124, 0.66, 42);
const table = inRoom('kitchen', 0.7, 92, 0.78, 36);
const fridge = inRoom('kitchen', 0.22, 166, 0.12, 72);
const beside =
  (thing: (stage: Stage) => Point, x: number, y: number) =>
  (stage: Stage): Point =>
    offset(thing(stage), x, y);

/** Each time the fridge opens, the next snack hops onto the table. */
function openFridge(turn: Turn, id: string): void {
  const next = IN_THE_FRIDGE.find((food) => !turn.isShown(food));
  if (!toggle(turn, id, 'open') || !next) return;
  seat(turn, next, 'table');
  turn.change(next, { trip: { gait: 'leap', ms: 500, from: turn.pointOf(id) } });
}

function flickLamp(turn: Turn, id: string): void {
  if (toggle(turn, id, 'off') && turn.guestsOf('bed').length > 0) turn.say('lamp', 'good_night');
}

function splash(turn: Turn): void {
  const bathing = turn.guestsOf('bath').length > 0;
  turn.burst(offset(turn.pointOf('bath'), 0, -30), bathing ? FOAM : { colour: colours.deepWater });
}

const snacks = IN_THE_FRIDGE.map((food): [string, Thing] => [
  food,
  { ...snack(food, 40), home: fridge, hidden: true },
]);

/** A tap takes a person round the seats, in this order. */
export const INDOORS: Record<string, Thing> = {
  mum: { ...person('mum'), home: inRoom('kitchen', 0.2, 48, 0.42, 50) },
  dad: { ...person('dad'), home: inRoom('bedroom', 0.68, 50, 0.8, 50) },
  grandma: { ...person('grandma'), home: { holder: 'sofa', slot: 0 } },
  grandpa: { ...person('grandpa'), home: { holder: 'chair', slot: 0 } },
  child: { ...person('child'), home: inRoom('bathroom', 0.3, 40, 0.16, 40) },
  baby: { ...person('baby'), home: inRoom('lounge', 0.74, 34, 0.62, 32) },
  cat: { ...animal('cat', 56), home: inRoom('lounge', 0.24, 32, 0.09, 30) },
  apple: { ...snack('apple', 38), home: beside(table, 34, -34) },
  ...Object.fromEntries(snacks),
  bath: {
    ...fixture('bath', art.tub, 136, 'splash'),
    home: bath,
    slots: [{ takes: 'sits', at: [-0.1, -0.33], shown: 'behind', sound: 'splash', word: 'foam' }],
    touched: splash,
    welcomed: splash,
  },
  bed: {
    ...fixture('bed', art.bed, 118, 'boing'),
    home: bed,
    slots: [{ takes: 'sits', at: [0, -0.07], pose: 'asleep', sound: 'swish', word: 'good_night' }],
  },
  chair: {
    ...fixture('chair', art.chair, 56),
    home: beside(table, 0, -26),
    slots: [{ takes: 'sits', at: [0, -0.5] }],
  },
  sofa: {
    ...fixture('sofa', things.sofa, 120, 'boing'),
    home: inRoom('lounge', 0.36, 136, 0.36, 62),
    slots: [{ takes: 'sits', at: [0.16, -0.1], sound: 'boing' }],
  },
  quilt: { ...fixture('blanket', art.quilt, 118, 'swish'), home: beside(bed, 0, 30) },
  table: {
    ...fixture('table', art.table, 100),
    home: table,
    slots: [{ takes: 'food', at: [-0.36, -0.34] }],
  },
  fridge: {
    ...fixture('fridge', things.fridge, 112, 'door'),
    home: fridge,
    poses: { open: { art: art.fridge_open } },
    touched: openFridge,
  },
  tap: {
    ...fixture('tap', art.tap, 58, 'running_water'),
    layer: 'back',
    home: beside(bath, 46, -54),
    touched: splash,
  },
  lamp: { ...fixture('lamp', things.lamp, 58, 'click'), home: lamp, touched: flickLamp },
  drawers: { ...fixture('drawers', art.stand, 50), layer: 'back', home: beside(lamp, 0, 46) },
  window: {
    ...fixture('window', things.window, 52, 'bird'),
    layer: 'far',
    home: inRoom('bedroom', 0.36, 226, 0.66, 142),
  },
  mirror: {
    ...fixture('mirror', art.mirror, 48, 'sparkle'),
    layer: 'far',
    home: inRoom('bathroom', 0.17, 220, 0.3, 130),
    touched: scatters({ art: things.star, size: 16 }),
  },
  shelf: {
    ...fixture('shelf', art.shelf, 74),
    layer: 'far',
    home: inRoom('kitchen', 0.72, 222, 0.46, 142),
  },
  picture: {
    ...fixture('picture', art.picture, 60),
    layer: 'far',
    home: inRoom('lounge', 0.3, 222, 0.58, 140),
  },
  'door-garden': {
    ...fixture('door', things.door, 96, 'door'),
    layer: 'back',
    home: inRoom('lounge', 0.8, 170, 0.86, 86),
    leadsTo: 'garden',
  },
};
