import { expect, resize, test } from '../support/test';

const DAY_MS = 86_400_000;
/** The next day on which an apple is among the things, at this hour. */
function appleDayAt(hour) {
  const now = new Date();
  const ahead =
    (7 - (Math.round(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()) / DAY_MS) % 7)) % 7;
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + ahead, hour);
}

const totals = (page) => () =>
  Promise.all(['left', 'right'].map((side) => page.getByTestId(`total-${side}`).textContent()));
const angle = (page) => () =>
  page.getByTestId('beam').evaluate((beam) => {
    const { a, b } = new DOMMatrix(getComputedStyle(beam).transform);
    return Math.round((Math.atan2(b, a) * 180) / Math.PI) + 0;
  });
const spoken = (ears) => async () =>
  (await ears.heard()).flatMap((clip) => clip.match(/^voices\/\w+\/(.*)/)?.[1] ?? []).join(' ');
const landed = (page) => page.waitForTimeout(600);

test.use({ viewport: { width: 360, height: 640 } });

test('at two a tapped frog goes to the nearer pad, and every finger is its own', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('frog-balance', { language: 'ko' });
  await hands.tap('piece-frog-1-0');
  await expect.poll(spoken(ears)).toBe('number_1 heavy light');
  await hands.tap('piece-frog-1-2');
  await expect.poll(totals(page)).toEqual(['2', '0']);
  await hands.tap('piece-frog-1-2');
  await expect.poll(totals(page)).toEqual(['1', '0']);

  await hands.down({ x: 355, y: 636 }, 0);
  await hands.down('piece-frog-1-4', 1);
  await hands.down('piece-frog-1-3', 2);
  await hands.move('spot-right', 1);
  await hands.move('spot-left', 2);
  await hands.up(1);
  await hands.up(2);
  await hands.up(0);
  await expect.poll(totals(page)).toEqual(['2', '1']);

  const home = await hands.pointOf('piece-frog-1-5');
  await hands.down('piece-frog-1-5');
  await hands.move('spot-right');
  await hands.cancel();
  await expect.poll(() => hands.pointOf('piece-frog-1-5')).toEqual(home);

  const topOfTheWater = { x: 215, y: 388 };
  await hands.drag('piece-frog-1-4', topOfTheWater);
  await landed(page);
  expect(await totals(page)()).toEqual(['2', '0']);

  await hands.down('piece-frog-1-0');
  await hands.move({ x: 200, y: 120 });
  await expect.poll(totals(page)).toEqual(['1', '0']);
  await resize(page, { width: 1180, height: 820 });
  await expect.poll(totals(page)).toEqual(['2', '0']);
});

test('from three one tap picks and a second places, and a level beam says the sum', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('frog-balance', { ageMonths: 36 });
  await hands.tap('piece-frog-2-0');
  await expect(page.getByTestId('picked')).toBeVisible();
  expect(await totals(page)()).toEqual(['0', '0']);
  await hands.tap('spot-right');
  await expect.poll(angle(page)).toBe(8);
  await hands.tap('piece-pad-left');
  await expect(page.getByTestId('caption')).toHaveText('This side is lighter.');

  await hands.drag('piece-frog-3-0', 'spot-left');
  await expect.poll(totals(page)).toEqual(['3', '2']);
  await hands.drag('piece-frog-1-0', 'spot-right');
  await expect.poll(spoken(ears)).toContain('number_2 and number_1 number_3 the_same');
  await expect.poll(angle(page)).toBe(0);

  await ears.forget();
  await hands.tap('piece-total-right');
  await expect(page.getByTestId('counted-spot')).toBeVisible();
  await expect.poll(spoken(ears)).toBe('number_1 number_2 number_3');

  await hands.tap('piece-frog-3-0');
  await hands.tap('spot-water');
  await expect.poll(totals(page)).toEqual(['0', '3']);
});

test('a resting finger reveals nothing, and the pond is kept until a new day', async ({
  page,
  hands,
  openToy,
}) => {
  const comeBackOn = async (time) => {
    await page.clock.setSystemTime(time);
    await page.reload();
    await hands.tap('toy-frog-balance');
  };
  await page.clock.setSystemTime(appleDayAt(9));
  await openToy('frog-balance', { ageMonths: 50 });
  await hands.drag('piece-frog-1-0', 'spot-right');
  await hands.drag('piece-frog-5-0', 'spot-right');
  await hands.drag('piece-thing-apple', 'spot-left');
  await expect.poll(totals(page)).toEqual(['?', '6']);
  await landed(page);
  await hands.down('piece-frog-1-0');
  await landed(page);
  expect(await totals(page)()).toEqual(['?', '6']);
  await hands.move({ x: 180, y: 520 });
  await expect.poll(totals(page)).toEqual(['5', '5']);
  await hands.up();
  await expect(page.getByTestId('weight-apple')).toBeVisible();

  await hands.drag('piece-thing-balloon', 'spot-right');
  await expect.poll(angle(page)).toBe(-5);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/right.{1,40}balloon/);
  await comeBackOn(appleDayAt(18));
  await expect.poll(totals(page)).toEqual(['5', '?']);
  await comeBackOn(appleDayAt(18 + 24));
  await expect.poll(async () => (await totals(page)()).sort().join()).toMatch(/^0,[67?]$/);
});

test('the pond has things to discover, and stays alive while the beam rocks', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  const appears = (id) =>
    page.waitForFunction((name) => document.querySelector(`[data-testid="${name}"]`), id);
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
  const rocks = page.waitForFunction(() => {
    const beam = document.querySelector('[data-testid="beam"]');
    return new DOMMatrix(getComputedStyle(beam).transform).b > 0.01;
  });
  await Promise.all([rocks, hands.tap('piece-beam')]);
  expect(await loops()).toBe(atRest);

  await Promise.all([appears('tongue'), hands.tap('piece-fly')]);
  await Promise.all([appears('shower'), hands.tap('piece-cloud')]);
  await hands.tap('piece-lily');
  await expect(page.getByTestId('butterfly')).toBeVisible();
  await hands.tap('piece-tadpole');
  await hands.tap('piece-tadpole');
  await expect(page.getByTestId('piece-froglet')).toBeVisible();
  await resize(page, { width: 390, height: 844 });
  for (let ripple = 0; ripple < 3; ripple += 1) await hands.tap({ x: 4, y: 842 });
  await expect.poll(ears.heard).toContain('voices/en/fish');
  await hands.tap('piece-sun');
  await expect(page.locator('img[src*="_asleep"]')).toHaveCount(6);
});
