export const FOODS = ['strawberry', 'banana', 'blueberry', 'milk', 'chocolate'] as const;
/** Among a bowl's contents, it follows the helpings that have been stirred. */
export const STIRRED = 'stirred';
/** With this many milks to each other helping, a drink looks white. Short of it, colour shows well. */
const DROWNED = 5;

type Food = (typeof FOODS)[number];
type Rgb = readonly [number, number, number];

export interface Mixture {
  colour: string;
  word: `colour_${(typeof CORNERS)[number][0] | 'pink'}`;
}

// The painter's cube, in which yellow and blue make green. Red adds 1, yellow 2 and blue 4.
const CORNERS = [
  ['white', [255, 253, 246]],
  ['red', [220, 76, 70]],
  ['yellow', [246, 212, 80]],
  ['orange', [240, 148, 62]],
  ['blue', [74, 124, 200]],
  ['purple', [142, 92, 176]],
  ['green', [96, 172, 96]],
  ['brown', [130, 92, 62]],
] as const;
const [[, MILK], , , , , , , [, CHOCOLATE]] = CORNERS;

function blend(parts: (readonly [Rgb, number])[]): Rgb {
  const whole = parts.reduce((sum, [, weight]) => sum + weight, 0);
  const channel = (index: 0 | 1 | 2): number =>
    Math.round(parts.reduce((sum, [rgb, weight]) => sum + rgb[index] * weight, 0) / whole);
  return [channel(0), channel(1), channel(2)];
}

/** What some helpings of food look like once stirred, and what to call that colour. */
export function mix(foods: readonly string[]): Mixture {
  const amount = (food: Food): number => foods.filter((other) => other === food).length;
  const fruit = [amount('strawberry'), amount('banana'), amount('blueberry')];
  const strengths = fruit.map((helpings) => helpings / Math.max(1, ...fruit));
  const nearness = (corner: number): number =>
    strengths.reduce(
      (product, strength, bit) => product * (corner & (1 << bit) ? strength : 1 - strength),
      1,
    );
  const juice = blend(CORNERS.map(([, rgb], corner) => [rgb, nearness(corner)]));
  const helpings = fruit.reduce((sum, count) => sum + count);
  const [milk, chocolate] = [amount('milk'), amount('chocolate')];
  const isWhite = milk >= DROWNED * (helpings + chocolate);
  const rgb = blend([
    [juice, helpings],
    [MILK, isWhite ? 2 * milk : Math.min(milk, helpings + chocolate)],
    [CHOCOLATE, chocolate],
  ]);

  const corner = strengths.reduce(
    (sum, strength, bit) => sum + (strength >= 0.5 ? 1 << bit : 0),
    0,
  );
  const hue = chocolate >= helpings ? 'brown' : (CORNERS[corner]?.[0] ?? 'brown');
  const name = isWhite ? 'white' : hue === 'red' && milk * 2 >= helpings ? 'pink' : hue;
  return { colour: `rgb(${rgb.join(', ')})`, word: `colour_${name}` };
}
