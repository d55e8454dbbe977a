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

test('a tip pokes out over each bone, and brushing there digs the bone up', async ({
  page,
  hands,
  openToy,
}) => {
  await openToy('fossil-dig', { ageMonths: 40 });
  await expect(page.getByTestId(/^tip-/)).toHaveCount(5);
  const tip = await hands.pointOf('tip-skull');
  await hands.drag({ ...tip, x: tip.x - 40 }, { ...tip, x: tip.x + 40 });
  await expect(page.getByTestId('piece-skull')).toBeVisible();
  await expect(page.getByTestId(/^tip-/)).toHaveCount(4);
});
