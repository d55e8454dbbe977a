import { TOY_IDS } from '../src/rules/catalogue';

import { expect, test } from './grownups/grownup';
import { LIFETIME, profileRecord, storeFamily } from './support/family';
import { resize, WINDOWS } from './support/test';

const DAY = 24 * 60 * 60_000;
const PHONE_ON_ITS_SIDE = { width: 844, height: 390 };

async function expectShelf(page, ids) {
  const tiles = () =>
    page.getByTestId(/^toy-/).evaluateAll((nodes) => nodes.map((node) => node.dataset.testid));
  await expect.poll(tiles).toEqual(ids.map((id) => `toy-${id}`));
}

/** Those that are off screen, too small for a child, or have their name cut short. */
function misfits(page, ids) {
  return page.getByTestId(ids).evaluateAll((nodes) =>
    nodes
      .filter((node) => {
        const { left, top, right, bottom, width, height } = node.getBoundingClientRect();
        const name = node.querySelector('[dir]');
        const outside = left < 0 || top < 0 || right > innerWidth || bottom > innerHeight;
        return outside || Math.min(width, height) < 64 || name.scrollWidth > name.clientWidth;
      })
      .map((node) => node.textContent),
  );
}

async function expectToFitEveryWindow(page, ids) {
  for (const size of [...WINDOWS, PHONE_ON_ITS_SIDE]) {
    await resize(page, size);
    await expect.poll(() => misfits(page, ids)).toEqual([]);
  }
}

for (const locale of ['de-DE', 'ja-JP']) {
  test.describe(locale, () => {
    test.use({ locale });
    test('check 3: twenty toys rotate between cold starts, and each shelf fits', async ({
      page,
      grownup,
    }) => {
      await grownup.arrive({ toys: TOY_IDS });
      await expectShelf(page, TOY_IDS.slice(0, 15));
      await expectToFitEveryWindow(page, /^toy-/);
      await page.reload();
      await expectShelf(page, [...TOY_IDS.slice(15), ...TOY_IDS.slice(0, 10)]);
      await expectToFitEveryWindow(page, /^toy-/);
    });
  });
}

test('check 10: a locked toy only chimes', async ({ page, hands, ears, grownup }) => {
  await grownup.arrive({ plan: null });
  await grownup.sees('lock-farm');
  const before = await page.locator('body').innerText();
  await hands.tap('toy-farm');
  await expect.poll(ears.heardWithTaps).toEqual(['sounds/lock_chime']);
  expect(await page.locator('body').innerText()).toBe(before);
});

test('check 11: a monthly plan checked yesterday plays offline', async ({ hands, grownup }) => {
  const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();
  const monthly = {
    kind: 'monthly',
    productId: 'monthly',
    checkedAt: inDays(-1),
    expiresAt: inDays(20),
  };
  await grownup.arrive({ plan: { ...LIFETIME, ...monthly }, store: { offline: true } });
  await hands.tap('toy-farm');
  await grownup.sees('piece-cow');
});

test('an empty shelf asks for a grown-up, who can get in', async ({ grownup }) => {
  await grownup.arrive({ toys: [] });
  await grownup.reads('screen-home', 'Ask a grown-up to choose toys');
  await grownup.holdUntil('hold-grownups', 'screen-gate');
});

test('the picker shows twenty children, and holding the avatar brings it back', async ({
  page,
  hands,
  grownup,
}) => {
  const records = Object.fromEntries(
    [...Array(20).keys()].map((index) => [
      `profile/p${index}`,
      profileRecord({ index, name: `Kid ${index}`, ageMonths: 3 * index }),
    ]),
  );
  await storeFamily(page, { records });
  await page.goto('/');
  await expect(page.getByTestId(/^pick-/)).toHaveCount(20);
  await expectToFitEveryWindow(page, /^pick-/);
  await hands.tap('pick-19');
  await grownup.reads('child-name', 'Kid 19');
  await grownup.sees('toy-rocket');
  await grownup.holdUntil('hold-profile', 'screen-picker');
  await hands.tap('pick-1');
  await grownup.sees('toy-peekaboo');
});
