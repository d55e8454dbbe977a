import { expect, test } from '../support/test';

test('people get on the bus and off again, doors open, and a car keeps to its lane', async ({
  page,
  hands,
  openToy,
}) => {
  await openToy('town');
  await hands.tap('piece-bus');
  await expect(page.getByTestId('rider-mum')).toBeVisible();
  await hands.drag('piece-bus', { x: 380, y: 400 });
  await expect(page.getByTestId('rider-grandpa')).toBeVisible();
  await expect.poll(async () => (await hands.pointOf('piece-mum')).x).toBeGreaterThan(250);

  await hands.tap('piece-shop');
  await expect(page.getByTestId('shop-open')).toBeAttached();

  const parked = await hands.pointOf('piece-car');
  await hands.drag('piece-car', { x: 250, y: 100 });
  await expect
    .poll(async () => {
      const { x, y } = await hands.pointOf('piece-car');
      return [Math.round(x), Math.round(y)];
    })
    .toEqual([250, Math.round(parked.y)]);
});
