// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type FrogBalanceArtName =
  | 'beam'
  | 'dangling_blue'
  | 'dangling_green'
  | 'dangling_orange'
  | 'dangling_pink'
  | 'dangling_purple'
  | 'dangling_yellow'
  | 'hub'
  | 'lily_closed'
  | 'lily_open'
  | 'pad'
  | 'reeds'
  | 'sitting_blue'
  | 'sitting_green'
  | 'sitting_orange'
  | 'sitting_pink'
  | 'sitting_purple'
  | 'sitting_yellow'
  | 'tadpole'
  | 'tadpole_legs'
  | 'tag'
  | 'trunk'
export const frogBalanceArt: Record<FrogBalanceArtName, Art> = {
  beam: { source: require('./beam.webp'), width: 220, height: 64 },
  dangling_blue: { source: require('./dangling_blue.webp'), width: 100, height: 136 },
  dangling_green: { source: require('./dangling_green.webp'), width: 100, height: 136 },
  dangling_orange: { source: require('./dangling_orange.webp'), width: 100, height: 136 },
  dangling_pink: { source: require('./dangling_pink.webp'), width: 100, height: 136 },
  dangling_purple: { source: require('./dangling_purple.webp'), width: 100, height: 136 },
  dangling_yellow: { source: require('./dangling_yellow.webp'), width: 100, height: 136 },
  hub: { source: require('./hub.webp'), width: 32, height: 32 },
  lily_closed: { source: require('./lily_closed.webp'), width: 80, height: 80 },
  lily_open: { source: require('./lily_open.webp'), width: 80, height: 80 },
  pad: { source: require('./pad.webp'), width: 180, height: 78 },
  reeds: { source: require('./reeds.webp'), width: 70, height: 130 },
  sitting_blue: { source: require('./sitting_blue.webp'), width: 100, height: 96 },
  sitting_green: { source: require('./sitting_green.webp'), width: 100, height: 96 },
  sitting_orange: { source: require('./sitting_orange.webp'), width: 100, height: 96 },
  sitting_pink: { source: require('./sitting_pink.webp'), width: 100, height: 96 },
  sitting_purple: { source: require('./sitting_purple.webp'), width: 100, height: 96 },
  sitting_yellow: { source: require('./sitting_yellow.webp'), width: 100, height: 96 },
  tadpole: { source: require('./tadpole.webp'), width: 80, height: 80 },
  tadpole_legs: { source: require('./tadpole_legs.webp'), width: 80, height: 80 },
  tag: { source: require('./tag.webp'), width: 64, height: 96 },
  trunk: { source: require('./trunk.webp'), width: 110, height: 130 },
};
