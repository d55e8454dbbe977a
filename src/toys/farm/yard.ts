import { farmArt } from '@/assets/art/farm';
import { colours } from '@/constants/theme';
import { things } from '@/toykit/pieces/things';
import { band, oval } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { animal, CLOUD, fixture, SUN } from '@/toykit/world/kinds';
import type { Place, Position } from '@/toykit/world/setting';
import { pointAt } from '@/toykit/world/Survey';
import type { Thing, Turn } from '@/toykit/world/Turn';
import { scatters, stroll } from '@/toykit/world/verbs';
import { offset, type Point } from '@/utils/geometry';

const BROOD = [0, 1, 2];
const HATCHES_AFTER_MS = 6000;
const POND: Position = [0.74, 0.915, 0.85, 0.89];

const horizon = (stage: Stage): number => stage.height * stage.pick(0.38, 0.46);
const onHorizon =
  (across: number, wideAcross: number, up: number) =>
  (stage: Stage): Point => ({
    x: stage.width * stage.pick(across, wideAcross),
    y: horizon(stage) - up,
  });

export const yard: Place = {
  colour: colours.sky,
  sheets: (stage) => [
    band(stage, horizon(stage) - 72, colours.mint, { height: 10, phase: 0.4 }),
    band(stage, horizon(stage), colours.grass, { height: 7 }),
    oval(pointAt(POND, stage), 170, 66, colours.water),
  ],
  floors: (stage) => [stage.area(0, stage.pick(0.5, 0.6), 1, 0.96)],
};

function hatch(turn: Turn, index: number): void {
  const [egg, chick] = [`egg-${index}`, `chick-${index}`];
  if (!turn.isShown(egg) || turn.item(egg).held) return;
  const from = turn.pointOf(egg);
  turn.change(egg, { hidden: true });
  turn.putDown(chick, from, { from, place: turn.placeOf(egg) });
  turn.react(chick);
  if (turn.placeOf(chick) !== turn.world.place) return;
  turn.burst(from, { size: 10 });
  turn.sound('chick', 'chick');
}

/** She lays until there are three young, and then they come when she clucks. */
function lay(turn: Turn, hen: string): void {
  stroll(turn, hen);
  const [from, place] = [turn.pointOf(hen), turn.placeOf(hen)];
  const index = BROOD.find((one) => !turn.isShown(`egg-${one}`) && !turn.isShown(`chick-${one}`));
  if (index === undefined) {
    const chicks = turn.here().filter((id) => id.startsWith('chick') && !turn.item(id).held);
    return chicks.forEach((chick) => turn.walk(chick, offset(from, 0, 50)));
  }
  turn.walk(`egg-${index}`, offset(from, 0, 50), { from, place });
  turn.sound('plop');
  turn.after(HATCHES_AFTER_MS, `hatch ${index}`, (later) => hatch(later, index));
}

const young = BROOD.flatMap((index): [string, Thing][] => [
  [
    `egg-${index}`,
    {
      ...fixture('egg', things.egg, 40, 'crack'),
      is: ['moves'],
      layer: 'front',
      home: POND,
      hidden: true,
      tapped: (turn) => hatch(turn, index),
    },
  ],
  [`chick-${index}`, { ...animal('chick', 50), layer: 'front', home: POND, hidden: true }],
]);

export const IN_THE_YARD: Record<string, Thing> = {
  horse: { ...animal('horse', 116), home: [0.2, 0.5, 0.4, 0.62] },
  cow: { ...animal('cow', 118), home: [0.77, 0.53, 0.12, 0.64] },
  sheep: { ...animal('sheep', 90), home: [0.42, 0.655, 0.63, 0.64] },
  pig: { ...animal('pig', 90), home: [0.8, 0.71, 0.26, 0.85] },
  dog: { ...animal('dog', 80), home: [0.14, 0.77, 0.88, 0.66] },
  hen: { ...animal('hen', 76), home: [0.37, 0.86, 0.52, 0.86], tapped: lay },
  duck: { ...animal('duck', 70), home: { holder: 'pond', slot: 0 } },
  ...Object.fromEntries(young),
  tractor: {
    ...fixture('tractor', things.tractor, 104, 'engine'),
    is: ['moves'],
    gait: 'drift',
    home: (stage) => ({ x: stage.width - 56, y: horizon(stage) - 16 }),
    range: (stage) => {
      const x = stage.pick(210, stage.width * 0.18 + 130);
      return { x, y: horizon(stage) - 16, width: stage.width - 56 - x, height: 0 };
    },
    slots: [{ takes: 'sits', upTo: 90, size: 58, at: [-0.24, -0.26], sound: 'horn' }],
  },
  pond: {
    word: 'water',
    sound: 'splash',
    size: 160,
    height: 60,
    layer: 'back',
    home: POND,
    slots: [{ takes: 'sits', upTo: 90, at: [0.22, -0.16], sound: 'splash' }],
    touched: scatters({ art: things.water, size: 18 }),
  },
  'door-barn': {
    ...fixture('barn', farmArt.barn, 156, 'door'),
    layer: 'back',
    home: onHorizon(0.23, 0.18, 62),
    leadsTo: 'barn',
  },
  fence: {
    ...fixture('fence', farmArt.fence, 124),
    layer: 'far',
    home: onHorizon(0.64, 0.42, 74),
  },
  cloud: { ...CLOUD, size: 68, home: [0.52, 0.175, 0.6, 0.22] },
  sun: { ...SUN, size: 74, home: [0.87, 0.19, 0.8, 0.18] },
};
