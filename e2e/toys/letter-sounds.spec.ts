import { expect, test } from '../support/test';

/** The strokes on the board, as a few window points each. */
function strokesOn(page) {
  return page.getByTestId('letter-line').evaluate((path) =>
    path
      .getAttribute('d')
      .split('M')
      .slice(1)
      .map((stroke) =>
        [...stroke.matchAll(/([\d.]+) ([\d.]+)/g)]
          .filter((_, at, all) => at % 8 === 0 || at === all.length - 1)
          .map(([, x, y]) =>
            new DOMPoint(Number(x), Number(y)).matrixTransform(path.getScreenCTM()),
          )
          .map(({ x, y }) => ({ x, y })),
      ),
  );
}

async function follow(hands, line) {
  await hands.down(line[0]);
  for (const point of line.slice(1)) await hands.move(point, 0, 1);
  await hands.up();
}

test('at two, a sloppy finger wakes the initial while a palm rests', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('letter-sounds', { ageMonths: 24, name: 'Sam' });
  await expect(page.getByTestId('piece-board')).toHaveAccessibleName('S');
  const board = await page.getByTestId('piece-board').boundingBox();
  await hands.down({ x: board.x + 8, y: board.y + board.height - 8 }, 1);
  await expect.poll(ears.heard).toContain('sounds/paper');

  const [line] = await strokesOn(page);
  await follow(
    hands,
    line.reverse().map(({ x, y }, at) => ({ x: x + 24 * Math.cos(at), y })),
  );
  await expect(page.getByTestId('letter-awake')).toBeVisible();
  await expect.poll(ears.heard).toContain('voices/en/sound_s');
});

test('at three, colour follows each stroke in order, and stays in the kana table', async ({
  page,
  hands,
  openToy,
}) => {
  await openToy('letter-sounds', { ageMonths: 36, language: 'ja', name: 'コウ' });
  const [first, second] = await strokesOn(page);
  const colouredLength = () =>
    page.getByTestId('colouring').evaluate((path) => path.getTotalLength());
  await follow(hands, second);
  expect(await colouredLength()).toBeLessThan(1);
  await follow(hands, first);
  await expect.poll(colouredLength).toBeGreaterThan(100);
  await follow(hands, second);
  await expect(page.getByTestId('letter-awake')).toBeVisible();

  await hands.tap('piece-alphabet');
  await expect(page.locator('[aria-selected=true]')).toHaveText(['こ']);
});

test('a picture turns into its Chinese character', async ({ page, hands, openToy }) => {
  await openToy('letter-sounds', { language: 'zh' });
  await hands.tap('piece-letter-2');
  await expect(page.getByTestId('pinyin')).toHaveText('shān');
  await expect(page.getByTestId('origin-large')).toBeVisible();
  await hands.tap('piece-board');
  await expect(page.getByTestId('origin-large')).toBeHidden();
  expect(await strokesOn(page)).toHaveLength(3);
});
