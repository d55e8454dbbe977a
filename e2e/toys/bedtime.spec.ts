import { expect, test } from '../support/test';

test('the doll is put to bed, and the stars come out', async ({ page, hands, ears, openToy }) => {
  await openToy('bedtime');
  await hands.tap('piece-lamp');
  await expect(page.getByTestId('piece-star0')).toBeVisible();
  await hands.drag('piece-doll', 'spot-bed');
  await expect.poll(ears.heard).toContain('voices/en/good_night');
});
