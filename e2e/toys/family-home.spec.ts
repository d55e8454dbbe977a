import { expect, test } from '../support/test';

test('whoever is in the bath gets bubbles, and the house works', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('family-home');
  await hands.tap('piece-baby');
  await expect(page.getByTestId('bubble-baby').first()).toBeVisible();
  await hands.drag('piece-dad', 'spot-bathroom');
  await expect(page.getByTestId('bubble-dad').first()).toBeVisible();
  await expect(page.getByTestId('bubble-baby')).toHaveCount(0);

  await hands.tap('piece-lamp');
  await expect(page.getByTestId('shade-dark')).toBeVisible();
  await hands.tap('piece-fridge');
  await expect(page.getByTestId('snack-milk')).toBeVisible();
  await hands.tap('piece-tap');
  await expect.poll(ears.heard).toContain('sounds/running_water');
});
