import { CATALOGUE } from '../src/rules/catalogue';

import { expect, resize, test, WINDOWS } from './support/test';
import { piecesOn } from './support/toyRoom';

async function piecesInView(page) {
  const { width, height } = page.viewportSize();
  return (await piecesOn(page)).filter(
    ({ x, y }) => x > 0 && x < width && y > 0 && y < height - 16,
  );
}

// Starts counting changes to the toy's picture from the next touch-down.
function watchForMovement() {
  window.moves = 0;
  const surface = document.querySelector('[data-testid="screen-toy"]');
  const watcher = new MutationObserver((changes) => {
    window.moves += changes.filter(
      ({ target }) => !target.parentElement?.closest('[data-testid="caption"]'),
    ).length;
  });
  window.watcher?.disconnect();
  window.watcher = watcher;
  const watch = () =>
    watcher.observe(surface, { subtree: true, childList: true, attributes: true });
  addEventListener('touchstart', watch, { once: true, capture: true });
}

for (const { id, minAgeMonths } of CATALOGUE) {
  test(`${id} fits every window, and moves, sounds and speaks on touch-down`, async ({
    page,
    hands,
    ears,
    openToy,
  }) => {
    // A two-tile word has its picture, its tiles and the way on.
    const fewest = id === 'words' ? 4 : 5;
    await openToy(id, { ageMonths: minAgeMonths, language: 'es' });

    for (const size of [...WINDOWS].reverse()) {
      await resize(page, size);
      await expect(async () => {
        const inView = await piecesInView(page);
        expect(inView.length).toBeGreaterThanOrEqual(fewest);
        expect(inView.filter(({ width, height }) => Math.min(width, height) < 63.5)).toEqual([]);
      }).toPass({ timeout: 5000 });
    }

    const touched = new Set();
    const heard = [];
    while (touched.size < fewest) {
      const piece = (await piecesInView(page)).findLast(({ id: name }) => !touched.has(name));
      touched.add(piece.id);
      await ears.forget();
      await page.evaluate(watchForMovement);
      await hands.down(piece);
      await expect
        .poll(() => page.evaluate(() => window.moves), `${piece.id} moves`)
        .toBeGreaterThan(0);
      await expect.poll(ears.heard, `${piece.id} sounds`).not.toEqual([]);
      await hands.up();
      const spoke = heard.some((clip) => clip.startsWith('voices/'));
      await page.waitForTimeout(spoke ? 100 : 1100);
      heard.push(...(await ears.heard()));
    }
    const languages = heard
      .filter((clip) => clip.startsWith('voices/'))
      .map((clip) => clip.split('/')[1]);
    expect(new Set(languages)).toEqual(new Set(['es']));
  });
}

for (const { id } of CATALOGUE.filter(({ minAgeMonths }) => minAgeMonths === 0)) {
  test(`${id} answers a whole hand slapped in a corner`, async ({ hands, ears, openToy }) => {
    await openToy(id, { ageMonths: 6 });
    for (const finger of [0, 1, 2, 3, 4])
      await hands.down({ x: 385 - finger * 8, y: 6 + finger * 4 }, finger);
    await expect.poll(ears.heard).not.toEqual([]);
  });
}
