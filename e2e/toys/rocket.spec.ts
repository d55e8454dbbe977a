import { expect, test } from '../support/test';

test('the rocket is boarded, launched and steered to the moon, where someone lives', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('rocket', { ageMonths: 40 });
  await page.waitForTimeout(600);
  await hands.drag('piece-dog', 'spot-rocket');
  await expect(page.getByTestId('aboard-dog')).toBeVisible();
  await hands.tap('piece-rocket');
  await expect(page.getByTestId('piece-space')).toBeVisible();
  await expect.poll(ears.heard).toContain('sounds/launch');

  await hands.down({ x: 70, y: 480 });
  await expect.poll(async () => (await hands.pointOf('piece-rocket')).x).toBeLessThan(90);
  await hands.move('piece-moon');
  await hands.up();
  await expect(page.getByTestId('piece-dog')).toBeVisible();
  await expect(page.getByTestId('piece-alien')).toBeVisible();
});
