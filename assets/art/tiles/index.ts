// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type TilesArtName =
  | 'aquarium'
  | 'bedtime'
  | 'bubbles'
  | 'crayons'
  | 'dinosaurs'
  | 'family_home'
  | 'farm'
  | 'fossil_dig'
  | 'frog_balance'
  | 'hungry_guests'
  | 'letter_sounds'
  | 'mixing_bowl'
  | 'music'
  | 'peekaboo'
  | 'recipes'
  | 'rocket'
  | 'safari'
  | 'shapes'
  | 'town'
  | 'words'
export const tilesArt: Record<TilesArtName, Art> = {
  aquarium: { source: require('./aquarium.webp'), width: 120, height: 120 },
  bedtime: { source: require('./bedtime.webp'), width: 120, height: 120 },
  bubbles: { source: require('./bubbles.webp'), width: 120, height: 120 },
  crayons: { source: require('./crayons.webp'), width: 120, height: 120 },
  dinosaurs: { source: require('./dinosaurs.webp'), width: 120, height: 120 },
  family_home: { source: require('./family_home.webp'), width: 120, height: 120 },
  farm: { source: require('./farm.webp'), width: 120, height: 120 },
  fossil_dig: { source: require('./fossil_dig.webp'), width: 120, height: 120 },
  frog_balance: { source: require('./frog_balance.webp'), width: 120, height: 120 },
  hungry_guests: { source: require('./hungry_guests.webp'), width: 120, height: 120 },
  letter_sounds: { source: require('./letter_sounds.webp'), width: 120, height: 120 },
  mixing_bowl: { source: require('./mixing_bowl.webp'), width: 120, height: 120 },
  music: { source: require('./music.webp'), width: 120, height: 120 },
  peekaboo: { source: require('./peekaboo.webp'), width: 120, height: 120 },
  recipes: { source: require('./recipes.webp'), width: 120, height: 120 },
  rocket: { source: require('./rocket.webp'), width: 120, height: 120 },
  safari: { source: require('./safari.webp'), width: 120, height: 120 },
  shapes: { source: require('./shapes.webp'), width: 120, height: 120 },
  town: { source: require('./town.webp'), width: 120, height: 120 },
  words: { source: require('./words.webp'), width: 120, height: 120 },
};
