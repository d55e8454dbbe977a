import { expect, test } from '../support/test';

test('the hen lays an egg that hatches', async ({ page, hands, ears, openToy }) => {
  await openToy('farm');
  await hands.tap('piece-hen');
  await expect(page.getByTestId('piece-egg-0')).toBeVisible();
  await page.waitForTimeout(800);
  await hands.tap('piece-egg-0');
  await expect(page.getByTestId('piece-chick-0')).toBeVisible();
  await expect.poll(ears.heard).toContain('voices/en/chick');
});

test('an animal stays where it is put', async ({ hands, openToy }) => {
  await openToy('farm');
  await hands.drag('piece-cow', { x: 120, y: 700 });
  await expect.poll(async () => Math.round((await hands.pointOf('piece-cow')).y)).toBe(700);
});
