import type { ReactElement } from 'react';
import { View } from 'react-native';

import { rocketArt } from '@/assets/art/rocket';
import { colours } from '@/constants/theme';
import { Figure } from '@/toykit/pieces/Figure';
import { things } from '@/toykit/pieces/things';
import { band, card, flat, oval, type Sheet } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { animal, CLOUD, creature, fixture, inPlace, SUN } from '@/toykit/world/kinds';
import type { Kind, Place, Position, Slot } from '@/toykit/world/setting';
import type { Scene, Thing } from '@/toykit/world/Turn';
import type { Item } from '@/toykit/world/world';
import { offset, rectAround, type Point } from '@/utils/geometry';

import { arrive, dropRocket, flyTo, meet, overPad, tapCrew, tapRocket } from './voyage';

const byPad =
  (across: number, wideAcross: number, down: number) =>
  (stage: Stage): Point =>
    offset(overPad(stage), stage.pick(across, wideAcross), down);

function stars(stage: Stage): Sheet[] {
  return Array.from({ length: 48 }, (_, star) => {
    const [at, size] = [stage.at((star * 0.755) % 1, (star * 0.57) % 1), 3 + (star % 3)];
    return flat(card(rectAround(at, size), colours.sand, 2));
  });
}

function ground(colour: string, hills: string, field: string): Place {
  return {
    colour,
    sheets: (stage) => [
      ...(colour === colours.night ? stars(stage) : []),
      band(stage, overPad(stage).y + 16, hills, { height: 16, phase: 0.3 }),
      band(stage, overPad(stage).y + 62, field, { height: 6 }),
      oval(offset(overPad(stage), 0, 106), 190, 44, '#A3ABA8'),
    ],
    floors: (stage) => [stage.area(0, 0.8, 1, 0.96)],
  };
}

function Flame({ item }: { item: Item }): ReactElement | null {
  if (!item.pose) return null;
  return (
    <View testID="flame" style={{ position: 'absolute', top: '91%' }}>
      <Figure art={rocketArt.flame} size={48} idle="breathe" />
    </View>
  );
}

const porthole = (down: number, size: number): Slot => ({
  takes: 'sits',
  at: [0, down],
  size,
  shown: 'window',
  sound: 'door',
});
const EARTH = fixture('earth', things.earth, 84, 'sparkle');
const MOON = fixture('moon', rocketArt.moon, 84, 'sparkle');
const PLANET: Kind = { ...fixture('planet', things.planet, 96, 'boing'), idle: 'float' };
const STAR: Kind = { ...fixture('star', things.star, 56, 'note_4'), reaction: 'spin' };
const destination = (kind: Kind, home: Position): Thing => ({
  ...kind,
  size: 120,
  home,
  touched: (turn, id) => flyTo(turn, turn.pointOf(id)),
});

export const scene: Scene = {
  places: {
    earth: ground(colours.sky, colours.mint, colours.grass),
    space: { colour: colours.night, sheets: stars, floors: () => [] },
    moon: ground(colours.night, '#B9B2B8', '#E6DDC6'),
  },
  opened: (turn) => arrive(turn, turn.world.place),
  ground: { word: 'sky', touched: flyTo },
  things: {
    rocket: {
      ...fixture('rocket', rocketArt.ship, 140, 'click'),
      is: ['moves'],
      home: overPad,
      range: ({ width, height }) => ({ x: 0, y: 0, width, height }),
      slots: [porthole(-0.254, 45), porthole(0.108, 36), porthole(0.4, 28)],
      Over: Flame,
      tapped: tapRocket,
      dropped: dropRocket,
    },
    astronaut: {
      ...creature('astronaut', things.astronaut, 104, 'pick'),
      tapped: tapCrew,
      upright: true,
      home: byPad(-124, -170, 150),
    },
    dog: { ...animal('dog', 76), tapped: tapCrew, home: byPad(10, 170, 160) },
    tower: {
      ...fixture('tower', rocketArt.gantry, 72),
      layer: 'back',
      home: byPad(-112, -112, -10),
    },
    tree: { ...fixture('tree', things.tree, 96, 'bird'), home: byPad(126, 270, 30) },
    sun: { ...SUN, home: [0.2, 0.22, 0.2, 0.3] },
    cloud: { ...CLOUD, home: [0.82, 0.38, 0.72, 0.36] },
    'far-moon': { ...MOON, home: ({ width }) => ({ x: width - 48, y: 48 }) },
    ...inPlace('space', {
      earth: destination(EARTH, [0.2, 0.85, 0.12, 0.8]),
      moon: destination(MOON, [0.8, 0.22, 0.88, 0.26]),
      planet: { ...PLANET, home: [0.18, 0.28, 0.22, 0.34] },
      star: { ...STAR, home: [0.84, 0.8, 0.76, 0.76] },
    }),
    ...inPlace('moon', {
      alien: {
        ...creature('alien', things.alien, 88, 'alien'),
        tapped: tapCrew,
        upright: true,
        home: byPad(124, 280, 150),
        hidden: true,
      },
      feelers: {
        ...fixture('peekaboo', rocketArt.feelers, 60, 'pop'),
        idle: 'sway',
        home: byPad(-124, -230, 34),
        touched: meet,
      },
      crater: {
        ...fixture('crater', rocketArt.crater, 104, 'boing'),
        home: byPad(-124, -230, 72),
        touched: meet,
      },
      house: { ...fixture('house', rocketArt.dome, 96), home: byPad(124, 260, 36), touched: meet },
      'far-earth': { ...EARTH, home: [0.8, 0.22, 0.84, 0.24] },
      'far-star': { ...STAR, home: [0.2, 0.3, 0.24, 0.3] },
    }),
  },
};
