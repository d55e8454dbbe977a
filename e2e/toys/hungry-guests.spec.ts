import { expect, test } from '../support/test';

test('the rabbit thinks of a carrot, and eats one', async ({ page, hands, ears, openToy }) => {
  await openToy('hungry-guests');
  await hands.tap('piece-rabbit');
  await expect(page.getByTestId('piece-wish-carrot')).toBeVisible();
  await hands.drag('piece-carrot', 'spot-rabbit');
  await expect.poll(ears.heard).toContain('voices/en/yummy');
});
