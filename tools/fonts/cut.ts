import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';

import { charactersFor } from './characters';
import { FACES, type Face } from './faces';
import { setLineBox } from './lineBox';
import { rename } from './rename';

const ROOT = path.resolve(__dirname, '../..');
// No ligatures: a child must see the f and the i of "fish" apart.
const OPTIONS = { targetFormat: 'sfnt' as const, keepFeatures: ['kern'], noHinting: true };

async function cut(name: string, face: Face): Promise<void> {
  const characters = charactersFor(face);
  const whole = readFileSync(path.join(ROOT, 'node_modules', face.file));
  const subset = await subsetFont(whole, characters.join(''), OPTIONS);
  const { copyright, unitsPerEm } = create(subset) as Font;
  const font = rename(subset, `ToyRoom-${name}`, copyright);
  if (face.lineBox) setLineBox(font, face.lineBox, unitsPerEm);
  writeFileSync(path.join(ROOT, 'assets/fonts', `${name}.ttf`), font);
  console.log(`${name}: ${characters.length} characters, ${Math.round(font.length / 1000)} kB`);
}

async function main(): Promise<void> {
  for (const [name, face] of Object.entries(FACES)) await cut(name, face);
}

void main();
