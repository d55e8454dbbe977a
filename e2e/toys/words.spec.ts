import { expect, test } from '../support/test';

const READING = { timeout: 20_000 };
const spoken = async (ears) =>
  (await ears.heard())
    .filter((clip) => clip?.startsWith('voices/'))
    .map((clip) => clip.split('/').pop());
const expectWord = (page, word) =>
  expect(page.getByTestId('piece-picture-0')).toHaveAttribute('aria-label', word, READING);

async function expectAt(hands, place, target) {
  const point = await hands.pointOf(target);
  const gap = async () => {
    const { x, y } = await hands.pointOf(place);
    return Math.hypot(x - point.x, y - point.y);
  };
  await expect.poll(gap, READING).toBeLessThan(2);
}

async function pickAndPlace(hands, tile, slot) {
  await hands.tap(`piece-tile-${tile}`);
  await hands.tap(`spot-tile-${slot}`);
  await expectAt(hands, `piece-tile-${tile}`, `spot-tile-${slot}`);
}

test('at two, a tile walks home, the word can be had back, and more taps do not cut the show', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('words', { language: 'ko', ageMonths: 24 });
  await expectWord(page, '나비');
  await hands.tap('piece-tile-1');
  await hands.tap('piece-next');
  await expectWord(page, '오리');
  await hands.tap('piece-unfinished');
  await expectWord(page, '나비');
  await expectAt(hands, 'piece-tile-1', 'spot-tile-1');

  const places = await Promise.all(
    ['piece-tile-0', 'spot-tile-0', 'spot-tile-1'].map((id) => hands.pointOf(id)),
  );
  await hands.drag('piece-tile-0', 'spot-tile-0');
  await expect(page.getByTestId('piece-again')).toBeVisible(READING);
  expect((await spoken(ears)).slice(-3)).toEqual(['sound_na', 'sound_bi', 'butterfly']);
  for (const place of places) await hands.tap(place);
  await expectWord(page, '나비');

  await hands.tap('piece-again');
  await expect
    .poll(async () => (await hands.pointOf('piece-tile-0')).y)
    .toBeGreaterThan(places[0].y - 40);
});

test('at four, the slots are read as they stand, and a spare turns the cat into a hat', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('words', { language: 'en', ageMonths: 50 });
  await expectWord(page, 'cat');
  const onRug = await hands.pointOf('piece-tile-0');
  for (const tile of [2, 1, 0]) await hands.tap(`piece-tile-${tile}`);
  await expectAt(hands, 'piece-tile-0', onRug);

  for (const tile of [0, 1, 2]) await pickAndPlace(hands, tile, 2 - tile);
  await expectAt(hands, 'piece-tile-0', onRug);
  expect((await spoken(ears)).slice(-4)).toEqual(['sound_t', 'sound_a', 'sound_k', 'cat']);
  await expectAt(hands, 'piece-tile-1', 'spot-tile-1');
  await hands.tap('spot-tile-0');
  await expect.poll(async () => (await spoken(ears)).at(-1)).toBe('sound_k');

  await pickAndPlace(hands, 3, 0);
  await expect(page.getByTestId('pencilled')).toHaveCSS('opacity', '0');
  await hands.drag('piece-tile-2', 'spot-tile-2');
  await expectWord(page, 'hat');

  await hands.tap('piece-word-basket');
  await expect(page.getByTestId('piece-word-1')).toHaveText('hat');
  await expect(page.getByTestId('piece-word-0')).toHaveText('');
  await hands.tap('piece-word-2');
  await expectWord(page, 'sun');
  await expect(page.getByTestId('pencilled')).toHaveCSS('opacity', '1');
});
