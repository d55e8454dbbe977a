import { TOY_IDS } from '../src/rules/catalogue';

import { storeFamily } from './support/family';
import { Monkey, watchForEscapes } from './support/monkey';
import { RESTING } from './support/records';
import { expect, test } from './support/test';
import { piecesOn } from './support/toyRoom';

// Every toy meets a monkey on the stand-in phone. These try the browser's own handling of fingers.
const TOYS = process.env.MONKEY_TOUCHES ? TOY_IDS : ['frog-balance', 'farm', 'crayons'];
const TOUCHES = Math.ceil(Number(process.env.MONKEY_TOUCHES ?? 250) / (TOYS.length + 2));
const SEED = Number(process.env.MONKEY_SEED ?? 1);

// What only a grown-up may change. Rotation moves by itself, and a drawing is the child's own.
const grownUpsChoices = () =>
  ['settings', 'play-time', 'entitlement', 'profile/p0'].map((name) => {
    const { rotation, checkedAt, ...data } =
      JSON.parse(localStorage.getItem(`toyroom/${name}`))?.data ?? {};
    return name === 'entitlement' ? !!data.active : data;
  });

async function hammer({ page, hands, ears }, screen, seed, open) {
  test.setTimeout(90_000 + TOUCHES * 400);
  const monkey = new Monkey(hands, SEED * 1000 + seed);
  const inFront = page.getByTestId(screen);

  while (monkey.touches < TOUCHES) {
    await open();
    await expect(inFront).toBeVisible();
    const before = await page.evaluate(grownUpsChoices);
    await page.evaluate(watchForEscapes);
    do await monkey.flurry();
    while (monkey.touches < TOUCHES && (await inFront.isVisible()));
    await monkey.letGo();
    await monkey.hands.catchUp();
    expect(await page.evaluate(() => window.escapes), 'left without a full hold').toEqual([]);
    expect(await page.evaluate(grownUpsChoices)).toEqual(before);
  }

  await expect(page.getByTestId('hold-ring')).toHaveCount(0);
  await expect(page.getByTestId('in-hand'), 'still in hand').toHaveCount(0);
  await expect.poll(ears.sounding, { message: 'still sounding', timeout: 30_000 }).toEqual([]);
  expect((await piecesOn(page)).filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
}

test('a monkey on the shelf', async ({ page, hands, ears }) => {
  await storeFamily(page, { plan: null });
  await hammer({ page, hands, ears }, 'screen-home', 98, () => page.goto('/'));
});

test('a monkey on Rest', async ({ page, hands, ears }) => {
  await storeFamily(page, { records: { 'play-time': RESTING } });
  await hammer({ page, hands, ears }, 'screen-rest', 99, () => page.goto('/'));
});

// From three a tapped piece stays in hand until it is placed, which would hide one that is stuck.
TOYS.forEach((id, index) => {
  test(`a monkey in ${id}`, async ({ page, hands, ears, openToy }) => {
    await hammer({ page, hands, ears }, 'screen-toy', index, () => openToy(id, { ageMonths: 30 }));
  });
});
