import { townArt } from '@/assets/art/town';
import { things } from '@/toykit/pieces/things';
import type { Stage } from '@/toykit/stage/stage';
import { fixture, FLOWER, person } from '@/toykit/world/kinds';
import type { Kind, Slot } from '@/toykit/world/setting';
import { BROOM } from '@/toykit/world/tidying';
import type { Scene, Thing } from '@/toykit/world/Turn';
import { stroll, toggle } from '@/toykit/world/verbs';
import { offset, type Point, type Rect } from '@/utils/geometry';

import { hail, park, pullUp } from './bus';
import { BUILDING_WIDTH, frontDoor } from './FrontDoor';
import { IN_THE_SHOP, shop } from './shop';
import { lane, levelsOf, street } from './street';

const seatAt = (across: number, down: number, size: number): Slot => ({
  takes: 'sits',
  at: [across, down],
  size,
  shown: 'window',
});

function building(name: 'house' | 'shop' | 'school', plot: number): Thing {
  const home = (stage: Stage): Point => ({
    x: stage.width / 2 + plot * stage.pick(120, 150),
    y: levelsOf(stage).doorstep - 70,
  });
  return { ...fixture(name, townArt[name], BUILDING_WIDTH, 'door'), layer: 'back', home };
}

function livedIn(name: 'house' | 'school', plot: number, resident: 'cat' | 'owl'): Thing {
  return {
    ...building(name, plot),
    Over: frontDoor(things[resident]),
    touched: (turn, id) => {
      if (toggle(turn, id, 'open')) turn.after(900, id, (later) => later.sound(resident));
    },
  };
}

function walker(name: 'mum' | 'child' | 'grandma' | 'grandpa', across: number): Thing {
  const kind = person(name, 0.82);
  const home = (stage: Stage): Point => ({
    x: stage.width * across,
    y: levelsOf(stage).kerb - 10 - kind.size / 2,
  });
  return { ...kind, home, tapped: hail };
}

function vehicle(kind: Kind, range: (stage: Stage) => Rect, along: number, slots: Slot[]): Thing {
  const home = (stage: Stage): Point => offset(range(stage), along * range(stage).width, 0);
  return { ...kind, is: ['moves'], gait: 'drift', range, home, slots };
}

export const scene: Scene = {
  places: { street, shop },
  things: {
    mum: walker('mum', 0.11),
    child: walker('child', 0.28),
    grandma: walker('grandma', 0.62),
    grandpa: walker('grandpa', 0.8),
    dad: { ...person('dad', 0.82), home: { holder: 'bus', slot: 0 }, tapped: hail },
    bus: {
      ...vehicle(
        fixture('bus', townArt.bus, 150, 'horn'),
        lane(0, 150, 42),
        0.5,
        [-0.294, 0.306, 0.006].map((across) => seatAt(across, -0.106, 37)),
      ),
      landed: pullUp,
    },
    car: vehicle(fixture('car', things.car, 96, 'horn'), lane(1, 96, 44), 0.02, [
      seatAt(0.14, -0.08, 24),
    ]),
    fire_engine: vehicle(
      fixture('fire_engine', things.fire_engine, 104, 'siren'),
      lane(2, 104, 48),
      0.98,
      [seatAt(-0.26, 0.01, 23)],
    ),
    bicycle: {
      ...fixture('bicycle', things.bicycle, 76, 'bike_bell'),
      is: ['moves'],
      gait: 'drift',
      home: (stage) => ({
        x: stage.width * stage.pick(0.2, 0.42),
        y: stage.pick(levelsOf(stage).verge + 46, levelsOf(stage).kerb - 46),
      }),
      slots: [{ takes: 'sits', at: [0.12, -0.26], size: 60, shown: 'behind', sound: 'bike_bell' }],
      tapped: (turn, id) => stroll(turn, id, 120),
    },
    house: livedIn('house', -1, 'cat'),
    'door-shop': { ...building('shop', 0), leadsTo: 'shop' },
    school: livedIn('school', 1, 'owl'),
    stop: {
      ...fixture('bus_stop', townArt.stop, 34, 'ding'),
      home: (stage) => ({ x: stage.width - 20, y: levelsOf(stage).kerb - 50 }),
      touched: (turn) => turn.walk('bus', turn.pointOf('stop')),
    },
    flower: {
      ...FLOWER,
      home: (stage) => ({
        x: stage.pick(stage.width - 44, 60),
        y: stage.pick(levelsOf(stage).verge + 36, levelsOf(stage).doorstep - 30),
      }),
    },
    ...IN_THE_SHOP,
    'tidy-up': BROOM,
  },
  opened: park,
};
