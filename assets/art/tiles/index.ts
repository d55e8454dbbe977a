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
  | 'letter_sounds_de'
  | 'letter_sounds_es'
  | 'letter_sounds_fr'
  | 'letter_sounds_ja'
  | 'letter_sounds_ko'
  | 'letter_sounds_pt'
  | 'letter_sounds_zh'
  | 'mixing_bowl'
  | 'music'
  | 'peekaboo'
  | 'recipes'
  | 'rocket'
  | 'safari'
  | 'shapes'
  | 'town'
  | 'words'
  | 'words_de'
  | 'words_es'
  | 'words_fr'
  | 'words_ja'
  | 'words_ko'
  | 'words_pt'
  | 'words_zh'
export const tilesArt: Record<TilesArtName, Art> = {
  aquarium: { width: 120, height: 120, silhouette: '0040187f7e7f3800', get source() { return require('./aquarium.webp'); } },
  bedtime: { width: 120, height: 120, silhouette: '107076f6f87e7e1c', get source() { return require('./bedtime.webp'); } },
  bubbles: { width: 120, height: 120, silhouette: '666f7f7efcff7f30', get source() { return require('./bubbles.webp'); } },
  crayons: { width: 120, height: 120, silhouette: '005a5b7e7e7e7e24', get source() { return require('./crayons.webp'); } },
  dinosaurs: { width: 120, height: 120, silhouette: '60e0607c3f3f3e36', get source() { return require('./dinosaurs.webp'); } },
  family_home: { width: 120, height: 120, silhouette: '001c3e7e7e7e7e3e', get source() { return require('./family_home.webp'); } },
  farm: { width: 120, height: 120, silhouette: '00247eff7e3c3c00', get source() { return require('./farm.webp'); } },
  fossil_dig: { width: 120, height: 120, silhouette: '00063c7effff7e3c', get source() { return require('./fossil_dig.webp'); } },
  frog_balance: { width: 120, height: 120, silhouette: '0000f0f7f7fe5818', get source() { return require('./frog_balance.webp'); } },
  hungry_guests: { width: 120, height: 120, silhouette: '3c3e3cffffff7e7e', get source() { return require('./hungry_guests.webp'); } },
  letter_sounds: { width: 120, height: 120, silhouette: '0070feffff7f0e00', get source() { return require('./letter_sounds.webp'); } },
  letter_sounds_de: { width: 120, height: 120, silhouette: '0070feffff7f0e00', get source() { return require('./letter_sounds_de.webp'); } },
  letter_sounds_es: { width: 120, height: 120, silhouette: '0070feffff7f0e00', get source() { return require('./letter_sounds_es.webp'); } },
  letter_sounds_fr: { width: 120, height: 120, silhouette: '0070feffff7f0e00', get source() { return require('./letter_sounds_fr.webp'); } },
  letter_sounds_ja: { width: 120, height: 120, silhouette: '0070feffff7f0e00', get source() { return require('./letter_sounds_ja.webp'); } },
  letter_sounds_ko: { width: 120, height: 120, silhouette: '0070feffff7f0e00', get source() { return require('./letter_sounds_ko.webp'); } },
  letter_sounds_pt: { width: 120, height: 120, silhouette: '0070feffff7f0e00', get source() { return require('./letter_sounds_pt.webp'); } },
  letter_sounds_zh: { width: 120, height: 120, silhouette: '0070feffff7f0e00', get source() { return require('./letter_sounds_zh.webp'); } },
  mixing_bowl: { width: 120, height: 120, silhouette: '0006047eff7e7e18', get source() { return require('./mixing_bowl.webp'); } },
  music: { width: 120, height: 120, silhouette: '004cfcfffffef000', get source() { return require('./music.webp'); } },
  peekaboo: { width: 120, height: 120, silhouette: '103c3c3c7e7e7e7e', get source() { return require('./peekaboo.webp'); } },
  recipes: { width: 120, height: 120, silhouette: '0000187eff7e7e3c', get source() { return require('./recipes.webp'); } },
  rocket: { width: 120, height: 120, silhouette: '004e1e7c7c787a00', get source() { return require('./rocket.webp'); } },
  safari: { width: 120, height: 120, silhouette: '183e7effff7e7e18', get source() { return require('./safari.webp'); } },
  shapes: { width: 120, height: 120, silhouette: '20f6fe7f3c3c3c18', get source() { return require('./shapes.webp'); } },
  town: { width: 120, height: 120, silhouette: '0000ffffffff7600', get source() { return require('./town.webp'); } },
  words: { width: 120, height: 120, silhouette: '183c3c3c18ffffff', get source() { return require('./words.webp'); } },
  words_de: { width: 120, height: 120, silhouette: '00181c3c3cffffff', get source() { return require('./words_de.webp'); } },
  words_es: { width: 120, height: 120, silhouette: '183c3c3c18ffffff', get source() { return require('./words_es.webp'); } },
  words_fr: { width: 120, height: 120, silhouette: '303c3c3c18ffffff', get source() { return require('./words_fr.webp'); } },
  words_ja: { width: 120, height: 120, silhouette: '3838381c3c7e7e7e', get source() { return require('./words_ja.webp'); } },
  words_ko: { width: 120, height: 120, silhouette: '207e3c3c3c7e7e7e', get source() { return require('./words_ko.webp'); } },
  words_pt: { width: 120, height: 120, silhouette: '183c3c3c18ffffff', get source() { return require('./words_pt.webp'); } },
  words_zh: { width: 120, height: 120, silhouette: '183c3c3c3c7e7e7e', get source() { return require('./words_zh.webp'); } },
};
