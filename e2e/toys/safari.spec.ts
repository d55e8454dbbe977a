import { expect, test } from '../support/test';

test('animals wander to the water, where the elephant sprays', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('safari');
  await hands.drag('piece-lion', 'spot-water');
  await expect.poll(ears.heard).toContain('sounds/slurp');
  await hands.tap('piece-elephant');
  await expect(page.getByTestId('spray')).toBeVisible();
});
