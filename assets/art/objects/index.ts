// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type ObjectsArtName =
  | 'apple'
  | 'bag'
  | 'ball'
  | 'balloon'
  | 'banana'
  | 'baseball'
  | 'bath'
  | 'bed'
  | 'bell'
  | 'bicycle'
  | 'blocks'
  | 'blueberry'
  | 'boat'
  | 'bone'
  | 'book'
  | 'boot'
  | 'bowl'
  | 'box'
  | 'bread'
  | 'brush'
  | 'bubble'
  | 'bus'
  | 'butter'
  | 'cake'
  | 'candle'
  | 'car'
  | 'carrot'
  | 'cave'
  | 'chair'
  | 'cheese'
  | 'chocolate'
  | 'clock'
  | 'cloud'
  | 'cookie'
  | 'corn'
  | 'cucumber'
  | 'cup'
  | 'dice'
  | 'door'
  | 'dress'
  | 'drum'
  | 'earth'
  | 'egg'
  | 'fire'
  | 'fire_engine'
  | 'flour'
  | 'flower'
  | 'fork'
  | 'fridge'
  | 'glasses'
  | 'glove'
  | 'grapes'
  | 'guitar'
  | 'harmonica'
  | 'hat'
  | 'heart'
  | 'helicopter'
  | 'house'
  | 'ice'
  | 'ice_cream'
  | 'igloo'
  | 'island'
  | 'jam'
  | 'jingle_bell'
  | 'juice'
  | 'key'
  | 'kite'
  | 'kiwi'
  | 'lamp'
  | 'leaf'
  | 'lemon'
  | 'log'
  | 'mandarin'
  | 'maracas'
  | 'milk'
  | 'moon'
  | 'mooncake'
  | 'mountain'
  | 'mushroom'
  | 'nest'
  | 'night'
  | 'noodles'
  | 'orange'
  | 'pan'
  | 'pancake'
  | 'peach'
  | 'pear'
  | 'pencil'
  | 'pillow'
  | 'pineapple'
  | 'pizza'
  | 'plane'
  | 'planet'
  | 'pumpkin'
  | 'rain'
  | 'rainbow'
  | 'rice'
  | 'rice_ball'
  | 'rocket'
  | 'rocking_horse'
  | 'school'
  | 'scissors'
  | 'shell'
  | 'shoe'
  | 'shop'
  | 'skirt'
  | 'skittle'
  | 'sled'
  | 'slide'
  | 'snow'
  | 'snowman'
  | 'soap'
  | 'sock'
  | 'sofa'
  | 'spinning_top'
  | 'spoon'
  | 'star'
  | 'stone'
  | 'strawberry'
  | 'stroller'
  | 'sun'
  | 'sunflower'
  | 'sushi_roll'
  | 'table'
  | 'taxi'
  | 'tomato'
  | 'toothbrush'
  | 'tractor'
  | 'train'
  | 'tree'
  | 'truck'
  | 'trumpet'
  | 'ufo'
  | 'umbrella'
  | 'violin'
  | 'volcano'
  | 'watch'
  | 'water'
  | 'watermelon'
  | 'window'
  | 'xylophone'
  | 'yarn'
  | 'yogurt'
  | 'yoyo'
  | 'zip'
export const objectsArt: Record<ObjectsArtName, Art> = {
  apple: { width: 120, height: 120, silhouette: '041c7e7e7f7e7e3c', get source() { return require('./apple.webp'); } },
  bag: { width: 120, height: 120, silhouette: '183c7e7e7e7e7e3e', get source() { return require('./bag.webp'); } },
  ball: { width: 120, height: 120, silhouette: '187e7effffff7e3c', get source() { return require('./ball.webp'); } },
  balloon: { width: 120, height: 120, silhouette: '183c7e3e3c180000', get source() { return require('./balloon.webp'); } },
  banana: { width: 120, height: 120, silhouette: '000202070efe7c10', get source() { return require('./banana.webp'); } },
  baseball: { width: 120, height: 120, silhouette: '003c7effff7e7e3c', get source() { return require('./baseball.webp'); } },
  bath: { width: 120, height: 120, silhouette: '006c5e7eff7f7e24', get source() { return require('./bath.webp'); } },
  bed: { width: 120, height: 120, silhouette: '0000c0f1ffffff81', get source() { return require('./bed.webp'); } },
  bell: { width: 120, height: 120, silhouette: '08183c3c3c7e7e18', get source() { return require('./bell.webp'); } },
  bicycle: { width: 120, height: 120, silhouette: '0000306c7cffff66', get source() { return require('./bicycle.webp'); } },
  blocks: { width: 120, height: 120, silhouette: '003c3c3cffffffff', get source() { return require('./blocks.webp'); } },
  blueberry: { width: 120, height: 120, silhouette: '003e3c3c7effff66', get source() { return require('./blueberry.webp'); } },
  boat: { width: 120, height: 120, silhouette: '08183c3e7e7efefe', get source() { return require('./boat.webp'); } },
  bone: { width: 120, height: 120, silhouette: '00060e1ffef07020', get source() { return require('./bone.webp'); } },
  book: { width: 120, height: 120, silhouette: '0066ffffffffff7e', get source() { return require('./book.webp'); } },
  boot: { width: 120, height: 120, silhouette: '06073f3f3f7ffaf8', get source() { return require('./boot.webp'); } },
  bowl: { width: 120, height: 120, silhouette: '00003cffff7f7e1c', get source() { return require('./bowl.webp'); } },
  box: { width: 120, height: 120, silhouette: '003efe7f7e7e7e7c', get source() { return require('./box.webp'); } },
  bread: { width: 120, height: 120, silhouette: '00003effff7f7f7e', get source() { return require('./bread.webp'); } },
  brush: { width: 120, height: 120, silhouette: '00060c3878787810', get source() { return require('./brush.webp'); } },
  bubble: { width: 120, height: 120, silhouette: '187e7effff7e7e1c', get source() { return require('./bubble.webp'); } },
  bus: { width: 120, height: 120, silhouette: '00007fffffffff66', get source() { return require('./bus.webp'); } },
  butter: { width: 120, height: 120, silhouette: '0000083e7efeff7e', get source() { return require('./butter.webp'); } },
  cake: { width: 120, height: 120, silhouette: '003c2c7e7e7e7e7f', get source() { return require('./cake.webp'); } },
  candle: { width: 120, height: 120, silhouette: '00181818181a7e7c', get source() { return require('./candle.webp'); } },
  car: { width: 120, height: 120, silhouette: '0000183e7effff66', get source() { return require('./car.webp'); } },
  carrot: { width: 120, height: 120, silhouette: '04060f1e3c7870c0', get source() { return require('./carrot.webp'); } },
  cave: { width: 120, height: 120, silhouette: '00183e7e7fffffff', get source() { return require('./cave.webp'); } },
  chair: { width: 120, height: 120, silhouette: '1c3e3c3c3e7c7c6c', get source() { return require('./chair.webp'); } },
  cheese: { width: 120, height: 120, silhouette: '00001e7fffffffff', get source() { return require('./cheese.webp'); } },
  chocolate: { width: 120, height: 120, silhouette: '103c3c3c7c7c7c18', get source() { return require('./chocolate.webp'); } },
  clock: { width: 120, height: 120, silhouette: '247f7e7e7e7e7e3c', get source() { return require('./clock.webp'); } },
  cloud: { width: 120, height: 120, silhouette: '0000387effff7e00', get source() { return require('./cloud.webp'); } },
  cookie: { width: 120, height: 120, silhouette: '187c7cfeff7e7e3c', get source() { return require('./cookie.webp'); } },
  corn: { width: 120, height: 120, silhouette: '081c1c3c3c7c3c10', get source() { return require('./corn.webp'); } },
  cucumber: { width: 120, height: 120, silhouette: '000f3e787eefef06', get source() { return require('./cucumber.webp'); } },
  cup: { width: 120, height: 120, silhouette: '00307c7f7f7e7c38', get source() { return require('./cup.webp'); } },
  dice: { width: 120, height: 120, silhouette: '183c7fffffff7e18', get source() { return require('./dice.webp'); } },
  door: { width: 120, height: 120, silhouette: '183c7e7e7e7e7e7e', get source() { return require('./door.webp'); } },
  dress: { width: 120, height: 120, silhouette: '007e7e3c3c7e7e7e', get source() { return require('./dress.webp'); } },
  drum: { width: 120, height: 120, silhouette: '00423c7e7e7e7e7e', get source() { return require('./drum.webp'); } },
  earth: { width: 120, height: 120, silhouette: '3c7effffffff7e3c', get source() { return require('./earth.webp'); } },
  egg: { width: 120, height: 120, silhouette: '183c3e7e7e7e7e1c', get source() { return require('./egg.webp'); } },
  fire: { width: 120, height: 120, silhouette: '00183e7e7e7e7e7e', get source() { return require('./fire.webp'); } },
  fire_engine: { width: 120, height: 120, silhouette: '00007ef7ffffff66', get source() { return require('./fire_engine.webp'); } },
  flour: { width: 120, height: 120, silhouette: '00187e7e7e7e7e7f', get source() { return require('./flour.webp'); } },
  flower: { width: 120, height: 120, silhouette: '183c7e7e3c3c3c18', get source() { return require('./flower.webp'); } },
  fork: { width: 120, height: 120, silhouette: '040e1e1c18306040', get source() { return require('./fork.webp'); } },
  fridge: { width: 120, height: 120, silhouette: '3c7e7e7e7e7e7e3c', get source() { return require('./fridge.webp'); } },
  glasses: { width: 120, height: 120, silhouette: '00004267ffff6600', get source() { return require('./glasses.webp'); } },
  glove: { width: 120, height: 120, silhouette: '003c7e7cfc7c3c3c', get source() { return require('./glove.webp'); } },
  grapes: { width: 120, height: 120, silhouette: '043e7e7e7e3c1818', get source() { return require('./grapes.webp'); } },
  guitar: { width: 120, height: 120, silhouette: '06060c3c7c787830', get source() { return require('./guitar.webp'); } },
  harmonica: { width: 120, height: 120, silhouette: '00101e7ffffe7000', get source() { return require('./harmonica.webp'); } },
  hat: { width: 120, height: 120, silhouette: '0000183c3cffff3c', get source() { return require('./hat.webp'); } },
  heart: { width: 120, height: 120, silhouette: '007effff7e7e3c18', get source() { return require('./heart.webp'); } },
  helicopter: { width: 120, height: 120, silhouette: '007c7c7bfffc7878', get source() { return require('./helicopter.webp'); } },
  house: { width: 120, height: 120, silhouette: '003e7eff7e7e7e7f', get source() { return require('./house.webp'); } },
  ice: { width: 120, height: 120, silhouette: '003c3c3cffffff7e', get source() { return require('./ice.webp'); } },
  ice_cream: { width: 120, height: 120, silhouette: '183c3c3c3c1c1808', get source() { return require('./ice_cream.webp'); } },
  igloo: { width: 120, height: 120, silhouette: '00003c7e7e7fffff', get source() { return require('./igloo.webp'); } },
  island: { width: 120, height: 120, silhouette: '043c3e1c103cff7e', get source() { return require('./island.webp'); } },
  jam: { width: 120, height: 120, silhouette: '007e7e7e7e7e7e3c', get source() { return require('./jam.webp'); } },
  jingle_bell: { width: 120, height: 120, silhouette: '243c3c7e7e7e3e1c', get source() { return require('./jingle_bell.webp'); } },
  juice: { width: 120, height: 120, silhouette: '20363e3e3c3c3c3c', get source() { return require('./juice.webp'); } },
  key: { width: 120, height: 120, silhouette: '0002073f78d87020', get source() { return require('./key.webp'); } },
  kite: { width: 120, height: 120, silhouette: '043e3e1f1e187040', get source() { return require('./kite.webp'); } },
  kiwi: { width: 120, height: 120, silhouette: '001e3f7ffefc7c38', get source() { return require('./kiwi.webp'); } },
  lamp: { width: 120, height: 120, silhouette: '3c3c7e7e1c3c3c1c', get source() { return require('./lamp.webp'); } },
  leaf: { width: 120, height: 120, silhouette: '021f3f7e7e7c7800', get source() { return require('./leaf.webp'); } },
  lemon: { width: 120, height: 120, silhouette: '000c1c3e7e7e7c38', get source() { return require('./lemon.webp'); } },
  log: { width: 120, height: 120, silhouette: '00000c3e7fffff7c', get source() { return require('./log.webp'); } },
  mandarin: { width: 120, height: 120, silhouette: '00007effffff7e00', get source() { return require('./mandarin.webp'); } },
  maracas: { width: 120, height: 120, silhouette: '0066ffff7e181818', get source() { return require('./maracas.webp'); } },
  milk: { width: 120, height: 120, silhouette: '18183c3c3c3c3c3c', get source() { return require('./milk.webp'); } },
  moon: { width: 120, height: 120, silhouette: '187876f2f87f7e3c', get source() { return require('./moon.webp'); } },
  mooncake: { width: 120, height: 120, silhouette: '187e7e7f7f7e7e3c', get source() { return require('./mooncake.webp'); } },
  mountain: { width: 120, height: 120, silhouette: '0030303c7e7effff', get source() { return require('./mountain.webp'); } },
  mushroom: { width: 120, height: 120, silhouette: '007e7eff7e3c1c18', get source() { return require('./mushroom.webp'); } },
  nest: { width: 120, height: 120, silhouette: '00003c7fffff7e3c', get source() { return require('./nest.webp'); } },
  night: { width: 120, height: 120, silhouette: '187e7fffffff7e3c', get source() { return require('./night.webp'); } },
  noodles: { width: 120, height: 120, silhouette: '023e383c7f7f7e1c', get source() { return require('./noodles.webp'); } },
  orange: { width: 120, height: 120, silhouette: '041c7e7e7e7e7e3c', get source() { return require('./orange.webp'); } },
  pan: { width: 120, height: 120, silhouette: '0003067cfefefc38', get source() { return require('./pan.webp'); } },
  pancake: { width: 120, height: 120, silhouette: '0000087e7e7eff7e', get source() { return require('./pancake.webp'); } },
  peach: { width: 120, height: 120, silhouette: '043c7e7e7f7e7e18', get source() { return require('./peach.webp'); } },
  pear: { width: 120, height: 120, silhouette: '00187e7eff7e7e3c', get source() { return require('./pear.webp'); } },
  pencil: { width: 120, height: 120, silhouette: '02070e1c38706040', get source() { return require('./pencil.webp'); } },
  pillow: { width: 120, height: 120, silhouette: '0000ffffffff7f40', get source() { return require('./pillow.webp'); } },
  pineapple: { width: 120, height: 120, silhouette: '183c3c3c3c3c3c18', get source() { return require('./pineapple.webp'); } },
  pizza: { width: 120, height: 120, silhouette: '3c7f7e7e3c3c1808', get source() { return require('./pizza.webp'); } },
  plane: { width: 120, height: 120, silhouette: '00001b7fff7e1808', get source() { return require('./plane.webp'); } },
  planet: { width: 120, height: 120, silhouette: '00083f7f7efc1800', get source() { return require('./planet.webp'); } },
  pumpkin: { width: 120, height: 120, silhouette: '001c7effffffff3e', get source() { return require('./pumpkin.webp'); } },
  rain: { width: 120, height: 120, silhouette: '303cffff7e5a2424', get source() { return require('./rain.webp'); } },
  rainbow: { width: 120, height: 120, silhouette: '00187e7efff7ffff', get source() { return require('./rainbow.webp'); } },
  rice: { width: 120, height: 120, silhouette: '00183c7e7f7e7e1c', get source() { return require('./rice.webp'); } },
  rice_ball: { width: 120, height: 120, silhouette: '001c3c7e7effff7e', get source() { return require('./rice_ball.webp'); } },
  rocket: { width: 120, height: 120, silhouette: '18183c3c3c7e7a18', get source() { return require('./rocket.webp'); } },
  rocking_horse: { width: 120, height: 120, silhouette: '2070f03e3f36e73c', get source() { return require('./rocking_horse.webp'); } },
  school: { width: 120, height: 120, silhouette: '08183c7effffffff', get source() { return require('./school.webp'); } },
  scissors: { width: 120, height: 120, silhouette: '101a1e1c78fc7c0c', get source() { return require('./scissors.webp'); } },
  shell: { width: 120, height: 120, silhouette: '003c7effff7e3c3c', get source() { return require('./shell.webp'); } },
  shoe: { width: 120, height: 120, silhouette: '0000101f1f7fffff', get source() { return require('./shoe.webp'); } },
  shop: { width: 120, height: 120, silhouette: '3c7effff7f7f7f7e', get source() { return require('./shop.webp'); } },
  skirt: { width: 120, height: 120, silhouette: '00083c3c7e7eff3c', get source() { return require('./skirt.webp'); } },
  skittle: { width: 120, height: 120, silhouette: '187e7e7e7eff7e3c', get source() { return require('./skittle.webp'); } },
  sled: { width: 120, height: 120, silhouette: '0000007ffefefe7e', get source() { return require('./sled.webp'); } },
  slide: { width: 120, height: 120, silhouette: '00060e1f1f37e7e0', get source() { return require('./slide.webp'); } },
  snow: { width: 120, height: 120, silhouette: '183c7e7e7e7e7e18', get source() { return require('./snow.webp'); } },
  snowman: { width: 120, height: 120, silhouette: '18183c3c7e3c3c18', get source() { return require('./snowman.webp'); } },
  soap: { width: 120, height: 120, silhouette: '086e6e7ffffffe7e', get source() { return require('./soap.webp'); } },
  sock: { width: 120, height: 120, silhouette: '1e1e1e1e1e3e7c70', get source() { return require('./sock.webp'); } },
  sofa: { width: 120, height: 120, silhouette: '00007e7effffff42', get source() { return require('./sofa.webp'); } },
  spinning_top: { width: 120, height: 120, silhouette: '08087c7e7e3e1810', get source() { return require('./spinning_top.webp'); } },
  spoon: { width: 120, height: 120, silhouette: '040e0e0e18306000', get source() { return require('./spoon.webp'); } },
  star: { width: 120, height: 120, silhouette: '00183cff7e3c7e24', get source() { return require('./star.webp'); } },
  stone: { width: 120, height: 120, silhouette: '0000387e7effffff', get source() { return require('./stone.webp'); } },
  strawberry: { width: 120, height: 120, silhouette: '003c7e7e7e7e3c18', get source() { return require('./strawberry.webp'); } },
  stroller: { width: 120, height: 120, silhouette: '107073fe7e7c7e64', get source() { return require('./stroller.webp'); } },
  sun: { width: 120, height: 120, silhouette: '003c7e7e7e7e3c00', get source() { return require('./sun.webp'); } },
  sunflower: { width: 120, height: 120, silhouette: '183c7e7e3c3c3e3c', get source() { return require('./sunflower.webp'); } },
  sushi_roll: { width: 120, height: 120, silhouette: '083c3e7effffff76', get source() { return require('./sushi_roll.webp'); } },
  table: { width: 120, height: 120, silhouette: '00007effff666642', get source() { return require('./table.webp'); } },
  taxi: { width: 120, height: 120, silhouette: '00001c3e7effff66', get source() { return require('./taxi.webp'); } },
  tomato: { width: 120, height: 120, silhouette: '003c7e7fffff7e3c', get source() { return require('./tomato.webp'); } },
  toothbrush: { width: 120, height: 120, silhouette: '0070f0f0380e0700', get source() { return require('./toothbrush.webp'); } },
  tractor: { width: 120, height: 120, silhouette: '001e4e6efeff7f66', get source() { return require('./tractor.webp'); } },
  train: { width: 120, height: 120, silhouette: '30306f7fff7f7f7e', get source() { return require('./train.webp'); } },
  tree: { width: 120, height: 120, silhouette: '183e7fff7e7e1818', get source() { return require('./tree.webp'); } },
  truck: { width: 120, height: 120, silhouette: '00001f7fffffff66', get source() { return require('./truck.webp'); } },
  trumpet: { width: 120, height: 120, silhouette: '0000c8fcffbe0c00', get source() { return require('./trumpet.webp'); } },
  ufo: { width: 120, height: 120, silhouette: '00183c7eff3c3c3c', get source() { return require('./ufo.webp'); } },
  umbrella: { width: 120, height: 120, silhouette: '003e7eff7e081830', get source() { return require('./umbrella.webp'); } },
  violin: { width: 120, height: 120, silhouette: '081a123a3a7a7a30', get source() { return require('./violin.webp'); } },
  volcano: { width: 120, height: 120, silhouette: '027e183c3c3e7eff', get source() { return require('./volcano.webp'); } },
  watch: { width: 120, height: 120, silhouette: '18183c3e3e3c1818', get source() { return require('./watch.webp'); } },
  water: { width: 120, height: 120, silhouette: '00183c3c7e7e3e18', get source() { return require('./water.webp'); } },
  watermelon: { width: 120, height: 120, silhouette: '0000001ffffe7e38', get source() { return require('./watermelon.webp'); } },
  window: { width: 120, height: 120, silhouette: '7effffffffffff7e', get source() { return require('./window.webp'); } },
  xylophone: { width: 120, height: 120, silhouette: '0018f8fffffffc40', get source() { return require('./xylophone.webp'); } },
  yarn: { width: 120, height: 120, silhouette: '003c7efefefe7d1a', get source() { return require('./yarn.webp'); } },
  yogurt: { width: 120, height: 120, silhouette: '00047e7e7e7e3c3c', get source() { return require('./yogurt.webp'); } },
  yoyo: { width: 120, height: 120, silhouette: '4060187e7f7f7e3c', get source() { return require('./yoyo.webp'); } },
  zip: { width: 120, height: 120, silhouette: '3c7e7e7e7e7e7e3e', get source() { return require('./zip.webp'); } },
};
