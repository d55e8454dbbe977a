import { colours, tints } from './theme';

const PALETTE = { ...colours, ...tints };

function luminance(name) {
  const [red, green, blue] = PALETTE[name]
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

// Axe cannot judge text over the paper grain or a plank, so the pairs are checked here.
test.each([
  ['page', ['ink', 'outline', 'detail', 'forest']],
  ['paper', ['outline', 'detail']],
  ['card', ['ink', 'outline', 'detail', 'pine', 'brick']],
  ['plank', ['plankText']],
  ['plankGrain', ['plankText']],
  ['pine', ['paper', 'card']],
  ['amberWash', ['amber']],
  ['pineWash', ['forest', 'outline']],
  ['brickWash', ['brick']],
])('text on %s keeps 4.5:1', (ground, texts) => {
  for (const text of texts) {
    const [dark, light] = [luminance(ground), luminance(text)].sort((one, other) => one - other);
    expect((light + 0.05) / (dark + 0.05)).toBeGreaterThanOrEqual(4.5);
  }
});
