import { expect, test } from '../support/test';

test('a shape goes through its hole, and comes back out of it', async ({
  page,
  hands,
  openToy,
}) => {
  await openToy('shapes');
  await hands.drag('piece-circle', 'spot-hole-circle');
  await expect(page.getByTestId('piece-circle')).toHaveCount(0);
  await expect(async () => {
    await hands.tap('piece-hole-circle');
    await expect(page.getByTestId('piece-circle')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
});
