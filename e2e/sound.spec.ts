import { expect, test } from './support/test';

test('with narration at 0 the cow moos, and its name shows but is silent', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('farm', { settings: { narrationVolume: 0, effectsVolume: 100 } });
  await hands.tap('piece-cow');
  await expect(page.getByTestId('caption')).toHaveText('cow');
  await expect(page.getByTestId('caption')).toHaveText('');
  expect(await ears.heard()).toEqual(['sounds/cow']);
  expect(await ears.volumeOf('sounds/cow')).toBe(1);
});

test('with effects at 0 only the name is heard', async ({ hands, ears, openToy }) => {
  await openToy('farm', { settings: { narrationVolume: 50, effectsVolume: 0 } });
  await hands.tap('piece-cow');
  await expect.poll(ears.heardWithTaps).toEqual(['voices/en/cow']);
  expect(await ears.volumeOf('voices/en/cow')).toBe(0.5);
});

test('a soft tap answers a tile, and a piece whose sound has yet to load', async ({
  hands,
  ears,
  openToy,
}) => {
  await openToy('frog-balance');
  await expect.poll(ears.heardWithTaps).toEqual(['sounds/tap']);
  await ears.forget();
  await hands.tap('piece-sun');
  await expect.poll(ears.heard).toContain('sounds/owl');
  expect((await ears.heardWithTaps())[0]).toBe('sounds/tap');
});

test('music plays in a toy and stops with it', async ({ page, hands, ears, openToy }) => {
  await openToy('farm', { settings: { musicOn: true } });
  await expect.poll(ears.sounding).toEqual(['music/room']);
  await hands.down('hold-home');
  await expect(page.getByTestId('screen-home')).toBeVisible();
  await expect.poll(ears.sounding).toEqual([]);
});

test('a toy plays on when no clip will load', async ({ page, hands, openToy }) => {
  await page.route('**/*.mp3', (route) => route.abort());
  await openToy('frog-balance', { settings: { musicOn: true } });
  await hands.tap('piece-frog-1-0');
  await expect(page.getByTestId('total-left')).toHaveText('1');
  await expect(page.getByTestId('caption')).not.toHaveText('');
});

test("only the open toy's clips are loaded, in the play language", async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  const loaded = new Set();
  page.on('request', (request) =>
    loaded.add(/(?:voices\/\w+|sounds)\/\w+/.exec(request.url())?.[0]),
  );
  await openToy('farm', { language: 'ja' });
  await hands.tap('piece-pig');
  await expect.poll(ears.heard).toContain('voices/ja/pig');
  expect([...loaded].filter((clip) => clip?.startsWith('voices'))).toEqual(['voices/ja/pig']);
  expect(loaded).not.toContain('sounds/croak_1');
});
