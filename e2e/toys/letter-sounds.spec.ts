import { expect, test } from '../support/test';

const LAYING_MS = 600;

/** The strokes on the board, as a few window points each. */
function strokesOn(page) {
  return page.getByTestId('letter-line').evaluate((path) =>
    path
      .getAttribute('d')
      .split('M')
      .slice(1)
      .map((stroke) =>
        [...stroke.matchAll(/([\d.]+) ([\d.]+)/g)]
          .filter((_, at, all) => at % 7 === 0 || at === all.length - 1)
          .map(([, x, y]) =>
            new DOMPoint(Number(x), Number(y)).matrixTransform(path.getScreenCTM()),
          )
          .map(({ x, y }) => ({ x, y })),
      ),
  );
}

/** Last stroke first, each backwards, and weaving `astray` points off the line. */
async function traceSloppily(hands, strokes, astray) {
  for (const stroke of [...strokes].reverse()) {
    const way = [...stroke]
      .reverse()
      .map(({ x, y }, at) => ({ x: x + astray * Math.cos(at), y: y + astray * Math.sin(at) }));
    await hands.down(way[0]);
    for (const point of way) await hands.move(point, 0, 1);
    await hands.up();
  }
}

const cardsInView = (page) => page.getByTestId(/^piece-letter-/).allTextContents();

test('a sloppy finger wakes a letter while a palm rests, and can do it again', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('letter-sounds');
  await hands.tap('piece-letter-2');
  await expect.poll(ears.heard).toContain('voices/en/sound_k');
  await page.waitForTimeout(LAYING_MS);
  await ears.forget();

  const board = await page.getByTestId('piece-board').boundingBox();
  await hands.down({ x: board.x + 8, y: board.y + board.height - 8 }, 1);
  await traceSloppily(hands, await strokesOn(page), 30);
  await expect(page.getByTestId('letter-awake')).toBeVisible();
  await expect
    .poll(ears.heard)
    .toEqual(expect.arrayContaining(['sounds/rasp', 'voices/en/sound_k']));

  await expect(async () => {
    await hands.tap('piece-board');
    await expect(page.getByTestId('letter-awake')).toBeHidden({ timeout: 500 });
  }).toPass();
});

test('hiragana is traced the same way, and a picture says its sound and word', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('letter-sounds', { language: 'ja' });
  const [first, ...rest] = await strokesOn(page);
  await traceSloppily(hands, rest, 16);
  await expect(page.getByTestId('letter-awake')).toBeHidden();
  await traceSloppily(hands, [first], 16);
  await expect(page.getByTestId('letter-awake')).toBeVisible();
  await expect.poll(ears.heard).toContain('voices/ja/sound_a');

  await ears.forget();
  await hands.tap('piece-picture-0');
  await expect(page.getByTestId('caption')).toHaveText('あり');
  await expect(page.getByTestId('caption').getByTestId('marked-letter')).toHaveText('あ');
  await expect.poll(ears.heard).toEqual(['voices/ja/sound_a', 'voices/ja/ant']);
});

test('the tray moves by arrows and by swipe, and goes round', async ({ page, hands, openToy }) => {
  await openToy('letter-sounds', { language: 'ko' });
  await hands.tap('piece-next');
  await expect.poll(() => cardsInView(page)).toEqual(['ㄹ', 'ㅁ', 'ㅂ']);
  await hands.tap('piece-previous');
  await hands.tap('piece-previous');
  await expect.poll(() => cardsInView(page)).toEqual(['ㅠ', 'ㅡ', 'ㅣ']);
  await page.waitForTimeout(LAYING_MS);

  await hands.down('piece-letter-23');
  await hands.move(await hands.pointOf('piece-letter-21'), 0, 2);
  await page.waitForTimeout(LAYING_MS);
  await hands.up();
  await expect.poll(() => cardsInView(page)).toEqual(['ㅣ', 'ㄱ', 'ㄴ']);
  await page.waitForTimeout(LAYING_MS);
  await hands.tap('piece-letter-1');
  await expect(page.getByTestId('piece-board')).toHaveAccessibleName('ㄴ');
});

test('a picture turns into its Chinese character', async ({ page, hands, openToy }) => {
  await openToy('letter-sounds', { language: 'zh' });
  await expect(page.getByTestId('origin-small')).toBeVisible();
  await hands.tap('piece-letter-2');
  await expect(page.getByTestId('origin-large')).toBeVisible();
  await expect(page.getByTestId('pinyin')).toHaveText('shān');
  await expect(page.getByTestId('origin-small')).toBeVisible();
  expect(await strokesOn(page)).toHaveLength(3);
});
