import { dinosaursArt } from '@/assets/art/dinosaurs';
import { colours } from '@/constants/theme';
import { things } from '@/toykit/pieces/things';
import { band, oval } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { creature, fixture, snack } from '@/toykit/world/kinds';
import type { Position } from '@/toykit/world/setting';
import type { Scene, Thing, Turn } from '@/toykit/world/Turn';
import { scatters } from '@/toykit/world/verbs';
import { offset } from '@/utils/geometry';

const NEST: Position = [0.82, 0.88, 0.42, 0.85];

const horizon = (stage: Stage): number => stage.height * stage.pick(0.38, 0.46);

function stomp(turn: Turn, id: string): void {
  turn.sound('stomp');
  turn.burst(offset(turn.pointOf(id), 0, 50), { colour: colours.wood, size: 12 });
  turn.react('palm');
}

function giant(name: 'dinosaur' | 't_rex' | 'triceratops' | 'stegosaurus', home: Position): Thing {
  const art = name === 'dinosaur' ? things.dinosaur : dinosaursArt[name];
  const kind = creature(name, art, 128, name === 't_rex' ? 'dino_roar' : 'dino_rumble');
  return { ...kind, home, gait: 'leap', reaction: 'nod', landed: stomp };
}

/** Three touches hatch the egg. The empty nest calls the baby home, into a new one. */
function crack(turn: Turn, egg: string): void {
  const { pose } = turn.item(egg);
  const from = turn.pointOf(egg);
  if (pose === 'empty') {
    if (turn.item('hatchling').held) return;
    return turn.after(turn.sendTo('hatchling', from, { gait: 'leap' }), 'hatchling', (later) => {
      later.reset(egg);
      later.reset('hatchling');
    });
  }
  turn.burst(from, { size: 9 });
  if (pose !== 'cracked') return turn.change(egg, { pose: pose ? 'cracked' : 'chipped' });
  turn.change(egg, { pose: 'empty' });
  turn.putDown('hatchling', offset(from, -80, 0), { from, gait: 'leap' });
  turn.sound('dino_squeak', 'hello');
}

export const scene: Scene = {
  places: {
    valley: {
      colour: colours.sky,
      sheets: (stage) => [
        band(stage, horizon(stage) - 52, colours.grass, { height: 18, length: 300 }),
        band(stage, horizon(stage), colours.mint, { height: 6, phase: 0.3 }),
        oval(stage.at(0.6, 0.9), stage.width * 0.9, stage.height * 0.26, colours.sand),
      ],
      floors: (stage) => [stage.area(0, stage.pick(0.48, 0.62), 1, 0.96)],
    },
  },
  things: {
    dinosaur: giant('dinosaur', [0.76, 0.48, 0.42, 0.54]),
    t_rex: giant('t_rex', [0.23, 0.56, 0.85, 0.6]),
    triceratops: giant('triceratops', [0.72, 0.69, 0.16, 0.78]),
    stegosaurus: giant('stegosaurus', [0.23, 0.8, 0.68, 0.83]),
    hatchling: {
      ...creature('baby', dinosaursArt.hatchling, 66, 'dino_squeak'),
      layer: 'front',
      home: NEST,
      hidden: true,
    },
    egg: {
      ...fixture('egg', dinosaursArt.egg_0, 88, 'crack'),
      home: NEST,
      reaction: 'wiggle',
      poses: {
        chipped: { art: dinosaursArt.egg_1 },
        cracked: { art: dinosaursArt.egg_2 },
        empty: { art: dinosaursArt.nest, word: 'nest', sound: 'swish' },
      },
      touched: crack,
    },
    leaf: {
      ...snack('leaf', 58),
      home: (stage) => ({ x: stage.pick(136, 176), y: horizon(stage) + 6 }),
    },
    palm: {
      ...fixture('palm', dinosaursArt.palm, 110, 'swish'),
      layer: 'back',
      reaction: 'wiggle',
      home: (stage) => ({ x: stage.pick(62, 92), y: horizon(stage) - 66 }),
    },
    volcano: {
      ...fixture('volcano', things.volcano, 140, 'tumble'),
      layer: 'back',
      home: (stage) => ({ x: stage.width - stage.pick(84, 250), y: horizon(stage) - 70 }),
      touched: scatters({ art: things.cloud, size: 34, count: 3, spread: 100 }),
    },
  },
};
