import { expect, test } from '../support/test';

test('the doll is tucked in, and lamp off brings stars and a lullaby', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('bedtime', { ageMonths: 18 });
  await hands.drag('piece-doll', 'spot-bed');
  await hands.tap('piece-teddy');
  await hands.tap('piece-blanket');
  await expect(page.getByTestId('caption')).toHaveText(/good night/i);

  await hands.tap('piece-lamp');
  await expect(page.getByTestId('piece-star0')).toBeVisible();
  await expect.poll(ears.sounding).toContain('sounds/lullaby');
  await hands.tap('piece-lamp');
  await expect(page.getByTestId('piece-star0')).toHaveCount(0);
  await expect.poll(ears.sounding).not.toContain('sounds/lullaby');
});
