// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type IconsArtName =
  | 'about'
  | 'language'
  | 'plans'
  | 'playtime'
  | 'profiles'
  | 'sound'
  | 'toys'
  | 'welcome'
export const iconsArt: Record<IconsArtName, Art> = {
  about: { width: 48, height: 48, silhouette: '003c7e7f7e7e3c00', get source() { return require('./about.webp'); } },
  language: { width: 48, height: 48, silhouette: '007cfcfe7f1f1e00', get source() { return require('./language.webp'); } },
  plans: { width: 48, height: 48, silhouette: '003c7e7e7e7e7e3c', get source() { return require('./plans.webp'); } },
  playtime: { width: 48, height: 48, silhouette: '147e3c3c3c3c7e7e', get source() { return require('./playtime.webp'); } },
  profiles: { width: 48, height: 48, silhouette: '003c3e7e3c3c7e7e', get source() { return require('./profiles.webp'); } },
  sound: { width: 48, height: 48, silhouette: '00083a7f7f3a1a00', get source() { return require('./sound.webp'); } },
  toys: { width: 48, height: 48, silhouette: '0018383c7e7f7f74', get source() { return require('./toys.webp'); } },
  welcome: { width: 280, height: 180, silhouette: '00367c3c7efeffff', get source() { return require('./welcome.webp'); } },
};
