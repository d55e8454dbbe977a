import { expect, test } from '../support/test';

test('banana and blueberry stir to green, which pours into a glass', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('mixing-bowl');
  await hands.tap('piece-banana');
  await hands.drag('piece-blueberry', 'spot-bowl');
  await page.waitForTimeout(800);
  await hands.drag('piece-spoon', 'spot-bowl');
  await expect.poll(ears.heard).toContain('voices/en/colour_green');
  await hands.tap('piece-glass-1');
  await expect(page.getByTestId('drink')).toHaveCSS('background-color', 'rgb(96, 172, 96)');
});
