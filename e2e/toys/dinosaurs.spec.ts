import { expect, test } from '../support/test';

test('the egg hatches', async ({ page, hands, openToy }) => {
  await openToy('dinosaurs');
  for (let touch = 0; touch < 3; touch += 1) await hands.tap('piece-egg');
  await expect(page.getByTestId('piece-hatchling')).toBeVisible();
});
