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
  about: { source: require('./about.webp'), width: 48, height: 48 },
  language: { source: require('./language.webp'), width: 48, height: 48 },
  plans: { source: require('./plans.webp'), width: 48, height: 48 },
  playtime: { source: require('./playtime.webp'), width: 48, height: 48 },
  profiles: { source: require('./profiles.webp'), width: 48, height: 48 },
  sound: { source: require('./sound.webp'), width: 48, height: 48 },
  toys: { source: require('./toys.webp'), width: 48, height: 48 },
  welcome: { source: require('./welcome.webp'), width: 280, height: 180 },
};
