import { expect, test } from '../support/test';

test('guests thank the cook for anything, and love their favourite', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('hungry-guests');
  await hands.drag('piece-egg', 'spot-pan');
  await expect.poll(ears.heard).toContain('sounds/ding');
  await hands.drag('piece-dish', 'spot-rabbit');
  await expect.poll(ears.heard).toContain('voices/en/thank_you');

  await hands.tap('piece-rabbit');
  await expect(page.getByTestId('wish-carrot')).toBeVisible();
  await hands.tap('piece-carrot');
  await hands.tap('piece-dish');
  await expect.poll(ears.heard).toContain('voices/en/yummy');
});
