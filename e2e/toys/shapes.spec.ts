import { expect, test } from '../support/test';

test('shapes go through their own holes, and the box tips them out', async ({
  page,
  hands,
  openToy,
}) => {
  await openToy('shapes');
  await hands.drag('piece-circle', 'spot-circle');
  await hands.tap('piece-star');
  await hands.drag('piece-square', 'spot-heart');
  await page.waitForTimeout(800);
  await expect(page.getByTestId(/^piece-(circle|star)$/)).toHaveCount(0);
  await expect(page.getByTestId('piece-square')).toBeVisible();
  await hands.tap('piece-box');
  await expect(page.getByTestId(/^piece-(circle|star)$/)).toHaveCount(2);
});
