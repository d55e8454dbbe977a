import { readFileSync } from 'node:fs';

import { expect, resize, test } from '../support/test';

const totals = (page) => () =>
  Promise.all(['left', 'right'].map((side) => page.getByTestId(`total-${side}`).textContent()));
const angle = (page) => () =>
  page.getByTestId('beam').evaluate((beam) => {
    const { a, b } = new DOMMatrix(getComputedStyle(beam).transform);
    return Math.round((Math.atan2(b, a) * 1800) / Math.PI) / 10 + 0;
  });
const landed = (page) => page.waitForTimeout(700);

test('dragged frogs tip the beam, and the same weight levels it', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('frog-balance', { ageMonths: 40 });
  await hands.drag('piece-frog-2-0', 'spot-left');
  await expect.poll(totals(page)).toEqual(['2', '0']);
  await expect.poll(angle(page)).toBe(-7.7);

  await hands.drag('piece-frog-1-0', 'spot-right');
  await expect.poll(angle(page)).toBe(-4.8);
  await hands.tap('piece-beam');
  await expect.poll(ears.heard).toContain('voices/en/heavier_side');

  await hands.drag('piece-frog-1-1', 'spot-right');
  await expect
    .poll(ears.heard)
    .toEqual(expect.arrayContaining(['sounds/croak_2', 'sounds/frog_chord', 'voices/en/the_same']));
  await expect.poll(angle(page)).toBe(0);

  await hands.drag('piece-frog-2-0', 'spot-right');
  await expect.poll(totals(page)).toEqual(['0', '4']);
  await landed(page);
  await ears.forget();
  await hands.tap('piece-total-right');
  await expect(page.getByTestId('counted-spot')).toBeVisible();
  await expect
    .poll(async () => (await ears.heard()).filter((clip) => clip.startsWith('voices')))
    .toEqual([1, 2, 3, 4].map((n) => `voices/en/number_${n}`));
});

test('a tapped frog leaps to the lighter pad, and dives off again', async ({
  page,
  hands,
  openToy,
}) => {
  await openToy('frog-balance');
  for (const frog of [0, 1, 2]) await hands.tap(`piece-frog-1-${frog}`);
  await expect.poll(totals(page)).toEqual(['2', '1']);
  await landed(page);
  await hands.tap('piece-frog-1-1');
  await expect.poll(totals(page)).toEqual(['2', '0']);
});

test('two children move two frogs at once while a palm rests', async ({ page, hands, openToy }) => {
  await openToy('frog-balance');
  await hands.down({ x: 380, y: 835 }, 0);
  await hands.down('piece-frog-1-0', 1);
  await hands.down('piece-frog-1-2', 2);
  await hands.move('spot-left', 1);
  await hands.move('spot-right', 2);
  await hands.up(1);
  await hands.up(2);
  await expect.poll(totals(page)).toEqual(['1', '1']);
});

test('a cancelled touch or a resize mid-drag puts the frog back', async ({
  page,
  hands,
  openToy,
}) => {
  await openToy('frog-balance');
  const home = await hands.pointOf('piece-frog-1-0');
  await hands.down('piece-frog-1-0');
  await hands.move('spot-left');
  await hands.cancel();
  await expect.poll(() => hands.pointOf('piece-frog-1-0')).toEqual(home);
  expect(await totals(page)()).toEqual(['0', '0']);

  await hands.drag('piece-frog-1-0', 'spot-left');
  await landed(page);
  await hands.down('piece-frog-1-0');
  await hands.move({ x: 200, y: 200 });
  await resize(page, { width: 1180, height: 820 });
  await expect.poll(totals(page)).toEqual(['1', '0']);
  await hands.up();
  await landed(page);
  await hands.drag('piece-frog-1-0', 'spot-right');
  await expect.poll(totals(page)).toEqual(['0', '1']);
});

test('the beam rocks at every touch, even while it is settling', async ({
  page,
  hands,
  openToy,
}) => {
  await openToy('frog-balance');
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let touch = 0; touch < 3; touch += 1) {
    await hands.tap('piece-beam');
    await page.clock.runFor(200);
    expect(await angle(page)()).toBeGreaterThan(1.5);
    await page.clock.runFor(1300);
  }
});

test("a visitor's weight shows once frogs balance it", async ({ page, hands, openToy }) => {
  await openToy('frog-balance', { ageMonths: 50 });
  await hands.drag('piece-visitor-duck', 'spot-left');
  await hands.drag('piece-frog-3-0', 'spot-right');
  await expect.poll(totals(page)).toEqual(['?', '3']);
  await hands.tap('piece-frog-1-0');
  await expect.poll(totals(page)).toEqual(['4', '4']);
  await expect(page.getByTestId('visitor-weight')).toBeVisible();
});

test('the pond has things to discover', async ({ page, hands, ears, openToy }) => {
  await openToy('frog-balance');
  const appears = (id) =>
    page.waitForFunction((name) => document.querySelector(`[data-testid="${name}"]`), id);
  await Promise.all([appears('tongue'), hands.tap('piece-fly')]);
  await Promise.all([appears('raindrop'), hands.tap('piece-cloud')]);
  await hands.tap('piece-lily');
  await expect(page.getByTestId('butterfly')).toBeVisible();
  await hands.tap('piece-tadpole');
  await hands.tap('piece-tadpole');
  await expect(page.getByTestId('piece-froglet')).toBeVisible();
  for (let ripple = 0; ripple < 3; ripple += 1) await hands.tap({ x: 30, y: 835 });
  await expect.poll(ears.heard).toContain('voices/en/fish');
  await hands.tap('piece-sun');
  await expect(page.getByTestId('closed-eyes')).toHaveCount(6);
});

for (const language of ['en', 'pt', 'es', 'fr', 'de', 'zh', 'ko', 'ja']) {
  test(`the frogs are counted aloud in ${language}`, async ({ page, hands, ears, openToy }) => {
    const words = JSON.parse(readFileSync(`src/i18n/play/${language}.json`, 'utf8'));
    await openToy('frog-balance', { language });
    await hands.tap('piece-frog-1-0');
    await expect(page.getByTestId('caption')).toHaveText(words.number_1);
    await expect.poll(ears.heard).toContain(`voices/${language}/number_1`);
  });
}

test('the pond holds still while the beam rocks, and then stirs again', async ({
  page,
  hands,
  openToy,
}) => {
  const loops = () =>
    page.evaluate(
      () =>
        document
          .getAnimations()
          .filter((one) => one.playState === 'running' && one.effect.getTiming().iterations > 1)
          .length,
    );
  await openToy('frog-balance');
  await expect.poll(loops).toBeGreaterThan(6);
  const atRest = await loops();
  await hands.tap('piece-beam');
  await expect.poll(loops).toBe(0);
  await expect.poll(loops).toBe(atRest);
});
