// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type CreaturesArtName =
  | 'alien'
  | 'ant'
  | 'astronaut'
  | 'baby'
  | 'bear'
  | 'bee'
  | 'beetle'
  | 'big'
  | 'bird'
  | 'butterfly'
  | 'camel'
  | 'cat'
  | 'caterpillar'
  | 'chick'
  | 'clown'
  | 'cow'
  | 'crab'
  | 'crocodile'
  | 'dad'
  | 'deer'
  | 'dinosaur'
  | 'dog'
  | 'doll'
  | 'dolphin'
  | 'donkey'
  | 'dragon'
  | 'duck'
  | 'ear'
  | 'elephant'
  | 'eye'
  | 'finger'
  | 'fish'
  | 'fly'
  | 'foot'
  | 'fox'
  | 'frog'
  | 'giraffe'
  | 'goat'
  | 'grandma'
  | 'grandpa'
  | 'hand'
  | 'hedgehog'
  | 'hen'
  | 'hippo'
  | 'horse'
  | 'jellyfish'
  | 'kangaroo'
  | 'king'
  | 'koala'
  | 'ladybird'
  | 'lion'
  | 'monkey'
  | 'mouse'
  | 'mouth'
  | 'mum'
  | 'nose'
  | 'octopus'
  | 'ostrich'
  | 'owl'
  | 'panda'
  | 'penguin'
  | 'person'
  | 'pig'
  | 'queen'
  | 'rabbit'
  | 'robot'
  | 'rooster'
  | 'seahorse'
  | 'seal'
  | 'shark'
  | 'sheep'
  | 'snail'
  | 'snake'
  | 'spider'
  | 'squirrel'
  | 'teddy'
  | 'thumb'
  | 'tiger'
  | 'tooth'
  | 'turtle'
  | 'unicorn'
  | 'wash_hands'
  | 'whale'
  | 'wolf'
  | 'worm'
  | 'zebra'
export const creaturesArt: Record<CreaturesArtName, Art> = {
  alien: { source: require('./alien.webp'), width: 120, height: 120 },
  ant: { source: require('./ant.webp'), width: 120, height: 120 },
  astronaut: { source: require('./astronaut.webp'), width: 120, height: 120 },
  baby: { source: require('./baby.webp'), width: 120, height: 120 },
  bear: { source: require('./bear.webp'), width: 120, height: 120 },
  bee: { source: require('./bee.webp'), width: 120, height: 120 },
  beetle: { source: require('./beetle.webp'), width: 120, height: 120 },
  big: { source: require('./big.webp'), width: 120, height: 120 },
  bird: { source: require('./bird.webp'), width: 120, height: 120 },
  butterfly: { source: require('./butterfly.webp'), width: 120, height: 120 },
  camel: { source: require('./camel.webp'), width: 120, height: 120 },
  cat: { source: require('./cat.webp'), width: 120, height: 120 },
  caterpillar: { source: require('./caterpillar.webp'), width: 120, height: 120 },
  chick: { source: require('./chick.webp'), width: 120, height: 120 },
  clown: { source: require('./clown.webp'), width: 120, height: 120 },
  cow: { source: require('./cow.webp'), width: 120, height: 120 },
  crab: { source: require('./crab.webp'), width: 120, height: 120 },
  crocodile: { source: require('./crocodile.webp'), width: 120, height: 120 },
  dad: { source: require('./dad.webp'), width: 120, height: 120 },
  deer: { source: require('./deer.webp'), width: 120, height: 120 },
  dinosaur: { source: require('./dinosaur.webp'), width: 120, height: 120 },
  dog: { source: require('./dog.webp'), width: 120, height: 120 },
  doll: { source: require('./doll.webp'), width: 120, height: 120 },
  dolphin: { source: require('./dolphin.webp'), width: 120, height: 120 },
  donkey: { source: require('./donkey.webp'), width: 120, height: 120 },
  dragon: { source: require('./dragon.webp'), width: 120, height: 120 },
  duck: { source: require('./duck.webp'), width: 120, height: 120 },
  ear: { source: require('./ear.webp'), width: 120, height: 120 },
  elephant: { source: require('./elephant.webp'), width: 120, height: 120 },
  eye: { source: require('./eye.webp'), width: 120, height: 120 },
  finger: { source: require('./finger.webp'), width: 120, height: 120 },
  fish: { source: require('./fish.webp'), width: 120, height: 120 },
  fly: { source: require('./fly.webp'), width: 120, height: 120 },
  foot: { source: require('./foot.webp'), width: 120, height: 120 },
  fox: { source: require('./fox.webp'), width: 120, height: 120 },
  frog: { source: require('./frog.webp'), width: 120, height: 120 },
  giraffe: { source: require('./giraffe.webp'), width: 120, height: 120 },
  goat: { source: require('./goat.webp'), width: 120, height: 120 },
  grandma: { source: require('./grandma.webp'), width: 120, height: 120 },
  grandpa: { source: require('./grandpa.webp'), width: 120, height: 120 },
  hand: { source: require('./hand.webp'), width: 120, height: 120 },
  hedgehog: { source: require('./hedgehog.webp'), width: 120, height: 120 },
  hen: { source: require('./hen.webp'), width: 120, height: 120 },
  hippo: { source: require('./hippo.webp'), width: 120, height: 120 },
  horse: { source: require('./horse.webp'), width: 120, height: 120 },
  jellyfish: { source: require('./jellyfish.webp'), width: 120, height: 120 },
  kangaroo: { source: require('./kangaroo.webp'), width: 120, height: 120 },
  king: { source: require('./king.webp'), width: 120, height: 120 },
  koala: { source: require('./koala.webp'), width: 120, height: 120 },
  ladybird: { source: require('./ladybird.webp'), width: 120, height: 120 },
  lion: { source: require('./lion.webp'), width: 120, height: 120 },
  monkey: { source: require('./monkey.webp'), width: 120, height: 120 },
  mouse: { source: require('./mouse.webp'), width: 120, height: 120 },
  mouth: { source: require('./mouth.webp'), width: 120, height: 120 },
  mum: { source: require('./mum.webp'), width: 120, height: 120 },
  nose: { source: require('./nose.webp'), width: 120, height: 120 },
  octopus: { source: require('./octopus.webp'), width: 120, height: 120 },
  ostrich: { source: require('./ostrich.webp'), width: 120, height: 120 },
  owl: { source: require('./owl.webp'), width: 120, height: 120 },
  panda: { source: require('./panda.webp'), width: 120, height: 120 },
  penguin: { source: require('./penguin.webp'), width: 120, height: 120 },
  person: { source: require('./person.webp'), width: 120, height: 120 },
  pig: { source: require('./pig.webp'), width: 120, height: 120 },
  queen: { source: require('./queen.webp'), width: 120, height: 120 },
  rabbit: { source: require('./rabbit.webp'), width: 120, height: 120 },
  robot: { source: require('./robot.webp'), width: 120, height: 120 },
  rooster: { source: require('./rooster.webp'), width: 120, height: 120 },
  seahorse: { source: require('./seahorse.webp'), width: 120, height: 120 },
  seal: { source: require('./seal.webp'), width: 120, height: 120 },
  shark: { source: require('./shark.webp'), width: 120, height: 120 },
  sheep: { source: require('./sheep.webp'), width: 120, height: 120 },
  snail: { source: require('./snail.webp'), width: 120, height: 120 },
  snake: { source: require('./snake.webp'), width: 120, height: 120 },
  spider: { source: require('./spider.webp'), width: 120, height: 120 },
  squirrel: { source: require('./squirrel.webp'), width: 120, height: 120 },
  teddy: { source: require('./teddy.webp'), width: 120, height: 120 },
  thumb: { source: require('./thumb.webp'), width: 120, height: 120 },
  tiger: { source: require('./tiger.webp'), width: 120, height: 120 },
  tooth: { source: require('./tooth.webp'), width: 120, height: 120 },
  turtle: { source: require('./turtle.webp'), width: 120, height: 120 },
  unicorn: { source: require('./unicorn.webp'), width: 120, height: 120 },
  wash_hands: { source: require('./wash_hands.webp'), width: 120, height: 120 },
  whale: { source: require('./whale.webp'), width: 120, height: 120 },
  wolf: { source: require('./wolf.webp'), width: 120, height: 120 },
  worm: { source: require('./worm.webp'), width: 120, height: 120 },
  zebra: { source: require('./zebra.webp'), width: 120, height: 120 },
};
