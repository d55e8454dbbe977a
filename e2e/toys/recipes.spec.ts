import { expect, test } from '../support/test';

test('a recipe made in any order comes out of the oven', async ({ page, hands, openToy }) => {
  await openToy('recipes', { ageMonths: 50 });
  await hands.tap('piece-recipe-pizza');
  await hands.tap('piece-cheese');
  await hands.drag('piece-flour', 'spot-bowl');
  await hands.tap('piece-tomato');
  await hands.drag('piece-bowl', 'spot-oven');
  await expect(page.getByTestId('piece-dish-pizza')).toBeVisible();
});
