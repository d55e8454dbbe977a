import { sounds, type SoundName } from '@/assets/sounds';
import type { Thing } from '@/toykit/pieces/things';

import type { Act } from './acts';

export type Scene = 'meadow' | 'sea' | 'shore' | 'sky' | 'night' | 'road' | 'table' | 'room';

/** Where a picture stands, what it does when it comes alive, and what flies about it. */
export interface Role {
  scene: Scene;
  act: Act;
  sound: SoundName;
  confetti?: Thing;
}

type Troupe = readonly [Scene, Act, SoundName, words: string, confetti?: Thing];

const TROUPES: readonly Troupe[] = [
  [
    'meadow',
    'hop',
    'boing',
    'cat dog pig hen rooster chick duck cow sheep horse goat frog',
    'flower',
  ],
  ['meadow', 'hop', 'boing', 'bear monkey lion zebra rabbit mouse fox wolf panda ant', 'leaf'],
  ['meadow', 'hop', 'stomp', 'elephant hippo giraffe', 'leaf'],
  ['meadow', 'roam', 'swish', 'snail turtle', 'leaf'],
  ['meadow', 'dance', 'sparkle', 'flower sunflower', 'butterfly'],
  ['meadow', 'dance', 'bird', 'tree nest', 'leaf'],
  ['meadow', 'dance', 'spray', 'umbrella', 'water'],
  ['meadow', 'bounce', 'boing', 'ball'],
  ['meadow', 'rumble', 'dino_rumble', 'volcano', 'fire'],
  ['meadow', 'rumble', 'knock', 'house', 'heart'],
  ['sea', 'roam', 'bubble', 'fish whale octopus crab', 'bubble'],
  ['shore', 'sail', 'splash', 'boat', 'fish'],
  ['sky', 'roam', 'buzz', 'bee', 'flower'],
  ['sky', 'roam', 'sparkle', 'butterfly', 'flower'],
  ['sky', 'shine', 'sparkle', 'sun rainbow'],
  ['sky', 'shine', 'spray', 'cloud', 'water'],
  ['sky', 'soar', 'engine', 'plane', 'cloud'],
  ['sky', 'launch', 'swish', 'balloon'],
  ['night', 'shine', 'sparkle', 'moon star'],
  ['night', 'rumble', 'sizzle', 'fire'],
  ['night', 'launch', 'launch', 'rocket'],
  ['night', 'dance', 'giggle', 'snowman', 'snow'],
  ['road', 'drive', 'horn', 'bus car'],
  ['meadow', 'drive', 'horn', 'train', 'cloud'],
  ['road', 'drive', 'bike_bell', 'bicycle'],
  ['table', 'dance', 'munch', 'apple banana grapes peach strawberry tomato watermelon', 'heart'],
  ['table', 'dance', 'munch', 'bread cake jam rice rice_ball', 'heart'],
  ['table', 'dance', 'slurp', 'milk juice cup ice_cream', 'heart'],
  ['table', 'dance', 'stir', 'bowl spoon'],
  ['table', 'rumble', 'crack', 'egg'],
  ['table', 'shine', 'sparkle', 'candle'],
  ['table', 'bounce', 'tumble', 'dice'],
  ['room', 'dance', 'giggle', 'mum dad baby grandma grandpa doll mouth nose hand', 'heart'],
  ['room', 'dance', 'boing', 'bag hat glove sofa rocking_horse window'],
  ['room', 'hop', 'stomp', 'shoe sock'],
  ['room', 'hop', 'alien', 'robot'],
  ['room', 'rumble', 'snore', 'bed', 'moon'],
  ['room', 'rumble', 'drum', 'drum'],
  ['room', 'rumble', 'brush', 'toothbrush', 'bubble'],
  ['room', 'shine', 'click', 'lamp'],
  ['room', 'shine', 'paper', 'book'],
];

export function roleOf(word: string): Role {
  const troupe = TROUPES.find(([, , , words]) => words.split(' ').includes(word));
  if (!troupe) throw new Error(`${word} has no role in the word theatre.`);
  const [scene, act, sound, , confetti] = troupe;
  // An animal has a call of its own.
  return { scene, act, confetti, sound: word in sounds ? (word as SoundName) : sound };
}
