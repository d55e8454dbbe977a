// That each piece moves, sounds and answers as itself is checked on the phone bundles.
import { CATALOGUE } from '../src/rules/catalogue';

import { expect, resize, test, WINDOWS } from './support/test';
import { piecesOn } from './support/toyRoom';

async function piecesInView(page) {
  const { width, height } = page.viewportSize();
  return (await piecesOn(page)).filter(
    ({ x, y }) => x > 0 && x < width && y > 0 && y < height - 16,
  );
}

for (const { id, minAgeMonths } of CATALOGUE) {
  test(`${id} fits every window`, async ({ page, hands, ears, openToy }) => {
    await openToy(id, { ageMonths: minAgeMonths });

    if (minAgeMonths === 0)
      await test.step('and answers a whole hand slapped in a corner', async () => {
        for (const finger of [0, 1, 2, 3, 4])
          await hands.down({ x: 385 - finger * 8, y: 6 + finger * 4 }, finger);
        await expect.poll(ears.heard).not.toEqual([]);
        await hands.cancel();
      });

    for (const size of WINDOWS) {
      await resize(page, size);
      await expect(async () => {
        const inView = await piecesInView(page);
        expect(inView.length).toBeGreaterThanOrEqual(4);
        expect(inView.filter(({ width, height }) => Math.min(width, height) < 63.5)).toEqual([]);
      }).toPass({ timeout: 5000 });
    }
  });
}
