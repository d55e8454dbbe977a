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
    'cat dog pig hen rooster chick duck cow sheep horse goat frog bird',
    'flower',
  ],
  [
    'meadow',
    'hop',
    'boing',
    'bear monkey lion zebra rabbit mouse fox wolf panda ant koala tiger ostrich donkey hedgehog',
    'leaf',
  ],
  ['meadow', 'hop', 'stomp', 'elephant hippo giraffe', 'leaf'],
  ['meadow', 'roam', 'swish', 'snail turtle caterpillar spider crocodile', 'leaf'],
  ['meadow', 'dance', 'sparkle', 'flower sunflower', 'butterfly'],
  ['meadow', 'dance', 'bird', 'tree nest leaf mushroom', 'leaf'],
  ['meadow', 'dance', 'spray', 'umbrella', 'water'],
  ['meadow', 'bounce', 'boing', 'ball'],
  ['meadow', 'rumble', 'dino_rumble', 'volcano', 'fire'],
  ['meadow', 'rumble', 'knock', 'house door', 'heart'],
  ['meadow', 'rumble', 'dino_rumble', 'mountain', 'cloud'],
  ['meadow', 'hop', 'dino_roar', 'dinosaur', 'leaf'],
  ['meadow', 'bounce', 'tumble', 'log', 'leaf'],
  ['meadow', 'dance', 'munch', 'bone pumpkin'],
  ['sea', 'roam', 'bubble', 'fish whale octopus crab shark dolphin seal', 'bubble'],
  ['sea', 'dance', 'bubble', 'shell', 'bubble'],
  ['shore', 'shine', 'splash', 'island', 'fish'],
  ['shore', 'sail', 'splash', 'boat', 'fish'],
  ['sky', 'roam', 'buzz', 'bee fly', 'flower'],
  ['sky', 'roam', 'sparkle', 'butterfly', 'flower'],
  ['sky', 'shine', 'sparkle', 'sun rainbow'],
  ['sky', 'shine', 'spray', 'cloud rain', 'water'],
  ['sky', 'soar', 'engine', 'plane', 'cloud'],
  ['sky', 'launch', 'swish', 'balloon'],
  ['night', 'shine', 'sparkle', 'moon star earth'],
  ['night', 'rumble', 'sizzle', 'fire'],
  ['night', 'hop', 'owl', 'owl'],
  ['night', 'roam', 'alien', 'ufo'],
  ['night', 'shine', 'sparkle', 'snow', 'snow'],
  ['night', 'launch', 'launch', 'rocket'],
  ['night', 'dance', 'giggle', 'snowman', 'snow'],
  ['road', 'drive', 'horn', 'bus car taxi truck'],
  ['meadow', 'drive', 'horn', 'train', 'cloud'],
  ['road', 'drive', 'bike_bell', 'bicycle stroller'],
  [
    'table',
    'dance',
    'munch',
    'apple banana grapes peach strawberry tomato watermelon kiwi pineapple cucumber',
    'heart',
  ],
  ['table', 'dance', 'munch', 'bread cake jam rice rice_ball cheese pizza chocolate', 'heart'],
  ['table', 'dance', 'slurp', 'milk juice cup ice_cream', 'heart'],
  ['table', 'dance', 'stir', 'bowl spoon'],
  ['table', 'rumble', 'sizzle', 'pan'],
  ['table', 'rumble', 'crack', 'egg'],
  ['table', 'shine', 'sparkle', 'candle'],
  ['table', 'bounce', 'tumble', 'dice'],
  [
    'room',
    'dance',
    'giggle',
    'mum dad baby grandma grandpa doll mouth nose hand finger eye queen heart',
    'heart',
  ],
  ['room', 'dance', 'boing', 'bag hat glove sofa rocking_horse window chair skirt box fridge'],
  ['room', 'hop', 'stomp', 'shoe sock foot'],
  ['room', 'hop', 'alien', 'robot'],
  ['room', 'rumble', 'snore', 'bed', 'moon'],
  ['room', 'rumble', 'drum', 'drum'],
  ['room', 'rumble', 'brush', 'toothbrush tooth', 'bubble'],
  ['room', 'dance', 'brush', 'brush'],
  ['room', 'dance', 'ding', 'bell key'],
  ['room', 'dance', 'sparkle', 'xylophone harmonica'],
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
