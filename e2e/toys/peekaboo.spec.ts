import { expect, test } from '../support/test';

test('animals found behind two flaps swap places', async ({ page, hands, ears, openToy }) => {
  await openToy('peekaboo', { ageMonths: 8 });
  await hands.tap('piece-flap-1');
  await hands.tap('piece-flap-0');
  await expect.poll(ears.heard).toContain('sounds/cat');
  await expect.poll(ears.heard).toContain('sounds/giggle');
  await hands.tap('piece-flap-0');
  await expect(page.getByTestId('caption')).toHaveText('dog');
});
