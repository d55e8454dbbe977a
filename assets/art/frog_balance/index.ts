// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type FrogBalanceArtName =
  | 'balloon'
  | 'beam'
  | 'beam_long'
  | 'feather'
  | 'frog_1_ahead'
  | 'frog_1_asleep'
  | 'frog_1_dangling'
  | 'frog_1_left'
  | 'frog_1_right'
  | 'frog_1_singing'
  | 'frog_2_ahead'
  | 'frog_2_asleep'
  | 'frog_2_dangling'
  | 'frog_2_left'
  | 'frog_2_right'
  | 'frog_2_singing'
  | 'frog_3_ahead'
  | 'frog_3_asleep'
  | 'frog_3_dangling'
  | 'frog_3_left'
  | 'frog_3_right'
  | 'frog_3_singing'
  | 'frog_4_ahead'
  | 'frog_4_asleep'
  | 'frog_4_dangling'
  | 'frog_4_left'
  | 'frog_4_right'
  | 'frog_4_singing'
  | 'frog_5_ahead'
  | 'frog_5_asleep'
  | 'frog_5_dangling'
  | 'frog_5_left'
  | 'frog_5_right'
  | 'frog_5_singing'
  | 'hub'
  | 'lids_1'
  | 'lids_2'
  | 'lids_3'
  | 'lids_4'
  | 'lids_5'
  | 'lily_closed'
  | 'lily_open'
  | 'pad'
  | 'pad_lit'
  | 'reeds'
  | 'shower'
  | 'stars'
  | 'tadpole'
  | 'tadpole_legs'
  | 'tag'
  | 'trunk'
  | 'weighs_0'
  | 'weighs_1'
  | 'weighs_2'
  | 'weighs_3'
  | 'weighs_4'
  | 'weighs_5'
  | 'weighs_6'
  | 'weighs_less'
export const frogBalanceArt: Record<FrogBalanceArtName, Art> = {
  balloon: { width: 64, height: 104, silhouette: '3c7eff7e3c080018', get source() { return require('./balloon.webp'); } },
  beam: { width: 228, height: 92, silhouette: '000000ffff000000', get source() { return require('./beam.webp'); } },
  beam_long: { width: 358, height: 92, silhouette: '000000ffff000000', get source() { return require('./beam_long.webp'); } },
  feather: { width: 120, height: 64, silhouette: '000f1f3e7e7c7800', get source() { return require('./feather.webp'); } },
  frog_1_ahead: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_1_ahead.webp'); } },
  frog_1_asleep: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_1_asleep.webp'); } },
  frog_1_dangling: { width: 100, height: 176, silhouette: '00003e7eff7e2624', get source() { return require('./frog_1_dangling.webp'); } },
  frog_1_left: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_1_left.webp'); } },
  frog_1_right: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_1_right.webp'); } },
  frog_1_singing: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_1_singing.webp'); } },
  frog_2_ahead: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_2_ahead.webp'); } },
  frog_2_asleep: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_2_asleep.webp'); } },
  frog_2_dangling: { width: 100, height: 176, silhouette: '00003e7eff7e2624', get source() { return require('./frog_2_dangling.webp'); } },
  frog_2_left: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_2_left.webp'); } },
  frog_2_right: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_2_right.webp'); } },
  frog_2_singing: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_2_singing.webp'); } },
  frog_3_ahead: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_3_ahead.webp'); } },
  frog_3_asleep: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_3_asleep.webp'); } },
  frog_3_dangling: { width: 100, height: 176, silhouette: '00003e7eff7e2624', get source() { return require('./frog_3_dangling.webp'); } },
  frog_3_left: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_3_left.webp'); } },
  frog_3_right: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_3_right.webp'); } },
  frog_3_singing: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_3_singing.webp'); } },
  frog_4_ahead: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_4_ahead.webp'); } },
  frog_4_asleep: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_4_asleep.webp'); } },
  frog_4_dangling: { width: 100, height: 176, silhouette: '00003e7eff7e2624', get source() { return require('./frog_4_dangling.webp'); } },
  frog_4_left: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_4_left.webp'); } },
  frog_4_right: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_4_right.webp'); } },
  frog_4_singing: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_4_singing.webp'); } },
  frog_5_ahead: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_5_ahead.webp'); } },
  frog_5_asleep: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_5_asleep.webp'); } },
  frog_5_dangling: { width: 100, height: 176, silhouette: '00003e7eff7e2624', get source() { return require('./frog_5_dangling.webp'); } },
  frog_5_left: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_5_left.webp'); } },
  frog_5_right: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_5_right.webp'); } },
  frog_5_singing: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./frog_5_singing.webp'); } },
  hub: { width: 36, height: 36, silhouette: '003c7e7e7e7e3c00', get source() { return require('./hub.webp'); } },
  lids_1: { width: 100, height: 40, silhouette: '00243c7e7e3c2400', get source() { return require('./lids_1.webp'); } },
  lids_2: { width: 100, height: 40, silhouette: '00243c7e7e3c2400', get source() { return require('./lids_2.webp'); } },
  lids_3: { width: 100, height: 40, silhouette: '00243c7e7e3c2400', get source() { return require('./lids_3.webp'); } },
  lids_4: { width: 100, height: 40, silhouette: '00243c7e7e3c2400', get source() { return require('./lids_4.webp'); } },
  lids_5: { width: 100, height: 40, silhouette: '00243c7e7e3c2400', get source() { return require('./lids_5.webp'); } },
  lily_closed: { width: 80, height: 80, silhouette: '0000183c3c3c7f3c', get source() { return require('./lily_closed.webp'); } },
  lily_open: { width: 80, height: 80, silhouette: '0008187e7eff7f3c', get source() { return require('./lily_open.webp'); } },
  pad: { width: 180, height: 78, silhouette: '3cffffff7e181800', get source() { return require('./pad.webp'); } },
  pad_lit: { width: 180, height: 78, silhouette: '3cffffff7e181800', get source() { return require('./pad_lit.webp'); } },
  reeds: { width: 70, height: 130, silhouette: '30303626c4677634', get source() { return require('./reeds.webp'); } },
  shower: { width: 76, height: 60, silhouette: '005adb0200342400', get source() { return require('./shower.webp'); } },
  stars: { width: 340, height: 130, silhouette: '0000000000000000', get source() { return require('./stars.webp'); } },
  tadpole: { width: 80, height: 80, silhouette: '0000307e7e300000', get source() { return require('./tadpole.webp'); } },
  tadpole_legs: { width: 80, height: 80, silhouette: '0000307efe784800', get source() { return require('./tadpole_legs.webp'); } },
  tag: { width: 64, height: 96, silhouette: '00187e7f7f7e1800', get source() { return require('./tag.webp'); } },
  trunk: { width: 140, height: 170, silhouette: '181818181c3c7f7f', get source() { return require('./trunk.webp'); } },
  weighs_0: { width: 48, height: 48, silhouette: '003e7e7f7f7e7e18', get source() { return require('./weighs_0.webp'); } },
  weighs_1: { width: 48, height: 48, silhouette: '003e7e7f7f7e7e18', get source() { return require('./weighs_1.webp'); } },
  weighs_2: { width: 48, height: 48, silhouette: '003e7e7f7f7e7e18', get source() { return require('./weighs_2.webp'); } },
  weighs_3: { width: 48, height: 48, silhouette: '003e7e7f7f7e7e18', get source() { return require('./weighs_3.webp'); } },
  weighs_4: { width: 48, height: 48, silhouette: '003e7e7f7f7e7e18', get source() { return require('./weighs_4.webp'); } },
  weighs_5: { width: 48, height: 48, silhouette: '003e7e7f7f7e7e18', get source() { return require('./weighs_5.webp'); } },
  weighs_6: { width: 48, height: 48, silhouette: '003e7e7f7f7e7e18', get source() { return require('./weighs_6.webp'); } },
  weighs_less: { width: 48, height: 48, silhouette: '003e7e7f7f7e7e18', get source() { return require('./weighs_less.webp'); } },
};
