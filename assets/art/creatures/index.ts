// Made by `npm run art`.
import type { Art } from '@/ui/Picture';
export type CreaturesArtName =
  | 'alien'
  | 'astronaut'
  | 'baby'
  | 'bear'
  | 'bee'
  | 'bird'
  | 'butterfly'
  | 'cat'
  | 'chick'
  | 'cow'
  | 'crab'
  | 'dad'
  | 'dinosaur'
  | 'dog'
  | 'doll'
  | 'duck'
  | 'elephant'
  | 'fish'
  | 'fly'
  | 'frog'
  | 'giraffe'
  | 'grandma'
  | 'grandpa'
  | 'hen'
  | 'hippo'
  | 'horse'
  | 'lion'
  | 'monkey'
  | 'mouse'
  | 'mum'
  | 'octopus'
  | 'owl'
  | 'pig'
  | 'rabbit'
  | 'rooster'
  | 'seahorse'
  | 'sheep'
  | 'snail'
  | 'starfish'
  | 'teddy'
  | 'turtle'
  | 'whale'
  | 'zebra'
export const creaturesArt: Record<CreaturesArtName, Art> = {
  alien: { source: require('./alien.webp'), width: 120, height: 120 },
  astronaut: { source: require('./astronaut.webp'), width: 120, height: 120 },
  baby: { source: require('./baby.webp'), width: 120, height: 120 },
  bear: { source: require('./bear.webp'), width: 120, height: 120 },
  bee: { source: require('./bee.webp'), width: 120, height: 120 },
  bird: { source: require('./bird.webp'), width: 120, height: 120 },
  butterfly: { source: require('./butterfly.webp'), width: 120, height: 120 },
  cat: { source: require('./cat.webp'), width: 120, height: 120 },
  chick: { source: require('./chick.webp'), width: 120, height: 120 },
  cow: { source: require('./cow.webp'), width: 120, height: 120 },
  crab: { source: require('./crab.webp'), width: 120, height: 120 },
  dad: { source: require('./dad.webp'), width: 120, height: 120 },
  dinosaur: { source: require('./dinosaur.webp'), width: 120, height: 120 },
  dog: { source: require('./dog.webp'), width: 120, height: 120 },
  doll: { source: require('./doll.webp'), width: 120, height: 120 },
  duck: { source: require('./duck.webp'), width: 120, height: 120 },
  elephant: { source: require('./elephant.webp'), width: 120, height: 120 },
  fish: { source: require('./fish.webp'), width: 120, height: 120 },
  fly: { source: require('./fly.webp'), width: 120, height: 120 },
  frog: { source: require('./frog.webp'), width: 120, height: 120 },
  giraffe: { source: require('./giraffe.webp'), width: 120, height: 120 },
  grandma: { source: require('./grandma.webp'), width: 120, height: 120 },
  grandpa: { source: require('./grandpa.webp'), width: 120, height: 120 },
  hen: { source: require('./hen.webp'), width: 120, height: 120 },
  hippo: { source: require('./hippo.webp'), width: 120, height: 120 },
  horse: { source: require('./horse.webp'), width: 120, height: 120 },
  lion: { source: require('./lion.webp'), width: 120, height: 120 },
  monkey: { source: require('./monkey.webp'), width: 120, height: 120 },
  mouse: { source: require('./mouse.webp'), width: 120, height: 120 },
  mum: { source: require('./mum.webp'), width: 120, height: 120 },
  octopus: { source: require('./octopus.webp'), width: 120, height: 120 },
  owl: { source: require('./owl.webp'), width: 120, height: 120 },
  pig: { source: require('./pig.webp'), width: 120, height: 120 },
  rabbit: { source: require('./rabbit.webp'), width: 120, height: 120 },
  rooster: { source: require('./rooster.webp'), width: 120, height: 120 },
  seahorse: { source: require('./seahorse.webp'), width: 120, height: 120 },
  sheep: { source: require('./sheep.webp'), width: 120, height: 120 },
  snail: { source: require('./snail.webp'), width: 120, height: 120 },
  starfish: { source: require('./starfish.webp'), width: 120, height: 120 },
  teddy: { source: require('./teddy.webp'), width: 120, height: 120 },
  turtle: { source: require('./turtle.webp'), width: 120, height: 120 },
  whale: { source: require('./whale.webp'), width: 120, height: 120 },
  zebra: { source: require('./zebra.webp'), width: 120, height: 120 },
};
