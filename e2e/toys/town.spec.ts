import { expect, test } from '../support/test';

test('a person is dragged onto the bus, and rides in it', async ({ hands, openToy }) => {
  await openToy('town');
  await hands.drag('piece-mum', 'piece-bus');
  const { x, y } = await hands.pointOf('piece-bus');
  await hands.drag({ x, y: y + 30 }, { x: 389, y });
  await expect.poll(async () => (await hands.pointOf('piece-mum')).x).toBeGreaterThan(230);
});
