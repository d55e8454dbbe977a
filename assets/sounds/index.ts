// Made by `npm run sounds`.
import type { Clip } from '@/audio/clip';
export type SoundName =
  | 'alien'
  | 'bear'
  | 'bell'
  | 'bike_bell'
  | 'bird'
  | 'boing'
  | 'brush'
  | 'bubble'
  | 'buzz'
  | 'cat'
  | 'chick'
  | 'chirp_0'
  | 'chirp_1'
  | 'chirp_2'
  | 'chirp_3'
  | 'chirp_4'
  | 'chirp_5'
  | 'chirp_6'
  | 'chirp_7'
  | 'click'
  | 'cow'
  | 'crack'
  | 'croak_1'
  | 'croak_2'
  | 'croak_3'
  | 'croak_4'
  | 'croak_5'
  | 'ding'
  | 'dino_roar'
  | 'dino_rumble'
  | 'dino_squeak'
  | 'dog'
  | 'door'
  | 'drop'
  | 'drum'
  | 'duck'
  | 'elephant'
  | 'engine'
  | 'frog'
  | 'frog_chord'
  | 'giggle'
  | 'hen'
  | 'hippo'
  | 'horn'
  | 'horse'
  | 'knock'
  | 'launch'
  | 'lion'
  | 'lock_chime'
  | 'lullaby'
  | 'monkey'
  | 'mouse'
  | 'munch'
  | 'note_0'
  | 'note_1'
  | 'note_2'
  | 'note_3'
  | 'note_4'
  | 'note_5'
  | 'note_6'
  | 'note_7'
  | 'owl'
  | 'paper'
  | 'pick'
  | 'pig'
  | 'plop'
  | 'pop'
  | 'pour'
  | 'rasp'
  | 'rooster'
  | 'running_water'
  | 'scribble'
  | 'shaker'
  | 'sheep'
  | 'siren'
  | 'sizzle'
  | 'slurp'
  | 'snore'
  | 'sparkle'
  | 'splash'
  | 'spray'
  | 'sprinkle'
  | 'stir'
  | 'stomp'
  | 'swish'
  | 'tap'
  | 'tumble'
  | 'zebra';
export const sounds: Record<SoundName, Clip> = {
  alien: { ms: 814, get source() { return require('./alien.mp3'); } },
  bear: { ms: 1144, get source() { return require('./bear.mp3'); } },
  bell: { ms: 1224, get source() { return require('./bell.mp3'); } },
  bike_bell: { ms: 1000, get source() { return require('./bike_bell.mp3'); } },
  bird: { ms: 1326, get source() { return require('./bird.mp3'); } },
  boing: { ms: 531, get source() { return require('./boing.mp3'); } },
  brush: { ms: 299, get source() { return require('./brush.mp3'); } },
  bubble: { ms: 361, get source() { return require('./bubble.mp3'); } },
  buzz: { ms: 1143, get source() { return require('./buzz.mp3'); } },
  cat: { ms: 882, get source() { return require('./cat.mp3'); } },
  chick: { ms: 717, get source() { return require('./chick.mp3'); } },
  chirp_0: { ms: 428, get source() { return require('./chirp_0.mp3'); } },
  chirp_1: { ms: 453, get source() { return require('./chirp_1.mp3'); } },
  chirp_2: { ms: 441, get source() { return require('./chirp_2.mp3'); } },
  chirp_3: { ms: 460, get source() { return require('./chirp_3.mp3'); } },
  chirp_4: { ms: 461, get source() { return require('./chirp_4.mp3'); } },
  chirp_5: { ms: 453, get source() { return require('./chirp_5.mp3'); } },
  chirp_6: { ms: 436, get source() { return require('./chirp_6.mp3'); } },
  chirp_7: { ms: 438, get source() { return require('./chirp_7.mp3'); } },
  click: { ms: 198, get source() { return require('./click.mp3'); } },
  cow: { ms: 1428, get source() { return require('./cow.mp3'); } },
  crack: { ms: 327, get source() { return require('./crack.mp3'); } },
  croak_1: { ms: 413, get source() { return require('./croak_1.mp3'); } },
  croak_2: { ms: 508, get source() { return require('./croak_2.mp3'); } },
  croak_3: { ms: 584, get source() { return require('./croak_3.mp3'); } },
  croak_4: { ms: 621, get source() { return require('./croak_4.mp3'); } },
  croak_5: { ms: 731, get source() { return require('./croak_5.mp3'); } },
  ding: { ms: 996, get source() { return require('./ding.mp3'); } },
  dino_roar: { ms: 1292, get source() { return require('./dino_roar.mp3'); } },
  dino_rumble: { ms: 1091, get source() { return require('./dino_rumble.mp3'); } },
  dino_squeak: { ms: 642, get source() { return require('./dino_squeak.mp3'); } },
  dog: { ms: 1228, get source() { return require('./dog.mp3'); } },
  door: { ms: 573, get source() { return require('./door.mp3'); } },
  drop: { ms: 233, get source() { return require('./drop.mp3'); } },
  drum: { ms: 396, get source() { return require('./drum.mp3'); } },
  duck: { ms: 784, get source() { return require('./duck.mp3'); } },
  elephant: { ms: 1487, get source() { return require('./elephant.mp3'); } },
  engine: { ms: 1283, get source() { return require('./engine.mp3'); } },
  frog: { ms: 1071, get source() { return require('./frog.mp3'); } },
  frog_chord: { ms: 1132, get source() { return require('./frog_chord.mp3'); } },
  giggle: { ms: 710, get source() { return require('./giggle.mp3'); } },
  hen: { ms: 1276, get source() { return require('./hen.mp3'); } },
  hippo: { ms: 1383, get source() { return require('./hippo.mp3'); } },
  horn: { ms: 639, get source() { return require('./horn.mp3'); } },
  horse: { ms: 1301, get source() { return require('./horse.mp3'); } },
  knock: { ms: 382, get source() { return require('./knock.mp3'); } },
  launch: { ms: 2186, get source() { return require('./launch.mp3'); } },
  lion: { ms: 1282, get source() { return require('./lion.mp3'); } },
  lock_chime: { ms: 819, get source() { return require('./lock_chime.mp3'); } },
  lullaby: { ms: 10000, get source() { return require('./lullaby.mp3'); } },
  monkey: { ms: 1430, get source() { return require('./monkey.mp3'); } },
  mouse: { ms: 590, get source() { return require('./mouse.mp3'); } },
  munch: { ms: 619, get source() { return require('./munch.mp3'); } },
  note_0: { ms: 686, get source() { return require('./note_0.mp3'); } },
  note_1: { ms: 710, get source() { return require('./note_1.mp3'); } },
  note_2: { ms: 702, get source() { return require('./note_2.mp3'); } },
  note_3: { ms: 704, get source() { return require('./note_3.mp3'); } },
  note_4: { ms: 704, get source() { return require('./note_4.mp3'); } },
  note_5: { ms: 712, get source() { return require('./note_5.mp3'); } },
  note_6: { ms: 701, get source() { return require('./note_6.mp3'); } },
  note_7: { ms: 670, get source() { return require('./note_7.mp3'); } },
  owl: { ms: 1435, get source() { return require('./owl.mp3'); } },
  paper: { ms: 396, get source() { return require('./paper.mp3'); } },
  pick: { ms: 272, get source() { return require('./pick.mp3'); } },
  pig: { ms: 985, get source() { return require('./pig.mp3'); } },
  plop: { ms: 255, get source() { return require('./plop.mp3'); } },
  pop: { ms: 196, get source() { return require('./pop.mp3'); } },
  pour: { ms: 1274, get source() { return require('./pour.mp3'); } },
  rasp: { ms: 298, get source() { return require('./rasp.mp3'); } },
  rooster: { ms: 1521, get source() { return require('./rooster.mp3'); } },
  running_water: { ms: 1602, get source() { return require('./running_water.mp3'); } },
  scribble: { ms: 299, get source() { return require('./scribble.mp3'); } },
  shaker: { ms: 271, get source() { return require('./shaker.mp3'); } },
  sheep: { ms: 1019, get source() { return require('./sheep.mp3'); } },
  siren: { ms: 1475, get source() { return require('./siren.mp3'); } },
  sizzle: { ms: 1301, get source() { return require('./sizzle.mp3'); } },
  slurp: { ms: 629, get source() { return require('./slurp.mp3'); } },
  snore: { ms: 1462, get source() { return require('./snore.mp3'); } },
  sparkle: { ms: 824, get source() { return require('./sparkle.mp3'); } },
  splash: { ms: 888, get source() { return require('./splash.mp3'); } },
  spray: { ms: 548, get source() { return require('./spray.mp3'); } },
  sprinkle: { ms: 578, get source() { return require('./sprinkle.mp3'); } },
  stir: { ms: 699, get source() { return require('./stir.mp3'); } },
  stomp: { ms: 301, get source() { return require('./stomp.mp3'); } },
  swish: { ms: 318, get source() { return require('./swish.mp3'); } },
  tap: { ms: 160, get source() { return require('./tap.mp3'); } },
  tumble: { ms: 790, get source() { return require('./tumble.mp3'); } },
  zebra: { ms: 1098, get source() { return require('./zebra.mp3'); } },
};
