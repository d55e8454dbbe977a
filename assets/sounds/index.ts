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
  alien: { source: require('./alien.mp3'), ms: 814 },
  bear: { source: require('./bear.mp3'), ms: 1144 },
  bell: { source: require('./bell.mp3'), ms: 1224 },
  bike_bell: { source: require('./bike_bell.mp3'), ms: 1000 },
  bird: { source: require('./bird.mp3'), ms: 1326 },
  boing: { source: require('./boing.mp3'), ms: 531 },
  brush: { source: require('./brush.mp3'), ms: 299 },
  bubble: { source: require('./bubble.mp3'), ms: 361 },
  buzz: { source: require('./buzz.mp3'), ms: 1143 },
  cat: { source: require('./cat.mp3'), ms: 882 },
  chick: { source: require('./chick.mp3'), ms: 717 },
  chirp_0: { source: require('./chirp_0.mp3'), ms: 428 },
  chirp_1: { source: require('./chirp_1.mp3'), ms: 453 },
  chirp_2: { source: require('./chirp_2.mp3'), ms: 441 },
  chirp_3: { source: require('./chirp_3.mp3'), ms: 460 },
  chirp_4: { source: require('./chirp_4.mp3'), ms: 461 },
  chirp_5: { source: require('./chirp_5.mp3'), ms: 453 },
  chirp_6: { source: require('./chirp_6.mp3'), ms: 436 },
  chirp_7: { source: require('./chirp_7.mp3'), ms: 438 },
  click: { source: require('./click.mp3'), ms: 198 },
  cow: { source: require('./cow.mp3'), ms: 1428 },
  crack: { source: require('./crack.mp3'), ms: 327 },
  croak_1: { source: require('./croak_1.mp3'), ms: 413 },
  croak_2: { source: require('./croak_2.mp3'), ms: 508 },
  croak_3: { source: require('./croak_3.mp3'), ms: 584 },
  ding: { source: require('./ding.mp3'), ms: 996 },
  dino_roar: { source: require('./dino_roar.mp3'), ms: 1292 },
  dino_rumble: { source: require('./dino_rumble.mp3'), ms: 1091 },
  dino_squeak: { source: require('./dino_squeak.mp3'), ms: 642 },
  dog: { source: require('./dog.mp3'), ms: 1228 },
  door: { source: require('./door.mp3'), ms: 573 },
  drop: { source: require('./drop.mp3'), ms: 233 },
  drum: { source: require('./drum.mp3'), ms: 396 },
  duck: { source: require('./duck.mp3'), ms: 784 },
  elephant: { source: require('./elephant.mp3'), ms: 1487 },
  engine: { source: require('./engine.mp3'), ms: 1283 },
  frog: { source: require('./frog.mp3'), ms: 1071 },
  frog_chord: { source: require('./frog_chord.mp3'), ms: 1132 },
  giggle: { source: require('./giggle.mp3'), ms: 710 },
  hen: { source: require('./hen.mp3'), ms: 1276 },
  hippo: { source: require('./hippo.mp3'), ms: 1383 },
  horn: { source: require('./horn.mp3'), ms: 639 },
  horse: { source: require('./horse.mp3'), ms: 1301 },
  knock: { source: require('./knock.mp3'), ms: 382 },
  launch: { source: require('./launch.mp3'), ms: 2186 },
  lion: { source: require('./lion.mp3'), ms: 1282 },
  lock_chime: { source: require('./lock_chime.mp3'), ms: 819 },
  lullaby: { source: require('./lullaby.mp3'), ms: 10000 },
  monkey: { source: require('./monkey.mp3'), ms: 1430 },
  mouse: { source: require('./mouse.mp3'), ms: 590 },
  munch: { source: require('./munch.mp3'), ms: 619 },
  note_0: { source: require('./note_0.mp3'), ms: 686 },
  note_1: { source: require('./note_1.mp3'), ms: 710 },
  note_2: { source: require('./note_2.mp3'), ms: 702 },
  note_3: { source: require('./note_3.mp3'), ms: 704 },
  note_4: { source: require('./note_4.mp3'), ms: 704 },
  note_5: { source: require('./note_5.mp3'), ms: 712 },
  note_6: { source: require('./note_6.mp3'), ms: 701 },
  note_7: { source: require('./note_7.mp3'), ms: 670 },
  owl: { source: require('./owl.mp3'), ms: 1435 },
  paper: { source: require('./paper.mp3'), ms: 396 },
  pick: { source: require('./pick.mp3'), ms: 272 },
  pig: { source: require('./pig.mp3'), ms: 985 },
  plop: { source: require('./plop.mp3'), ms: 255 },
  pop: { source: require('./pop.mp3'), ms: 196 },
  pour: { source: require('./pour.mp3'), ms: 1274 },
  rasp: { source: require('./rasp.mp3'), ms: 298 },
  rooster: { source: require('./rooster.mp3'), ms: 1521 },
  running_water: { source: require('./running_water.mp3'), ms: 1602 },
  scribble: { source: require('./scribble.mp3'), ms: 299 },
  shaker: { source: require('./shaker.mp3'), ms: 271 },
  sheep: { source: require('./sheep.mp3'), ms: 1019 },
  siren: { source: require('./siren.mp3'), ms: 1475 },
  sizzle: { source: require('./sizzle.mp3'), ms: 1301 },
  slurp: { source: require('./slurp.mp3'), ms: 629 },
  snore: { source: require('./snore.mp3'), ms: 1462 },
  sparkle: { source: require('./sparkle.mp3'), ms: 824 },
  splash: { source: require('./splash.mp3'), ms: 888 },
  spray: { source: require('./spray.mp3'), ms: 548 },
  sprinkle: { source: require('./sprinkle.mp3'), ms: 578 },
  stir: { source: require('./stir.mp3'), ms: 699 },
  stomp: { source: require('./stomp.mp3'), ms: 301 },
  swish: { source: require('./swish.mp3'), ms: 318 },
  tap: { source: require('./tap.mp3'), ms: 160 },
  tumble: { source: require('./tumble.mp3'), ms: 790 },
  zebra: { source: require('./zebra.mp3'), ms: 1098 },
};
