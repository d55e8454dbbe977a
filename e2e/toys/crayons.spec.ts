import { expect, resize, test } from '../support/test';

test('two fingers draw at once, and the sheet is kept on the line, in its shape', async ({
  page,
  hands,
  openToy,
}) => {
  const lines = page.getByTestId('piece-paper').locator('path');
  const slope = async () => {
    const { width, height } = await lines.first().evaluate((path) => {
      const [box, { a, d }] = [path.getBBox(), path.getScreenCTM()];
      return { width: box.width * a, height: box.height * d };
    });
    return height / width;
  };
  await openToy('crayons');
  const paper = await page.getByTestId('piece-paper').boundingBox();
  await hands.down({ x: paper.x + paper.width - 4, y: paper.y + 4 }, 1);
  await hands.tap('piece-crayon-blue');
  await hands.down({ x: 80, y: 300 }, 2);
  await hands.move({ x: 200, y: 600 }, 1);
  await hands.move({ x: 80, y: 400 }, 2);
  await hands.cancel();
  await expect(lines).toHaveCount(2);
  const drawn = await slope();

  await hands.tap('piece-fresh-sheet');
  await expect(lines).toHaveCount(0);
  await hands.tap('piece-paper');
  await hands.tap('piece-fresh-sheet');
  await page.waitForFunction(() => JSON.stringify(localStorage).match(/id\W+2\b/));
  await resize(page, { width: 1180, height: 820 });
  await openToy('crayons');
  await hands.tap('piece-sheet-1');
  await expect(lines).toHaveCount(2);
  expect(await slope()).toBeCloseTo(drawn);
});
