import { expect, test } from '../support/test';

test('sand goes where the finger goes, and the bones join up', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('fossil-dig', { ageMonths: 40 });
  await hands.drag({ x: 60, y: 200 }, { x: 330, y: 200 });
  await expect.poll(() => page.getByTestId('heap').count()).toBeLessThan(48);
  expect(await page.getByTestId('heap').count()).toBeGreaterThan(30);
  for (let bone = 0; bone < 5; bone += 1) await hands.tap('piece-brush');
  await expect.poll(ears.heard).toContain('sounds/dino_roar');
  await hands.tap('piece-bucket');
  await expect(page.getByTestId('heap')).toHaveCount(48);
});
