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
  alien: { width: 120, height: 120, silhouette: '243c7e7e7c3c3e3c', get source() { return require('./alien.webp'); } },
  ant: { width: 120, height: 120, silhouette: '001060f67f1f1c10', get source() { return require('./ant.webp'); } },
  astronaut: { width: 120, height: 120, silhouette: '183c3c7c7c3e1c1c', get source() { return require('./astronaut.webp'); } },
  baby: { width: 120, height: 120, silhouette: '003c3c3c3c3e7e7e', get source() { return require('./baby.webp'); } },
  bear: { width: 120, height: 120, silhouette: '00f8f8fe7f3f3e36', get source() { return require('./bear.webp'); } },
  bee: { width: 120, height: 120, silhouette: '103e3c7efe7e7c00', get source() { return require('./bee.webp'); } },
  beetle: { width: 120, height: 120, silhouette: '001c3c7e7e7e7e18', get source() { return require('./beetle.webp'); } },
  big: { width: 120, height: 120, silhouette: '3c3c18ff1c183c66', get source() { return require('./big.webp'); } },
  bird: { width: 120, height: 120, silhouette: '003078fb7f7e3c10', get source() { return require('./bird.webp'); } },
  butterfly: { width: 120, height: 120, silhouette: '00ffffff7e7e7e00', get source() { return require('./butterfly.webp'); } },
  camel: { width: 120, height: 120, silhouette: '0060fe7e3e3f1e16', get source() { return require('./camel.webp'); } },
  cat: { width: 120, height: 120, silhouette: '407c7c7c3d3f3f3e', get source() { return require('./cat.webp'); } },
  caterpillar: { width: 120, height: 120, silhouette: '004070f0fe7f7f12', get source() { return require('./caterpillar.webp'); } },
  chick: { width: 120, height: 120, silhouette: '10387c7e3f7e3c18', get source() { return require('./chick.webp'); } },
  clown: { width: 120, height: 120, silhouette: '18187effff3e7e3e', get source() { return require('./clown.webp'); } },
  cow: { width: 120, height: 120, silhouette: '0078f87e7f3f3f36', get source() { return require('./cow.webp'); } },
  crab: { width: 120, height: 120, silhouette: '00c3ffff7e7e7e00', get source() { return require('./crab.webp'); } },
  crocodile: { width: 120, height: 120, silhouette: '00001079ffff3e10', get source() { return require('./crocodile.webp'); } },
  dad: { width: 120, height: 120, silhouette: '183c783c1c1c1818', get source() { return require('./dad.webp'); } },
  deer: { width: 120, height: 120, silhouette: '1070f8703e3e3616', get source() { return require('./deer.webp'); } },
  dinosaur: { width: 120, height: 120, silhouette: '60f0707c3f3f3e36', get source() { return require('./dinosaur.webp'); } },
  dog: { width: 120, height: 120, silhouette: '00f8fcf93f3e3e36', get source() { return require('./dog.webp'); } },
  doll: { width: 120, height: 120, silhouette: '183c3c7e3e3c3c18', get source() { return require('./doll.webp'); } },
  dolphin: { width: 120, height: 120, silhouette: '001c7c7efe0a0704', get source() { return require('./dolphin.webp'); } },
  donkey: { width: 120, height: 120, silhouette: '303070787e3e3e16', get source() { return require('./donkey.webp'); } },
  dragon: { width: 120, height: 120, silhouette: '003e7ffefc3f3f3e', get source() { return require('./dragon.webp'); } },
  duck: { width: 120, height: 120, silhouette: '3078f8797f7e3e18', get source() { return require('./duck.webp'); } },
  ear: { width: 120, height: 120, silhouette: '3c7e7fffffff7e3c', get source() { return require('./ear.webp'); } },
  elephant: { width: 120, height: 120, silhouette: '00fcfefe7f3f3f1e', get source() { return require('./elephant.webp'); } },
  eye: { width: 120, height: 120, silhouette: '3c7e7fffffff7e3c', get source() { return require('./eye.webp'); } },
  finger: { width: 120, height: 120, silhouette: '1030303c3e3c3c1c', get source() { return require('./finger.webp'); } },
  fish: { width: 120, height: 120, silhouette: '00187dffff7f1800', get source() { return require('./fish.webp'); } },
  fly: { width: 120, height: 120, silhouette: '080e3e7efe7e1c00', get source() { return require('./fly.webp'); } },
  foot: { width: 120, height: 120, silhouette: '203c3c3e3c1c1c18', get source() { return require('./foot.webp'); } },
  fox: { width: 120, height: 120, silhouette: '48787c7b3f3f3f3e', get source() { return require('./fox.webp'); } },
  frog: { width: 120, height: 120, silhouette: '247e7e7e7e7fffff', get source() { return require('./frog.webp'); } },
  giraffe: { width: 120, height: 120, silhouette: '207070301e1e1e16', get source() { return require('./giraffe.webp'); } },
  goat: { width: 120, height: 120, silhouette: '5070f8793f3e3e36', get source() { return require('./goat.webp'); } },
  grandma: { width: 120, height: 120, silhouette: '183c3c783c3c3c18', get source() { return require('./grandma.webp'); } },
  grandpa: { width: 120, height: 120, silhouette: '003c3c783c1c1c18', get source() { return require('./grandpa.webp'); } },
  hand: { width: 120, height: 120, silhouette: '003c3e3e7e7c3c1c', get source() { return require('./hand.webp'); } },
  hedgehog: { width: 120, height: 120, silhouette: '00000c3e3eff7f34', get source() { return require('./hedgehog.webp'); } },
  hen: { width: 120, height: 120, silhouette: '2070f67f7e7e3c18', get source() { return require('./hen.webp'); } },
  hippo: { width: 120, height: 120, silhouette: '007878feff7f3e3e', get source() { return require('./hippo.webp'); } },
  horse: { width: 120, height: 120, silhouette: '2070f8fc3f3f3f16', get source() { return require('./horse.webp'); } },
  jellyfish: { width: 120, height: 120, silhouette: '183c7e7e7e3c3c00', get source() { return require('./jellyfish.webp'); } },
  kangaroo: { width: 120, height: 120, silhouette: '30307078787c3e1f', get source() { return require('./kangaroo.webp'); } },
  king: { width: 120, height: 120, silhouette: '18183c3e3e3e7e3e', get source() { return require('./king.webp'); } },
  koala: { width: 120, height: 120, silhouette: '06feff7f3e3e3e1e', get source() { return require('./koala.webp'); } },
  ladybird: { width: 120, height: 120, silhouette: '00003e7effff7e00', get source() { return require('./ladybird.webp'); } },
  lion: { width: 120, height: 120, silhouette: '3078fcfdff7e3e36', get source() { return require('./lion.webp'); } },
  monkey: { width: 120, height: 120, silhouette: '10387cfc783f3e6c', get source() { return require('./monkey.webp'); } },
  mouse: { width: 120, height: 120, silhouette: '00ecfc78383c3e3c', get source() { return require('./mouse.webp'); } },
  mouth: { width: 120, height: 120, silhouette: '00003cff7f7e3c00', get source() { return require('./mouth.webp'); } },
  mum: { width: 120, height: 120, silhouette: '183c7c3c1c3c3c18', get source() { return require('./mum.webp'); } },
  nose: { width: 120, height: 120, silhouette: '107c7efefe7f3c00', get source() { return require('./nose.webp'); } },
  octopus: { width: 120, height: 120, silhouette: '183c3cffffff7e3e', get source() { return require('./octopus.webp'); } },
  ostrich: { width: 120, height: 120, silhouette: '60606b3f3e1c041c', get source() { return require('./ostrich.webp'); } },
  owl: { width: 120, height: 120, silhouette: '027e7e7e7e7e7e1c', get source() { return require('./owl.webp'); } },
  panda: { width: 120, height: 120, silhouette: '247e3f3d7f7e7e7e', get source() { return require('./panda.webp'); } },
  penguin: { width: 120, height: 120, silhouette: '183c3c7e7eff3c3c', get source() { return require('./penguin.webp'); } },
  person: { width: 120, height: 120, silhouette: '183818183c183c64', get source() { return require('./person.webp'); } },
  pig: { width: 120, height: 120, silhouette: '00d8f8fe7f7e3e36', get source() { return require('./pig.webp'); } },
  queen: { width: 120, height: 120, silhouette: '181c3c3c3c3c3c3c', get source() { return require('./queen.webp'); } },
  rabbit: { width: 120, height: 120, silhouette: '00783878783e3e3c', get source() { return require('./rabbit.webp'); } },
  robot: { width: 120, height: 120, silhouette: '003c3c7c7c3e3c18', get source() { return require('./robot.webp'); } },
  rooster: { width: 120, height: 120, silhouette: '6077f7777f7f3810', get source() { return require('./rooster.webp'); } },
  seahorse: { width: 120, height: 120, silhouette: '1838781c3e1c1818', get source() { return require('./seahorse.webp'); } },
  seal: { width: 120, height: 120, silhouette: '00207078787c7f7e', get source() { return require('./seal.webp'); } },
  shark: { width: 120, height: 120, silhouette: '001839ffff7f3c00', get source() { return require('./shark.webp'); } },
  sheep: { width: 120, height: 120, silhouette: '00707cff7f3e3e16', get source() { return require('./sheep.webp'); } },
  snail: { width: 120, height: 120, silhouette: '00004c7efffefe7f', get source() { return require('./snail.webp'); } },
  snake: { width: 120, height: 120, silhouette: '20787818387f7f7e', get source() { return require('./snake.webp'); } },
  spider: { width: 120, height: 120, silhouette: '0000187e7e7e7e00', get source() { return require('./spider.webp'); } },
  squirrel: { width: 120, height: 120, silhouette: '063f7f7e7e7e3e3c', get source() { return require('./squirrel.webp'); } },
  teddy: { width: 120, height: 120, silhouette: '3c3c3c3c3c7e7e7e', get source() { return require('./teddy.webp'); } },
  thumb: { width: 120, height: 120, silhouette: '0018183efefe7c00', get source() { return require('./thumb.webp'); } },
  tiger: { width: 120, height: 120, silhouette: '0078f8f97f3e3e36', get source() { return require('./tiger.webp'); } },
  tooth: { width: 120, height: 120, silhouette: '3c7e7fffffff7e3c', get source() { return require('./tooth.webp'); } },
  turtle: { width: 120, height: 120, silhouette: '00005cfefe7f3e36', get source() { return require('./turtle.webp'); } },
  unicorn: { width: 120, height: 120, silhouette: '007078fc7f3f3f36', get source() { return require('./unicorn.webp'); } },
  wash_hands: { width: 120, height: 120, silhouette: '041f18583e7eff43', get source() { return require('./wash_hands.webp'); } },
  whale: { width: 120, height: 120, silhouette: '0030277ffefe7c00', get source() { return require('./whale.webp'); } },
  wolf: { width: 120, height: 120, silhouette: '0038f8783b3f3f3e', get source() { return require('./wolf.webp'); } },
  worm: { width: 120, height: 120, silhouette: '0060f0606e7eff7e', get source() { return require('./worm.webp'); } },
  zebra: { width: 120, height: 120, silhouette: '3070f8fe3f3f3f36', get source() { return require('./zebra.webp'); } },
};
