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
  | 'juice'
  | 'key'
  | 'kite'
  | 'kiwi'
  | 'lamp'
  | 'leaf'
  | 'lemon'
  | 'log'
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
  apple: { source: require('./apple.webp'), width: 120, height: 120 },
  bag: { source: require('./bag.webp'), width: 120, height: 120 },
  ball: { source: require('./ball.webp'), width: 120, height: 120 },
  balloon: { source: require('./balloon.webp'), width: 120, height: 120 },
  banana: { source: require('./banana.webp'), width: 120, height: 120 },
  baseball: { source: require('./baseball.webp'), width: 120, height: 120 },
  bath: { source: require('./bath.webp'), width: 120, height: 120 },
  bed: { source: require('./bed.webp'), width: 120, height: 120 },
  bell: { source: require('./bell.webp'), width: 120, height: 120 },
  bicycle: { source: require('./bicycle.webp'), width: 120, height: 120 },
  blocks: { source: require('./blocks.webp'), width: 120, height: 120 },
  blueberry: { source: require('./blueberry.webp'), width: 120, height: 120 },
  boat: { source: require('./boat.webp'), width: 120, height: 120 },
  bone: { source: require('./bone.webp'), width: 120, height: 120 },
  book: { source: require('./book.webp'), width: 120, height: 120 },
  boot: { source: require('./boot.webp'), width: 120, height: 120 },
  bowl: { source: require('./bowl.webp'), width: 120, height: 120 },
  box: { source: require('./box.webp'), width: 120, height: 120 },
  bread: { source: require('./bread.webp'), width: 120, height: 120 },
  brush: { source: require('./brush.webp'), width: 120, height: 120 },
  bubble: { source: require('./bubble.webp'), width: 120, height: 120 },
  bus: { source: require('./bus.webp'), width: 120, height: 120 },
  butter: { source: require('./butter.webp'), width: 120, height: 120 },
  cake: { source: require('./cake.webp'), width: 120, height: 120 },
  candle: { source: require('./candle.webp'), width: 120, height: 120 },
  car: { source: require('./car.webp'), width: 120, height: 120 },
  carrot: { source: require('./carrot.webp'), width: 120, height: 120 },
  cave: { source: require('./cave.webp'), width: 120, height: 120 },
  chair: { source: require('./chair.webp'), width: 120, height: 120 },
  cheese: { source: require('./cheese.webp'), width: 120, height: 120 },
  chocolate: { source: require('./chocolate.webp'), width: 120, height: 120 },
  clock: { source: require('./clock.webp'), width: 120, height: 120 },
  cloud: { source: require('./cloud.webp'), width: 120, height: 120 },
  cookie: { source: require('./cookie.webp'), width: 120, height: 120 },
  corn: { source: require('./corn.webp'), width: 120, height: 120 },
  cucumber: { source: require('./cucumber.webp'), width: 120, height: 120 },
  cup: { source: require('./cup.webp'), width: 120, height: 120 },
  dice: { source: require('./dice.webp'), width: 120, height: 120 },
  door: { source: require('./door.webp'), width: 120, height: 120 },
  dress: { source: require('./dress.webp'), width: 120, height: 120 },
  drum: { source: require('./drum.webp'), width: 120, height: 120 },
  earth: { source: require('./earth.webp'), width: 120, height: 120 },
  egg: { source: require('./egg.webp'), width: 120, height: 120 },
  fire: { source: require('./fire.webp'), width: 120, height: 120 },
  fire_engine: { source: require('./fire_engine.webp'), width: 120, height: 120 },
  flour: { source: require('./flour.webp'), width: 120, height: 120 },
  flower: { source: require('./flower.webp'), width: 120, height: 120 },
  fork: { source: require('./fork.webp'), width: 120, height: 120 },
  fridge: { source: require('./fridge.webp'), width: 120, height: 120 },
  glasses: { source: require('./glasses.webp'), width: 120, height: 120 },
  glove: { source: require('./glove.webp'), width: 120, height: 120 },
  grapes: { source: require('./grapes.webp'), width: 120, height: 120 },
  guitar: { source: require('./guitar.webp'), width: 120, height: 120 },
  harmonica: { source: require('./harmonica.webp'), width: 120, height: 120 },
  hat: { source: require('./hat.webp'), width: 120, height: 120 },
  heart: { source: require('./heart.webp'), width: 120, height: 120 },
  helicopter: { source: require('./helicopter.webp'), width: 120, height: 120 },
  house: { source: require('./house.webp'), width: 120, height: 120 },
  ice: { source: require('./ice.webp'), width: 120, height: 120 },
  ice_cream: { source: require('./ice_cream.webp'), width: 120, height: 120 },
  igloo: { source: require('./igloo.webp'), width: 120, height: 120 },
  island: { source: require('./island.webp'), width: 120, height: 120 },
  jam: { source: require('./jam.webp'), width: 120, height: 120 },
  juice: { source: require('./juice.webp'), width: 120, height: 120 },
  key: { source: require('./key.webp'), width: 120, height: 120 },
  kite: { source: require('./kite.webp'), width: 120, height: 120 },
  kiwi: { source: require('./kiwi.webp'), width: 120, height: 120 },
  lamp: { source: require('./lamp.webp'), width: 120, height: 120 },
  leaf: { source: require('./leaf.webp'), width: 120, height: 120 },
  lemon: { source: require('./lemon.webp'), width: 120, height: 120 },
  log: { source: require('./log.webp'), width: 120, height: 120 },
  maracas: { source: require('./maracas.webp'), width: 120, height: 120 },
  milk: { source: require('./milk.webp'), width: 120, height: 120 },
  moon: { source: require('./moon.webp'), width: 120, height: 120 },
  mooncake: { source: require('./mooncake.webp'), width: 120, height: 120 },
  mountain: { source: require('./mountain.webp'), width: 120, height: 120 },
  mushroom: { source: require('./mushroom.webp'), width: 120, height: 120 },
  nest: { source: require('./nest.webp'), width: 120, height: 120 },
  night: { source: require('./night.webp'), width: 120, height: 120 },
  noodles: { source: require('./noodles.webp'), width: 120, height: 120 },
  orange: { source: require('./orange.webp'), width: 120, height: 120 },
  pan: { source: require('./pan.webp'), width: 120, height: 120 },
  pancake: { source: require('./pancake.webp'), width: 120, height: 120 },
  peach: { source: require('./peach.webp'), width: 120, height: 120 },
  pear: { source: require('./pear.webp'), width: 120, height: 120 },
  pencil: { source: require('./pencil.webp'), width: 120, height: 120 },
  pillow: { source: require('./pillow.webp'), width: 120, height: 120 },
  pineapple: { source: require('./pineapple.webp'), width: 120, height: 120 },
  pizza: { source: require('./pizza.webp'), width: 120, height: 120 },
  plane: { source: require('./plane.webp'), width: 120, height: 120 },
  planet: { source: require('./planet.webp'), width: 120, height: 120 },
  pumpkin: { source: require('./pumpkin.webp'), width: 120, height: 120 },
  rain: { source: require('./rain.webp'), width: 120, height: 120 },
  rainbow: { source: require('./rainbow.webp'), width: 120, height: 120 },
  rice: { source: require('./rice.webp'), width: 120, height: 120 },
  rice_ball: { source: require('./rice_ball.webp'), width: 120, height: 120 },
  rocket: { source: require('./rocket.webp'), width: 120, height: 120 },
  rocking_horse: { source: require('./rocking_horse.webp'), width: 120, height: 120 },
  school: { source: require('./school.webp'), width: 120, height: 120 },
  scissors: { source: require('./scissors.webp'), width: 120, height: 120 },
  shell: { source: require('./shell.webp'), width: 120, height: 120 },
  shoe: { source: require('./shoe.webp'), width: 120, height: 120 },
  shop: { source: require('./shop.webp'), width: 120, height: 120 },
  skirt: { source: require('./skirt.webp'), width: 120, height: 120 },
  skittle: { source: require('./skittle.webp'), width: 120, height: 120 },
  sled: { source: require('./sled.webp'), width: 120, height: 120 },
  slide: { source: require('./slide.webp'), width: 120, height: 120 },
  snow: { source: require('./snow.webp'), width: 120, height: 120 },
  snowman: { source: require('./snowman.webp'), width: 120, height: 120 },
  soap: { source: require('./soap.webp'), width: 120, height: 120 },
  sock: { source: require('./sock.webp'), width: 120, height: 120 },
  sofa: { source: require('./sofa.webp'), width: 120, height: 120 },
  spinning_top: { source: require('./spinning_top.webp'), width: 120, height: 120 },
  spoon: { source: require('./spoon.webp'), width: 120, height: 120 },
  star: { source: require('./star.webp'), width: 120, height: 120 },
  stone: { source: require('./stone.webp'), width: 120, height: 120 },
  strawberry: { source: require('./strawberry.webp'), width: 120, height: 120 },
  stroller: { source: require('./stroller.webp'), width: 120, height: 120 },
  sun: { source: require('./sun.webp'), width: 120, height: 120 },
  sunflower: { source: require('./sunflower.webp'), width: 120, height: 120 },
  sushi_roll: { source: require('./sushi_roll.webp'), width: 120, height: 120 },
  table: { source: require('./table.webp'), width: 120, height: 120 },
  taxi: { source: require('./taxi.webp'), width: 120, height: 120 },
  tomato: { source: require('./tomato.webp'), width: 120, height: 120 },
  toothbrush: { source: require('./toothbrush.webp'), width: 120, height: 120 },
  tractor: { source: require('./tractor.webp'), width: 120, height: 120 },
  train: { source: require('./train.webp'), width: 120, height: 120 },
  tree: { source: require('./tree.webp'), width: 120, height: 120 },
  truck: { source: require('./truck.webp'), width: 120, height: 120 },
  trumpet: { source: require('./trumpet.webp'), width: 120, height: 120 },
  ufo: { source: require('./ufo.webp'), width: 120, height: 120 },
  umbrella: { source: require('./umbrella.webp'), width: 120, height: 120 },
  violin: { source: require('./violin.webp'), width: 120, height: 120 },
  volcano: { source: require('./volcano.webp'), width: 120, height: 120 },
  watch: { source: require('./watch.webp'), width: 120, height: 120 },
  water: { source: require('./water.webp'), width: 120, height: 120 },
  watermelon: { source: require('./watermelon.webp'), width: 120, height: 120 },
  window: { source: require('./window.webp'), width: 120, height: 120 },
  xylophone: { source: require('./xylophone.webp'), width: 120, height: 120 },
  yarn: { source: require('./yarn.webp'), width: 120, height: 120 },
  yogurt: { source: require('./yogurt.webp'), width: 120, height: 120 },
  yoyo: { source: require('./yoyo.webp'), width: 120, height: 120 },
  zip: { source: require('./zip.webp'), width: 120, height: 120 },
};
