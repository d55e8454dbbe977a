import { expect, test } from '../support/test';

test('a touch on the water feeds a fish', async ({ hands, ears, openToy }) => {
  await openToy('aquarium');
  await hands.tap({ x: 330, y: 60 });
  await expect.poll(ears.heard).toContain('sounds/munch');
});
