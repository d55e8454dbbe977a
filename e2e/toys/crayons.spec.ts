import { expect, test } from '../support/test';

const inks = (page) => () =>
  page
    .locator('[data-testid="drawing"] path')
    .evaluateAll((paths) => new Set(paths.map((path) => path.getAttribute('stroke'))).size);

test('two fingers draw at once, and the drawing outlives a restart and a slip', async ({
  page,
  hands,
  openToy,
}) => {
  await openToy('crayons');
  await hands.down({ x: 80, y: 200 }, 1);
  await hands.tap('piece-crayon-blue');
  await hands.down({ x: 300, y: 200 }, 2);
  await hands.move({ x: 80, y: 400 }, 1);
  await hands.move({ x: 300, y: 400 }, 2);
  await hands.cancel();
  await expect.poll(inks(page)).toBe(2);

  await page.waitForTimeout(1500);
  await openToy('crayons');
  await expect.poll(inks(page)).toBe(2);
  await hands.tap('piece-fresh-sheet');
  await expect.poll(inks(page)).toBe(0);
  await hands.tap('piece-fresh-sheet');
  await expect.poll(inks(page)).toBe(2);
});

test('the rainbow gives a crayon of every colour', async ({ page, hands, openToy }) => {
  await openToy('crayons');
  await hands.tap('piece-rainbow');
  await hands.down({ x: 60, y: 140 });
  await hands.move({ x: 320, y: 560 }, 0, 12);
  await expect.poll(inks(page)).toBe(6);
});
