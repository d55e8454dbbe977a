import { expect, test } from '../support/test';

test('the child has a bath, and the lamp darkens the bedroom', async ({ page, hands, openToy }) => {
  await openToy('family-home');
  await hands.drag('piece-child', 'spot-bath');
  await expect(page.getByTestId('foam')).toBeVisible();
  await hands.tap('piece-lamp');
  await expect(page.getByTestId('shade-dark')).toBeAttached();
});
