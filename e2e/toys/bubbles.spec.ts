import { expect, test } from '../support/test';

test('a touch blows a bubble or pops one, and some carry an animal', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('bubbles', { ageMonths: 8 });
  await hands.tap({ x: 200, y: 800 });
  await expect(page.getByTestId('piece-bubble-6')).toBeVisible();
  await hands.tap('piece-bubble-2');
  await expect(page.getByTestId('piece-duck')).toBeVisible();
  await expect.poll(ears.heard).toContain('voices/en/duck');
});
