// Usage: npm run art:icons. Writes the launcher, splash and browser icons from the frog drawing.
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { renderOnPaper } from './paper';
import { APP_IMAGES, DRAWINGS } from './paths';

const SIZE = 1024;
// Android may mask all but a circle 66/108 of the icon across; the frog's feet must stay inside.
const ADAPTIVE_FROG = 440;
const DARKEST_KEPT = 105;

// The sheets overhang the box so that no cut edge shows.
const POND = `<svg viewBox="0 0 120 120">
  <rect fill="sky" x="-4" y="-4" width="128" height="128"/>
  <path fill="water" d="M-4 74q32-10 64-2t64-4v56H-4Z"/>
  <ellipse fill="pine" cx="60" cy="98" rx="50" ry="13"/>
</svg>`;

const frogDrawing = readFileSync(path.join(DRAWINGS, 'creatures/frog.svg'), 'utf8');

function frog(pixels: number): Buffer {
  return renderOnPaper(frogDrawing, pixels).png;
}

async function write(name: string, image: sharp.Sharp): Promise<void> {
  await image.png({ palette: true }).toFile(path.join(APP_IMAGES, `${name}.png`));
}

/** Android tints a themed icon by its alpha alone, so the frog's darkest marks become holes. */
async function stencilOf(file: string): Promise<sharp.Sharp> {
  const light = await sharp(file).flatten({ background: '#000' }).greyscale().png().toBuffer();
  const alpha = await sharp(light)
    .median(5)
    .threshold(DARKEST_KEPT)
    .extractChannel(0)
    .png()
    .toBuffer();
  const black = { width: SIZE, height: SIZE, channels: 3, background: '#000' } as const;
  return sharp({ create: black }).joinChannel(
    await sharp(alpha).blur(1).extractChannel(0).png().toBuffer(),
  );
}

async function main(): Promise<void> {
  mkdirSync(APP_IMAGES, { recursive: true });
  const frogOnPond = await sharp(renderOnPaper(POND, SIZE).png)
    .composite([{ input: frog(760) }])
    .toBuffer();
  const clear = sharp({ create: { width: SIZE, height: SIZE, channels: 4, background: '#0000' } });

  // The App Store refuses an icon with an alpha channel.
  await write('icon', sharp(frogOnPond).removeAlpha());
  await write('adaptive_icon', clear.composite([{ input: frog(ADAPTIVE_FROG) }]));
  await write('monochrome_icon', await stencilOf(path.join(APP_IMAGES, 'adaptive_icon.png')));
  await write('splash_icon', sharp(frog(600)));
  await write('favicon', sharp(frog(96)));
}

void main();
