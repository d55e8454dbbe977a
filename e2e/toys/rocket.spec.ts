import { expect, test } from '../support/test';

test('the rocket is boarded, launched and steered to the moon', async ({
  page,
  hands,
  openToy,
}) => {
  await openToy('rocket', { ageMonths: 40 });
  await hands.drag('piece-dog', 'spot-rocket');
  await hands.tap('piece-rocket');
  await expect(page.getByTestId('place-space')).toBeVisible();
  await hands.drag('piece-rocket', 'piece-moon');
  await expect(page.getByTestId('place-moon')).toBeVisible();
  await expect(page.getByTestId('piece-dog')).toBeVisible();
});
