import { expect, test } from '../support/test';

/** The strokes on the board, as a few window points each. */
async function strokesOn(page) {
  await page.getByTestId('letter-line').waitFor();
  // The card flies in from the tray.
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map((one) => one.finished)),
  );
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

async function follow(hands, line, { lift = true } = {}) {
  await hands.down(line[0]);
  for (const point of line.slice(1)) await hands.move(point, 0, 1);
  if (lift) await hands.up();
}

const cardsInView = (page) => page.getByTestId(/^piece-letter-/).allTextContents();
const spoken = async (ears) => (await ears.heard()).filter((clip) => clip.startsWith('voices/'));

test('at two, any scribble colours the initial, and the next card is heard at once', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('letter-sounds', { ageMonths: 24, name: 'Sam' });
  await expect(page.getByTestId('piece-board')).toHaveAccessibleName('S');
  await expect.poll(ears.heard).toContain('voices/en/sound_s');

  const board = await page.getByTestId('piece-board').boundingBox();
  await hands.down({ x: board.x + 8, y: board.y + board.height - 8 }, 1);
  await expect.poll(ears.heard).toContain('sounds/paper');
  const [line] = await strokesOn(page);
  await follow(
    hands,
    line.reverse().map(({ x, y }, at) => ({ x: x + 24 * Math.cos(at), y })),
  );
  await expect(page.getByTestId('letter-awake')).toBeVisible();

  await hands.down('piece-letter-1');
  await ears.forget();
  await page.waitForTimeout(900);
  await expect(page.getByTestId('caption')).toHaveText('a');
  expect(await spoken(ears)).not.toContain('voices/en/sound_s');
  await hands.up();
  await expect(page.getByTestId('piece-board')).toHaveAccessibleName('a');
});

test('at three, strokes go in order past a resting hand, and the work is there tomorrow', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('letter-sounds', { ageMonths: 36, language: 'ja', name: 'コウ' });
  const [first, second] = await strokesOn(page);
  await follow(hands, second);
  await follow(hands, first.slice(0, 4), { lift: false });
  await hands.hold('piece-letter-0', 300, 1);
  await hands.up();
  await hands.drag('piece-letter-2', 'piece-letter-0');
  await expect.poll(() => cardsInView(page)).toEqual(['て', 'う', 'か']);
  await expect(page.getByTestId('piece-board')).toHaveAccessibleName('こ');

  await page.evaluate(() => new Promise((saved) => setTimeout(saved, 1100)));
  await page.reload();
  await hands.tap('toy-letter-sounds');
  await strokesOn(page);
  await follow(hands, first.slice(3));
  await expect(page.getByTestId('letter-awake')).toBeHidden();
  await follow(hands, second);
  await expect(page.getByTestId('letter-awake')).toBeVisible();
  await expect.poll(ears.heard).toContain('voices/ja/spinning_top');

  await hands.tap('piece-alphabet');
  await expect(page.getByTestId(/^piece-letter-/)).toHaveCount(46);
  await expect(page.locator('[aria-selected=true]')).toHaveText(['こ']);
  await hands.tap('piece-letter-45');
  await expect(page.getByTestId('piece-board')).toHaveAccessibleName('ん');
});

test('at four, a picture wanders back from another basket and stays in its own', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('letter-sounds', { ageMonths: 50, name: 'Sam' });
  await hands.tap('piece-other-form');
  await expect(page.getByTestId('piece-board')).toHaveAccessibleName('s');
  await hands.tap('piece-baskets');
  await expect(page.getByTestId(/^spot-basket-/)).toHaveCount(3);

  const labelOf = (id) => page.getByTestId(id).getAttribute('aria-label');
  const letters = await Promise.all([0, 1, 2].map((basket) => labelOf(`piece-basket-${basket}`)));
  const own = letters.indexOf((await labelOf('piece-picture-0'))[0]);
  const other = (own + 1) % 3;
  const home = await hands.pointOf('piece-picture-0');
  await hands.tap('piece-picture-0');
  await ears.forget();
  await hands.tap(`spot-basket-${other}`);
  await expect
    .poll(async () => (await spoken(ears)).slice(-2))
    .toEqual([own, other].map((basket) => `voices/en/sound_${letters[basket]}`));
  await expect.poll(() => hands.pointOf('piece-picture-0')).toEqual(home);

  await hands.drag('piece-picture-0', `spot-basket-${own}`);
  await expect.poll(ears.heard).toContain('sounds/plop');
  const basket = await hands.pointOf(`spot-basket-${own}`);
  await expect
    .poll(async () => Math.abs((await hands.pointOf('piece-picture-0')).x - basket.x))
    .toBeLessThan(1);
});

test('a picture turns into its Chinese character', async ({ page, hands, openToy }) => {
  await openToy('letter-sounds', { language: 'zh' });
  await hands.tap('piece-letter-2');
  await expect(page.getByTestId('pinyin')).toHaveText('shān');
  await expect(page.getByTestId('origin-large')).toBeVisible();
  await hands.tap('piece-board');
  await expect(page.getByTestId('origin-small')).toBeVisible();
  expect(await strokesOn(page)).toHaveLength(3);
});
