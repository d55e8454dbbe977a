import { expect, test } from '../support/test';

test('a flap lifts on an animal, and shuts again', async ({ page, hands, ears, openToy }) => {
  await openToy('peekaboo', { ageMonths: 8 });
  await hands.tap('piece-flap-0');
  await expect.poll(ears.heard).toContain('sounds/cat');
  await expect(page.getByTestId('piece-cat')).toBeVisible();
  await hands.tap('piece-flap-0');
  await expect(page.getByTestId('piece-cat')).toHaveCount(0, { timeout: 2000 });
});
