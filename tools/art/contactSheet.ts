// Usage: npm run art:sheet -- set [name ...]. Writes out/<set>-<page>.png, every sprite labelled.
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { colours } from '../../src/constants/theme';

import { BAKED, namesIn, SCRATCH } from './paths';

const CELL = 180;
const LABEL = 24;
const COLUMNS = 8;
const PER_PAGE = 40;

async function cell(set: string, name: string, index: number): Promise<sharp.OverlayOptions[]> {
  const left = (index % COLUMNS) * CELL;
  const top = Math.floor(index / COLUMNS) * (CELL + LABEL);
  const sprite = await sharp(path.join(BAKED, set, `${name}.webp`))
    .resize(CELL, CELL, { fit: 'contain', background: '#0000' })
    .png()
    .toBuffer();
  const label = `<svg width="${CELL}" height="${LABEL}"><text x="50%" y="16" font-size="15" font-family="sans-serif" text-anchor="middle">${name}</text></svg>`;
  return [
    { input: sprite, left, top },
    { input: Buffer.from(label), left, top: top + CELL },
  ];
}

async function main(): Promise<void> {
  const [set, ...chosen] = process.argv.slice(2);
  if (!set) throw new Error('Name a set of drawings.');
  const names = chosen.length > 0 ? chosen : namesIn(path.join(BAKED, set), '.webp');
  mkdirSync(SCRATCH, { recursive: true });

  for (let page = 0; page * PER_PAGE < names.length; page += 1) {
    const shown = names.slice(page * PER_PAGE, (page + 1) * PER_PAGE);
    const cells = await Promise.all(shown.map((name, index) => cell(set, name, index)));
    const file = path.join(SCRATCH, `${set}-${page + 1}.png`);
    const height = Math.ceil(shown.length / COLUMNS) * (CELL + LABEL);
    await sharp({ create: { width: COLUMNS * CELL, height, channels: 3, background: colours.sky } })
      .composite(cells.flat())
      .toFile(file);
    console.log(file);
  }
}

void main();
