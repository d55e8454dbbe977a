// Usage: npm run screenshots. Remakes the pictures in docs/ from the web export.
import path from 'node:path';

import type { Browser } from '@playwright/test';
import sharp from 'sharp';

import { storeFamily, type Family } from '../e2e/support/family';
import { Hands } from '../e2e/support/hands';
import { colours } from '../src/constants/theme';
import { TOY_IDS } from '../src/rules/catalogue';

import { exportAndServe, launch, ROOT } from './bench/browser/site';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };
const GAP = 12;

interface Shot {
  family: Family;
  taps: string[];
}

function toy(id: string, ageMonths: number, ...pieces: string[]): Shot {
  return {
    family: { toys: [id], ageMonths },
    taps: [`toy-${id}`, ...pieces.map((piece) => `piece-${piece}`)],
  };
}

async function shoot(
  browser: Browser,
  address: string,
  viewport: typeof PHONE,
  { family, taps }: Shot,
): Promise<Buffer> {
  const page = await browser.newPage({ viewport, hasTouch: true, reducedMotion: 'reduce' });
  const hands = await Hands.on(page);
  await storeFamily(page, family);
  await page.goto(address);
  for (const place of taps) await hands.tap(place);
  await page.waitForTimeout(taps.length > 1 ? 4500 : 1200);
  const picture = await page.screenshot();
  await page.close();
  return picture;
}

async function main(): Promise<void> {
  const address = await exportAndServe(ROOT);
  const browser = await launch();

  async function sheet(
    name: string,
    shots: Shot[],
    window: typeof PHONE,
    columns: number,
    width: number,
  ): Promise<void> {
    const height = Math.round((width * window.height) / window.width);
    const cells: sharp.OverlayOptions[] = [];
    for (const [index, shot] of shots.entries()) {
      const input = await sharp(await shoot(browser, address, window, shot))
        .resize(width, height)
        .toBuffer();
      cells.push({
        input,
        left: GAP + (index % columns) * (width + GAP),
        top: GAP + Math.floor(index / columns) * (height + GAP),
      });
    }
    const size = {
      width: GAP + columns * (width + GAP),
      height: GAP + Math.ceil(shots.length / columns) * (height + GAP),
    };
    await sharp({ create: { ...size, channels: 3, background: colours.card } })
      .composite(cells)
      .toFile(path.join(ROOT, 'docs', `${name}.webp`));
  }

  const shelf = { family: { ageMonths: 30 }, taps: [] };
  const frogs = toy('frog-balance', 40, 'frog-3-0', 'frog-1-0', 'frog-1-1', 'frog-2-0');
  const everyToy = TOY_IDS.map((id) => toy(id, 30));
  await sheet('screens', [shelf, frogs, toy('letter-sounds', 30), toy('words', 40)], PHONE, 4, 390);
  await sheet('toys-phone', everyToy, PHONE, 10, 190);
  await sheet('toys-tablet', everyToy, TABLET, 5, 390);
  await browser.close();
}

void main();
