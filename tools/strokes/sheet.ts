import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import { openSync, type Font } from 'fontkit';

import { alphabets } from '@/i18n/alphabets';
import { capitalOf } from '@/toys/letter-sounds/cards';
import { pathOf } from '@/toys/letter-sounds/strokes/curve';
import { BOARD, boundsOf, glyphOf, type Glyph } from '@/toys/letter-sounds/strokes/glyph';
import type { Point } from '@/utils/geometry';

import { FACES } from '../fonts/faces';

const ROOT = path.resolve(__dirname, '../..');
const COLUMNS = 8;
const INKS = ['#d22', '#16c', '#181', '#b60', '#a2b', '#088', '#555'];

/** The font's letters, stretched to the box of the strokes. */
function printed(text: string, font: Font, glyph: Glyph): string {
  const run = font.layout(text);
  const box = boundsOf(glyph.strokes.flat());
  const across = (box.width + glyph.pen) / run.bbox.width;
  const down = (box.height + glyph.pen) / run.bbox.height;
  let left = -run.bbox.minX;
  const outlines = run.glyphs.map((letter, index) => {
    const outline = letter.path.translate(left, -run.bbox.maxY).toSVG();
    left += run.positions[index]?.xAdvance ?? 0;
    return outline;
  });
  const corner = `${box.x - glyph.pen / 2} ${box.y - glyph.pen / 2}`;
  return `<path fill="#ccc" transform="translate(${corner}) scale(${across} ${-down})" d="${outlines.join('')}"/>`;
}

function numbered(stroke: readonly Point[], index: number, pen: number): string {
  const ink = INKS[index % INKS.length];
  const line = `d="${pathOf([stroke])}" fill="none" stroke="${ink}"`;
  const { x = 0, y = 0 } = stroke[0] ?? {};
  return `<path ${line} stroke-width="${pen}" opacity=".16"/><path ${line} stroke-width="3"/>
    <circle cx="${x}" cy="${y}" r="12" fill="${ink}"/>
    <text x="${x}" y="${y + 7}" font-size="20" text-anchor="middle" fill="#fff">${index + 1}</text>`;
}

mkdirSync(path.join(ROOT, 'out'), { recursive: true });
for (const [name, face] of Object.entries(FACES)) {
  if (face.languages.length === 0) continue;
  const font = openSync(path.join(ROOT, 'assets/fonts', `${name}.ttf`)) as Font;
  const cards = face.languages.flatMap((language) => alphabets[language].cards);
  const cells = [...new Set(cards.flatMap(({ text }) => [text, capitalOf(text) ?? text]))].map(
    (text, place) => {
      const glyph = glyphOf(text);
      const strokes = glyph.strokes.map((stroke, index) => numbered(stroke, index, glyph.pen));
      const corner = `${(place % COLUMNS) * BOARD} ${Math.floor(place / COLUMNS) * BOARD}`;
      return `<g transform="translate(${corner})">${printed(text, font, glyph)}${strokes.join('')}</g>`;
    },
  );
  const size = `width="${COLUMNS * BOARD}" height="${Math.ceil(cells.length / COLUMNS) * BOARD}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} stroke-linecap="round" stroke-linejoin="round">${cells.join('')}</svg>`;
  const file = path.join(ROOT, 'out', `strokes-${name}.png`);
  writeFileSync(file, new Resvg(svg, { background: '#fff' }).render().asPng());
  console.log(file);
}
