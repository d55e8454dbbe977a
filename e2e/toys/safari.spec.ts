import { expect, test } from '../support/test';

test('the elephant drinks and sprays a rainbow', async ({ page, hands, openToy }) => {
  await openToy('safari');
  await hands.drag('piece-elephant', 'spot-water');
  await expect(page.getByTestId('piece-rainbow')).toBeVisible();
});
