import { familyArt } from '@/assets/art/family';
import type { SoundName } from '@/assets/sounds';
import type { Art } from '@/components/common/Picture';
import type { ToyWord } from '@/i18n/playWords';
import { things } from '@/toykit/pieces/things';

import type { Kind } from './setting';
import type { Thing } from './Turn';

type Pictured = ToyWord & keyof typeof things;

/** Something that stays where it is, and answers with its name. */
export function fixture(word: ToyWord, art: Art, size: number, sound: SoundName = 'knock'): Kind {
  return { word, art, size, sound, reaction: 'squash' };
}

/** An animal or a person: it is carried, fed and seated. */
export function creature(word: ToyWord, art: Art, size: number, sound: SoundName): Kind {
  return { word, art, size, sound, is: ['moves', 'eats', 'sits'], idle: 'breathe', gait: 'walk' };
}

export function animal(name: Pictured & SoundName, size: number): Kind {
  return creature(name, things[name], size, name);
}

const PEOPLE = { mum: 92, dad: 94, grandma: 88, grandpa: 90, child: 72, baby: 60 };

export function person(name: keyof typeof PEOPLE, scale = 1): Kind {
  const art = name === 'child' ? familyArt.child : things[name];
  const sound = PEOPLE[name] < 80 ? 'giggle' : 'pick';
  const asleep = { art: familyArt[`${name}_asleep`], sound: 'snore' } as const;
  return {
    ...creature(name, art, PEOPLE[name] * scale, sound),
    upright: true,
    gait: 'leap',
    poses: { asleep },
  };
}

/** Food is drawn in front, since it is small enough to be lost behind anything else. */
export function food(word: ToyWord, art: Art, size = 48): Kind {
  return { word, art, size, sound: 'pick', is: ['moves', 'food'], layer: 'front' };
}

export function snack(name: Pictured, size?: number): Kind {
  return food(name, things[name], size);
}

export const SUN: Kind = {
  ...fixture('sun', things.sun, 80, 'sparkle'),
  reaction: 'spin',
  layer: 'sky',
};
export const CLOUD: Kind = {
  ...fixture('cloud', things.cloud, 80, 'sprinkle'),
  idle: 'drift',
  layer: 'sky',
};
export const FLOWER: Kind = {
  ...fixture('flower', things.flower, 48, 'sparkle'),
  reaction: 'wiggle',
};

/** Things that start in a place other than the first. */
export function inPlace(place: string, contents: Record<string, Thing>): Record<string, Thing> {
  return Object.fromEntries(
    Object.entries(contents).map(([id, thing]) => [id, { ...thing, place }]),
  );
}
