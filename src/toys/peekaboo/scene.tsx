import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { shellArt } from '@/assets/art/shell';
import { colours } from '@/constants/theme';
import { Figure } from '@/toykit/pieces/Figure';
import { things } from '@/toykit/pieces/things';
import { cellIn } from '@/toykit/stage/grid';
import { band, card } from '@/toykit/stage/sheets';
import { TOP_BAR, type Stage } from '@/toykit/stage/stage';
import { fixture } from '@/toykit/world/kinds';
import type { Scene, Thing, Turn } from '@/toykit/world/Turn';
import type { Item } from '@/toykit/world/world';
import { rectAround, type Point } from '@/utils/geometry';

const NOOKS = [
  { word: 'house', paper: 'card_yellow', first: 'cat' },
  { word: 'tree', paper: 'card_pink', first: 'dog' },
  { word: 'box', paper: 'card_water', first: 'cow' },
  { word: 'flower', paper: 'card_white', first: 'pig' },
  { word: 'cloud', paper: 'card_purple', first: 'duck' },
  { word: 'door', paper: 'card_mint', first: 'sheep' },
] as const;
const FLAP = 156;
const OPEN_MS = 6000;
const HIDES_AFTER_MS = 500;
const ROLLING = {
  alignItems: 'center',
  transformOrigin: 'top',
  transitionProperty: 'transform',
  transitionDuration: 260,
} as const;

function nookAt({ width, height, pick }: Stage, nook: number): Point {
  const wall = rectAround(
    { x: width / 2, y: height / 2 + 28 },
    pick(348, 620),
    height - TOP_BAR - 28,
  );
  return cellIn(wall, nook, NOOKS.length, pick(2, 3));
}

const hiderIn = (turn: Turn, holder: string): string =>
  NOOKS.find(({ first }) => turn.seatOf(first)?.holder === holder)?.first ?? 'cat';

function shut(turn: Turn, flap: string): void {
  turn.change(flap, { pose: undefined });
  turn.change(hiderIn(turn, flap), { hidden: true });
}

/** Behind a flap that was left to fall shut, the animal changes places with another. */
function fallShut(turn: Turn, flap: string): void {
  if (!turn.item(flap).pose) return;
  shut(turn, flap);
  const holder = `flap-${Math.floor(turn.chance() * NOOKS.length)}`;
  const [one, other] = [hiderIn(turn, flap), hiderIn(turn, holder)];
  if (one === other || turn.isShown(other)) return;
  turn.change(other, { at: turn.seatOf(one) });
  turn.change(one, { at: { holder, slot: 0 } });
  turn.react(holder);
  turn.sound('giggle');
}

function touched(turn: Turn, flap: string): void {
  if (turn.item(flap).pose) return shut(turn, flap);
  const hider = hiderIn(turn, flap);
  const { sound = 'boing', word } = turn.thing(hider);
  turn.change(flap, { pose: 'open' });
  turn.change(hider, { hidden: false });
  turn.after(1600, 'greeting', (later) => later.isShown(hider) && later.sound(sound, word));
  turn.after(OPEN_MS, flap, (later) => fallShut(later, flap));
}

/** Touched, an animal calls and hides again, so shutting a flap takes no aim. */
function hide(turn: Turn, hider: string): void {
  const flap = turn.seatOf(hider)?.holder ?? '';
  turn.after(HIDES_AFTER_MS, flap, (later) => shut(later, flap));
}

const flapsAndAnimals = NOOKS.flatMap(({ word, paper, first }, nook): [string, Thing][] => {
  const home = (stage: Stage): Point => nookAt(stage, nook);
  const Over = ({ item }: { item: Item }): ReactElement => (
    <Animated.View style={{ ...ROLLING, transform: [{ scaleY: item.pose ? 0.16 : 1 }] }}>
      <Figure art={shellArt[paper]} size={FLAP}>
        <Figure art={things[word]} size={108} />
      </Figure>
    </Animated.View>
  );
  const flap = { word: 'peekaboo', sound: 'swish', size: FLAP, reaction: 'squash' } as const;
  const [holder, slots] = [`flap-${nook}`, [{ takes: 'sits', at: [0, 0.08] }] as const];
  return [
    [holder, { ...flap, poses: { open: { word } }, home, slots, touched, Over }],
    [
      first,
      {
        ...fixture(first, things[first], 108, first),
        is: ['sits'],
        home: { holder, slot: 0 },
        hidden: true,
        touched: hide,
      },
    ],
  ];
});

export const scene: Scene = {
  forgets: true,
  places: {
    wall: {
      colour: colours.sky,
      floors: () => [],
      sheets: (stage) => [
        band(stage, stage.height * 0.36, colours.mint, { height: 18, phase: 0.3 }),
        band(stage, stage.height * 0.68, colours.grass, { height: 12 }),
        ...NOOKS.map((_, at) => card(rectAround(nookAt(stage, at), FLAP + 4), colours.paper, 28)),
      ],
    },
  },
  things: Object.fromEntries(flapsAndAnimals),
};
