import { expect, test } from '../support/test';

test('dinosaurs stomp and eat, and an egg cracks tap by tap', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('dinosaurs');
  await hands.tap('piece-t_rex');
  await hands.drag('piece-leaf', 'spot-triceratops');
  await expect.poll(ears.heard).toEqual(expect.arrayContaining(['sounds/stomp', 'sounds/munch']));
  for (let tap = 0; tap < 3; tap += 1) await hands.tap('piece-egg');
  await expect(page.getByTestId('piece-hatchling')).toBeVisible();
});
