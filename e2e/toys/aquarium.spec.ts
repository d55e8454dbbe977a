import { expect, test } from '../support/test';

test('a fish swims to sprinkled food, and the clam opens', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('aquarium');
  await hands.tap({ x: 200, y: 150 });
  await expect.poll(ears.heard).toContain('sounds/munch');
  await expect.poll(async () => Math.round((await hands.pointOf('piece-clownfish')).x)).toBe(200);
  await hands.tap('piece-clam');
  await expect(page.getByTestId('piece-pearl')).toBeVisible();
});
