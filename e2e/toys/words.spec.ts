import { spellings } from '../../src/i18n/spellings';
import { expect, test } from '../support/test';

/** The word on show, found by the name that a screen reader is given for its picture. */
async function wordOn(page, language) {
  const label = await page.getByTestId('piece-picture-0').getAttribute('aria-label');
  return spellings[language].find(({ tiles }) => tiles.map(({ text }) => text).join('') === label);
}

async function expectAt(hands, place, point) {
  const gap = async () => {
    const { x, y } = await hands.pointOf(place);
    return Math.hypot(x - point.x, y - point.y);
  };
  await expect.poll(gap).toBeLessThan(2);
}

const WAYS = {
  drag: async (hands, tile) => {
    const { x, y } = await hands.pointOf(`spot-tile-${tile}`);
    await hands.drag(`piece-tile-${tile}`, { x: x + 12, y: y + 50 });
  },
  tap: (hands, tile) => hands.tap(`piece-tile-${tile}`),
};

for (const language of ['fr', 'ko']) {
  for (const [way, place] of Object.entries(WAYS)) {
    test(`a word is built by ${way} in ${language}`, async ({ page, hands, ears, openToy }) => {
      await openToy('words', { language, ageMonths: 30 });
      const { word, tiles } = await wordOn(page, language);
      expect(tiles.length).toBeLessThanOrEqual(3);

      for (const tile of tiles.keys()) {
        await place(hands, tile);
        await expectAt(hands, `piece-tile-${tile}`, await hands.pointOf(`spot-tile-${tile}`));
      }
      await expect(page.getByTestId('piece-again')).toBeVisible({ timeout: 20_000 });

      const reading = [...tiles.flatMap(({ sound }) => sound ?? []), word];
      const spoken = (await ears.heard()).filter((clip) => clip?.startsWith('voices/'));
      expect(spoken.slice(-reading.length)).toEqual(
        reading.map((key) => `voices/${language}/${key}`),
      );
      const first = await hands.pointOf('piece-tile-0');
      expect(first.x).toBeGreaterThan((await hands.pointOf('spot-tile-0')).x);
    });
  }
}

test('a stray tile drifts back, and the child chooses what comes next', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('words', { language: 'zh' });
  const { word, tiles } = await wordOn(page, 'zh');
  const loose = await hands.pointOf('piece-tile-0');

  await hands.down('piece-tile-0');
  await expect.poll(ears.heard).toContain(`voices/zh/${tiles[0].sound}`);
  await hands.move('spot-tile-1');
  await hands.up();
  await expectAt(hands, 'piece-tile-0', loose);

  for (const tile of tiles.keys()) await WAYS.drag(hands, tile);
  await expect(page.getByTestId('piece-again')).toBeVisible({ timeout: 20_000 });
  await page.waitForTimeout(400);
  await hands.tap('piece-again');
  await expect
    .poll(async () => (await hands.pointOf('piece-tile-0')).y)
    .toBeGreaterThan(loose.y - 40);
  expect((await wordOn(page, 'zh')).word).toBe(word);

  await hands.tap('piece-next');
  await expect.poll(async () => (await wordOn(page, 'zh')).word).not.toBe(word);
});

test('from four the outlines fade, and the picture brings them back', async ({
  page,
  hands,
  openToy,
}) => {
  await openToy('words', { ageMonths: 50 });
  const outline = page.getByTestId('outline-0').locator('> *');
  await expect(outline).toHaveCSS('opacity', '0');
  await hands.tap('piece-picture-0');
  await expect(outline).toHaveCSS('opacity', '1');
});
