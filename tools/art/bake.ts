// Usage: npm run art [-- set ...]. Bakes the drawings that changed and rewrites each set's index.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { renderOnPaper } from './paper';
import { BAKED, DRAWINGS, namesIn } from './paths';
import { silhouetteOf } from './silhouette';

interface Baked {
  hash: string;
  width: number;
  height: number;
}

async function indexSource(set: string, sprites: Record<string, Baked>): Promise<string> {
  const camel = set.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase());
  const typeName = `${camel.charAt(0).toUpperCase()}${camel.slice(1)}ArtName`;
  const entries = Object.entries(sprites);
  // A getter, so that only the pictures on screen cost their module's start.
  const rows = entries.map(async ([name, { width, height }]) => {
    const silhouette = await silhouetteOf(path.join(BAKED, set, `${name}.webp`));
    const source = `get source() { return require('./${name}.webp'); }`;
    return `  ${name}: { width: ${width}, height: ${height}, silhouette: '${silhouette}', ${source} },`;
  });
  return [
    '// Made by `npm run art`.',
    "import type { Art } from '@/components/common/Picture';",
    `export type ${typeName} =`,
    ...entries.map(([name]) => `  | '${name}'`),
    `export const ${camel}Art: Record<${typeName}, Art> = {`,
    ...(await Promise.all(rows)),
    '};\n',
  ].join('\n');
}

async function bakeSet(set: string): Promise<void> {
  const source = path.join(DRAWINGS, set);
  const target = path.join(BAKED, set);
  const ledger = path.join(source, 'baked.json');
  const before: Record<string, Baked> = existsSync(ledger)
    ? JSON.parse(readFileSync(ledger, 'utf8'))
    : {};
  const sprites: Record<string, Baked> = {};
  mkdirSync(target, { recursive: true });

  for (const name of namesIn(source, '.svg')) {
    const drawing = readFileSync(path.join(source, `${name}.svg`), 'utf8');
    const hash = createHash('sha256').update(drawing).digest('hex').slice(0, 12);
    const file = path.join(target, `${name}.webp`);
    const known = before[name];
    if (known?.hash === hash && existsSync(file)) {
      sprites[name] = known;
      continue;
    }
    console.log(`${set}/${name}`);
    const { png, width, height } = renderOnPaper(drawing);
    await sharp(png).webp({ quality: 78, alphaQuality: 80 }).toFile(file);
    sprites[name] = { hash, width, height };
  }

  for (const name of namesIn(target, '.webp').filter((baked) => !(baked in sprites))) {
    rmSync(path.join(target, `${name}.webp`));
  }
  writeFileSync(ledger, `${JSON.stringify(sprites, null, 2)}\n`);
  writeFileSync(path.join(target, 'index.ts'), await indexSource(set, sprites));
}

async function main(): Promise<void> {
  const chosen = process.argv.slice(2);
  for (const set of chosen.length > 0 ? chosen : readdirSync(DRAWINGS)) await bakeSet(set);
}

void main();
