// Made by `npm run art`.
import type { Art } from '@/ui/Picture';
export type ObjectsArtName =
  | 'apple'
  | 'banana'
  | 'bath'
  | 'bed'
  | 'bell'
  | 'bicycle'
  | 'blueberry'
  | 'bone'
  | 'book'
  | 'bowl'
  | 'box'
  | 'brush'
  | 'bubble'
  | 'bus'
  | 'butter'
  | 'cake'
  | 'car'
  | 'carrot'
  | 'cheese'
  | 'chocolate'
  | 'cloud'
  | 'cookie'
  | 'corn'
  | 'cup'
  | 'door'
  | 'drum'
  | 'earth'
  | 'egg'
  | 'fire_engine'
  | 'flour'
  | 'flower'
  | 'fridge'
  | 'heart'
  | 'house'
  | 'lamp'
  | 'leaf'
  | 'maracas'
  | 'milk'
  | 'moon'
  | 'mushroom'
  | 'pan'
  | 'pancake'
  | 'pillow'
  | 'pizza'
  | 'planet'
  | 'rainbow'
  | 'rocket'
  | 'school'
  | 'shell'
  | 'shop'
  | 'sofa'
  | 'spoon'
  | 'star'
  | 'stone'
  | 'strawberry'
  | 'sun'
  | 'tomato'
  | 'tractor'
  | 'tree'
  | 'truck'
  | 'volcano'
  | 'water'
  | 'xylophone'
export const objectsArt: Record<ObjectsArtName, Art> = {
  apple: { source: require('./apple.webp'), width: 120, height: 120 },
  banana: { source: require('./banana.webp'), width: 120, height: 120 },
  bath: { source: require('./bath.webp'), width: 120, height: 120 },
  bed: { source: require('./bed.webp'), width: 120, height: 120 },
  bell: { source: require('./bell.webp'), width: 120, height: 120 },
  bicycle: { source: require('./bicycle.webp'), width: 120, height: 120 },
  blueberry: { source: require('./blueberry.webp'), width: 120, height: 120 },
  bone: { source: require('./bone.webp'), width: 120, height: 120 },
  book: { source: require('./book.webp'), width: 120, height: 120 },
  bowl: { source: require('./bowl.webp'), width: 120, height: 120 },
  box: { source: require('./box.webp'), width: 120, height: 120 },
  brush: { source: require('./brush.webp'), width: 120, height: 120 },
  bubble: { source: require('./bubble.webp'), width: 120, height: 120 },
  bus: { source: require('./bus.webp'), width: 120, height: 120 },
  butter: { source: require('./butter.webp'), width: 120, height: 120 },
  cake: { source: require('./cake.webp'), width: 120, height: 120 },
  car: { source: require('./car.webp'), width: 120, height: 120 },
  carrot: { source: require('./carrot.webp'), width: 120, height: 120 },
  cheese: { source: require('./cheese.webp'), width: 120, height: 120 },
  chocolate: { source: require('./chocolate.webp'), width: 120, height: 120 },
  cloud: { source: require('./cloud.webp'), width: 120, height: 120 },
  cookie: { source: require('./cookie.webp'), width: 120, height: 120 },
  corn: { source: require('./corn.webp'), width: 120, height: 120 },
  cup: { source: require('./cup.webp'), width: 120, height: 120 },
  door: { source: require('./door.webp'), width: 120, height: 120 },
  drum: { source: require('./drum.webp'), width: 120, height: 120 },
  earth: { source: require('./earth.webp'), width: 120, height: 120 },
  egg: { source: require('./egg.webp'), width: 120, height: 120 },
  fire_engine: { source: require('./fire_engine.webp'), width: 120, height: 120 },
  flour: { source: require('./flour.webp'), width: 120, height: 120 },
  flower: { source: require('./flower.webp'), width: 120, height: 120 },
  fridge: { source: require('./fridge.webp'), width: 120, height: 120 },
  heart: { source: require('./heart.webp'), width: 120, height: 120 },
  house: { source: require('./house.webp'), width: 120, height: 120 },
  lamp: { source: require('./lamp.webp'), width: 120, height: 120 },
  leaf: { source: require('./leaf.webp'), width: 120, height: 120 },
  maracas: { source: require('./maracas.webp'), width: 120, height: 120 },
  milk: { source: require('./milk.webp'), width: 120, height: 120 },
  moon: { source: require('./moon.webp'), width: 120, height: 120 },
  mushroom: { source: require('./mushroom.webp'), width: 120, height: 120 },
  pan: { source: require('./pan.webp'), width: 120, height: 120 },
  pancake: { source: require('./pancake.webp'), width: 120, height: 120 },
  pillow: { source: require('./pillow.webp'), width: 120, height: 120 },
  pizza: { source: require('./pizza.webp'), width: 120, height: 120 },
  planet: { source: require('./planet.webp'), width: 120, height: 120 },
  rainbow: { source: require('./rainbow.webp'), width: 120, height: 120 },
  rocket: { source: require('./rocket.webp'), width: 120, height: 120 },
  school: { source: require('./school.webp'), width: 120, height: 120 },
  shell: { source: require('./shell.webp'), width: 120, height: 120 },
  shop: { source: require('./shop.webp'), width: 120, height: 120 },
  sofa: { source: require('./sofa.webp'), width: 120, height: 120 },
  spoon: { source: require('./spoon.webp'), width: 120, height: 120 },
  star: { source: require('./star.webp'), width: 120, height: 120 },
  stone: { source: require('./stone.webp'), width: 120, height: 120 },
  strawberry: { source: require('./strawberry.webp'), width: 120, height: 120 },
  sun: { source: require('./sun.webp'), width: 120, height: 120 },
  tomato: { source: require('./tomato.webp'), width: 120, height: 120 },
  tractor: { source: require('./tractor.webp'), width: 120, height: 120 },
  tree: { source: require('./tree.webp'), width: 120, height: 120 },
  truck: { source: require('./truck.webp'), width: 120, height: 120 },
  volcano: { source: require('./volcano.webp'), width: 120, height: 120 },
  water: { source: require('./water.webp'), width: 120, height: 120 },
  xylophone: { source: require('./xylophone.webp'), width: 120, height: 120 },
};
