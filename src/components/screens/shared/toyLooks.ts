import { shellArt } from '@/assets/art/shell';
import { tilesArt } from '@/assets/art/tiles';
import type { Art } from '@/components/common/Picture';
import type { ToyId } from '@/rules/catalogue';

/** A toy keeps its colour wherever it stands, so a child can find it again. */
export const TOY_LOOKS: Record<ToyId, { picture: Art; card: Art }> = {
  'letter-sounds': { picture: tilesArt.letter_sounds, card: shellArt.card_mint },
  words: { picture: tilesArt.words, card: shellArt.card_sky },
  'frog-balance': { picture: tilesArt.frog_balance, card: shellArt.card_water },
  farm: { picture: tilesArt.farm, card: shellArt.card_mint },
  'family-home': { picture: tilesArt.family_home, card: shellArt.card_sky },
  town: { picture: tilesArt.town, card: shellArt.card_pink },
  safari: { picture: tilesArt.safari, card: shellArt.card_sand },
  aquarium: { picture: tilesArt.aquarium, card: shellArt.card_water },
  dinosaurs: { picture: tilesArt.dinosaurs, card: shellArt.card_mint },
  'fossil-dig': { picture: tilesArt.fossil_dig, card: shellArt.card_yellow },
  bedtime: { picture: tilesArt.bedtime, card: shellArt.card_purple },
  'hungry-guests': { picture: tilesArt.hungry_guests, card: shellArt.card_pink },
  recipes: { picture: tilesArt.recipes, card: shellArt.card_sand },
  'mixing-bowl': { picture: tilesArt.mixing_bowl, card: shellArt.card_sky },
  music: { picture: tilesArt.music, card: shellArt.card_white },
  crayons: { picture: tilesArt.crayons, card: shellArt.card_yellow },
  shapes: { picture: tilesArt.shapes, card: shellArt.card_mint },
  rocket: { picture: tilesArt.rocket, card: shellArt.card_purple },
  bubbles: { picture: tilesArt.bubbles, card: shellArt.card_sky },
  peekaboo: { picture: tilesArt.peekaboo, card: shellArt.card_water },
};
