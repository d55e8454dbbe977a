import { expect, test } from '../support/test';

test('brushing digs the bones up, they join, and the bucket buries another dinosaur', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('fossil-dig', { ageMonths: 40 });
  await expect(page.getByTestId(/^tip-/)).toHaveCount(5);
  await hands.tap('tip-0');
  await hands.tap('piece-bucket');
  await expect(page.getByTestId(/^tip-/)).toHaveCount(4);
  await expect(page.getByTestId(/^piece-bone/)).toHaveCount(0);

  const pit = await page.getByTestId('piece-sand').boundingBox();
  for (const dinosaur of ['t_rex', 'triceratops']) {
    await hands.down({ x: pit.x + 20, y: pit.y + 20 });
    for (let row = 0; row < 24; row += 1)
      await hands.move(
        { x: pit.x + (row % 2) * pit.width, y: pit.y + (row * pit.height) / 23 },
        0,
        1,
      );
    await hands.up();
    await expect.poll(ears.heard).toContain(`voices/en/${dinosaur}`);
    await expect(page.getByTestId('beckoning')).toBeVisible();
    await hands.tap('piece-bucket');
    await expect(page.getByTestId(/^tip-/)).toHaveCount(5);
  }
});
