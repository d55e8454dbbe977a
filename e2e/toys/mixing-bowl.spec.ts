import { expect, test } from '../support/test';

test('a finger stirs banana and blueberry to green, for a glass', async ({
  page,
  hands,
  openToy,
}) => {
  await openToy('mixing-bowl');
  await hands.tap('piece-banana');
  await hands.drag('piece-blueberry', 'spot-bowl');
  const { x, y } = await hands.pointOf('piece-bowl');
  await hands.drag({ x: x - 50, y }, { x: x + 50, y });
  await expect(page.getByTestId('batter')).toHaveAttribute('fill', 'rgb(96, 172, 96)');
  await hands.tap('piece-glass-1');
  await expect(page.getByTestId('drink')).toHaveAttribute('fill', 'rgb(96, 172, 96)');
});
