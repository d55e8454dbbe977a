// The rest of its play is in tools/phone/scenarios/words.ts, where time is free.
import { expect, test } from '../support/test';

test('at four, a spare tile turns the cat into a hat, which the basket keeps', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  const picture = page.getByTestId('piece-picture-0');
  await openToy('words', { language: 'en', ageMonths: 50 });
  await expect(picture).toHaveAttribute('aria-label', 'cat');

  await hands.tap('piece-tile-3');
  await hands.tap('spot-tile-0');
  await hands.drag('piece-tile-1', 'spot-tile-1');
  await hands.drag('piece-tile-2', 'spot-tile-2');
  await expect(page.getByTestId('piece-again')).toBeVisible({ timeout: 20_000 });
  await expect(picture).toHaveAttribute('aria-label', 'hat');
  const spoken = (await ears.heard()).filter((clip) => clip?.startsWith('voices/'));
  expect(spoken.slice(-4)).toEqual(
    ['sound_h', 'sound_a', 'sound_t', 'hat'].map((key) => `voices/en/${key}`),
  );

  await expect(page.getByTestId('pencilled')).toHaveCSS('opacity', '0');
  await hands.tap('piece-picture-0');
  await expect(page.getByTestId('pencilled')).toHaveCSS('opacity', '1');

  await hands.tap('piece-word-basket');
  await expect(page.getByTestId('piece-word-1')).toHaveText('hat');
  await hands.tap('piece-word-2');
  await expect(picture).toHaveAttribute('aria-label', 'sun');
});
