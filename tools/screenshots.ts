// Usage: npm run screenshots. Remakes the pictures in docs/ from the web export.
import path from 'node:path';

import type { Browser, Page } from '@playwright/test';
import sharp from 'sharp';

import { storeFamily, type Family } from '../e2e/support/family';
import { Hands } from '../e2e/support/hands';
import { colours } from '../src/constants/theme';
import { TOY_IDS } from '../src/rules/catalogue';

import { exportAndServe, launch, ROOT } from './bench/browser/site';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };
const GAP = 12;
const BETWEEN_TAPS_MS = 1000;
const SETTLES_IN_MS = 1200;

interface Shot {
  /** Without one, the app is new. */
  family?: Family;
  play: (page: Page, hands: Hands) => Promise<unknown>;
}

async function tapInTurn(page: Page, hands: Hands, ids: string[]): Promise<void> {
  for (const id of ids) {
    await hands.tap(id);
    await page.waitForTimeout(BETWEEN_TAPS_MS);
  }
}

/** Through the hold and the gate. `taps` are on the grown-ups list. */
function grownUps(...taps: string[]): Shot {
  return {
    family: { ageMonths: 30, plan: taps.includes('open-plans') ? null : undefined },
    async play(page, hands) {
      await hands.hold('hold-grownups', 2300);
      await page.waitForTimeout(BETWEEN_TAPS_MS);
      const question = await page.getByTestId('gate-question').innerText();
      const [left = 0, right = 0] = (question.match(/\d+/g) ?? []).map(Number);
      const answers = await page.getByTestId(/^gate-answer-/).allTextContents();
      await tapInTurn(page, hands, [`gate-answer-${answers.indexOf(`${left * right}`)}`, ...taps]);
    },
  };
}

function toy(id: string, ageMonths: number, ...taps: string[]): Shot {
  return {
    family: { toys: [id], ageMonths },
    play: (page, hands) => tapInTurn(page, hands, [`toy-${id}`, ...taps]),
  };
}

async function shoot(
  browser: Browser,
  address: string,
  viewport: typeof PHONE,
  { family, play }: Shot,
): Promise<Buffer> {
  const page = await browser.newPage({ viewport, hasTouch: true, reducedMotion: 'reduce' });
  const hands = await Hands.on(page);
  if (family) await storeFamily(page, family);
  await page.goto(address);
  await play(page, hands);
  await page.waitForTimeout(SETTLES_IN_MS);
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

  const welcome = { play: () => Promise.resolve() };
  const shelf = { ...welcome, family: { ageMonths: 30 } };
  const frogs = toy(
    'frog-balance',
    40,
    'piece-frog-3-0',
    'spot-left',
    'piece-frog-2-0',
    'spot-right',
  );
  const everyToy = TOY_IDS.map((id) => toy(id, 30));
  await sheet('screens', [shelf, frogs, toy('letter-sounds', 30), toy('words', 40)], PHONE, 4, 390);
  const adults = [welcome, grownUps(), grownUps('open-toys'), grownUps('open-plans')];
  await sheet('grown-ups', adults, PHONE, 4, 390);
  await sheet('toys-phone', everyToy, PHONE, 10, 190);
  await sheet('toys-tablet', everyToy, TABLET, 5, 390);
  await browser.close();
}

void main();
