import * as fc from 'fast-check';

import { GATE_TRIES } from '../../src/rules/gate';
import { gapTo } from '../../src/utils/geometry';
import { resize, WINDOWS } from '../support/test';

import { expect, test } from './grownup';

const OUTSIDE = { x: 30, y: 40 };

test.beforeEach(async ({ page, grownup }) => {
  await page.clock.install();
  await grownup.arrive();
  await grownup.holdUntil('hold-grownups', 'screen-gate');
});

test('check 5: three wrong answers lock it for 30 s, restart or not', async ({ page, grownup }) => {
  for (let tries = 0; tries < 3; tries += 1)
    await grownup.tap((await grownup.readQuestion()).wrong);
  await grownup.sees('gate-locked');
  await expect(page.getByTestId('gate-question')).toBeHidden();

  await page.reload();
  await grownup.holdUntil('hold-grownups', 'gate-locked');
  await page.clock.fastForward(30_000);
  await grownup.passGate();
  await grownup.sees('screen-grownups');
});

test('a touch outside the card closes it, and opens no toy beneath', async ({
  page,
  hands,
  grownup,
}) => {
  await hands.tap({ x: 195, y: 740 });
  await grownup.sees('screen-home');
  await page.waitForTimeout(400);
  await grownup.sees('screen-home');
});

test('a second finger cannot answer, and closes it from outside', async ({
  page,
  hands,
  grownup,
}) => {
  const { right } = await grownup.readQuestion();
  await hands.down('gate-question', 1);
  await hands.tap(right);
  await page.waitForTimeout(400);
  await grownup.sees('screen-gate');
  await hands.tap(OUTSIDE);
  await grownup.sees('screen-home');
});

test('an answer in the first half second is ignored', async ({ page, grownup }) => {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await grownup.tap((await grownup.readQuestion()).wrong);
  const { right } = await grownup.readQuestion();
  await grownup.tap(right);
  await grownup.sees('gate-question');
  await page.clock.resume();
  await grownup.passGate();
  await grownup.sees('screen-grownups');
});

test('random taps pass in under 5% of openings', async ({ page }) => {
  const openings = 20_000;
  const chances = fc.sample(fc.noBias(fc.nat(9999)), { seed: 1, numRuns: 200_000 });

  for (const window of WINDOWS) {
    await resize(page, window);
    const card = await page.getByTestId('gate-card').boundingBox();
    const buttons = await page.getByTestId(/^gate-answer-/).all();
    const answers = await Promise.all(buttons.map((button) => button.boundingBox()));
    let drawn = 0;
    const below = (limit) => (chances[drawn++] / 10_000) * limit;

    // The luckiest child: one finger, never too quick, never on Cancel, and all tries left.
    const getsThrough = () => {
      for (let wrong = 0; wrong < GATE_TRIES;) {
        const tap = { x: below(window.width), y: below(window.height) };
        if (gapTo(card, tap) > 0) return false;
        const hit = answers.findIndex((box) => gapTo(box, tap) === 0);
        if (hit === Math.floor(below(4))) return true;
        if (hit >= 0) wrong += 1;
      }
      return false;
    };

    const share = Array.from({ length: openings }, getsThrough).filter(Boolean).length / openings;
    console.log(`Gate, ${window.width}×${window.height}: ${(100 * share).toFixed(1)}% pass`);
    expect(share).toBeGreaterThan(0);
    expect(share).toBeLessThan(0.05);
  }
});
