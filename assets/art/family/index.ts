// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type FamilyArtName =
  | 'baby_asleep'
  | 'child'
  | 'child_asleep'
  | 'dad_asleep'
  | 'grandma_asleep'
  | 'grandpa_asleep'
  | 'mum_asleep'
export const familyArt: Record<FamilyArtName, Art> = {
  baby_asleep: { width: 120, height: 120, silhouette: '003c3c3c3c3e7e7e', get source() { return require('./baby_asleep.webp'); } },
  child: { width: 120, height: 120, silhouette: '3c7e3c1e3c381818', get source() { return require('./child.webp'); } },
  child_asleep: { width: 120, height: 120, silhouette: '3c7e3c1e3c381818', get source() { return require('./child_asleep.webp'); } },
  dad_asleep: { width: 120, height: 120, silhouette: '183c783c1c1c1818', get source() { return require('./dad_asleep.webp'); } },
  grandma_asleep: { width: 120, height: 120, silhouette: '183c3c783c3c3c18', get source() { return require('./grandma_asleep.webp'); } },
  grandpa_asleep: { width: 120, height: 120, silhouette: '003c3c783c1c1c18', get source() { return require('./grandpa_asleep.webp'); } },
  mum_asleep: { width: 120, height: 120, silhouette: '183c7c3c1c3c3c18', get source() { return require('./mum_asleep.webp'); } },
};
