import { expect, resize, test } from '../support/test';

const totals = (page) => () =>
  Promise.all(['left', 'right'].map((side) => page.getByTestId(`total-${side}`).textContent()));
const angle = (page) => () =>
  page.getByTestId('beam').evaluate((beam) => {
    const { a, b } = new DOMMatrix(getComputedStyle(beam).transform);
    return Math.round((Math.atan2(b, a) * 180) / Math.PI) + 0;
  });

test('a child of three levels the beam by taps and drags, and finds it so again', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  await openToy('frog-balance', { ageMonths: 36 });
  await hands.tap('piece-frog-2-0');
  await hands.tap('spot-right');
  await expect.poll(angle(page)).toBe(8);
  await hands.drag('piece-frog-3-0', 'spot-left');
  await expect.poll(totals(page)).toEqual(['3', '2']);

  await hands.down('piece-frog-3-0');
  await hands.move({ x: 200, y: 120 });
  await expect.poll(totals(page)).toEqual(['0', '2']);
  await resize(page, { width: 1180, height: 820 });
  await expect.poll(totals(page)).toEqual(['3', '2']);
  await hands.up();

  await hands.drag('piece-frog-1-0', 'spot-right');
  await expect.poll(ears.heard).toContain('voices/en/the_same');
  await expect.poll(angle(page)).toBe(0);
  await page.reload();
  await hands.tap('toy-frog-balance');
  await expect.poll(totals(page)).toEqual(['3', '3']);
});

test('the pond has things to discover, and stays alive while the beam rocks', async ({
  page,
  hands,
  ears,
  openToy,
}) => {
  const appears = (id) =>
    page.waitForFunction((name) => document.querySelector(`[data-testid="${name}"]`), id);
  const loops = () =>
    page.evaluate(
      () =>
        document
          .getAnimations()
          .filter((one) => one.playState === 'running' && one.effect.getTiming().iterations > 1)
          .length,
    );
  await openToy('frog-balance');
  await expect(page.getByTestId('eyelids')).toHaveCount(6);
  await expect.poll(loops).toBeGreaterThan(12);
  const blinks = await page.getByTestId('eyelids').evaluateAll((all) =>
    all.map((lids) => {
      const [loop] = lids.getAnimations();
      const { delay, duration } = loop.effect.getTiming();
      const opacityAt = (share) => {
        loop.currentTime = delay + share * duration;
        return getComputedStyle(lids).opacity;
      };
      return { timing: `${delay} ${duration}`, opacities: [0.025, 0.5].map(opacityAt) };
    }),
  );
  expect(new Set(blinks.map(({ timing }) => timing)).size).toBe(6);
  for (const { opacities } of blinks) expect(opacities).toEqual(['1', '0']);
  const atRest = await loops();
  const rocks = page.waitForFunction(() => {
    const beam = document.querySelector('[data-testid="beam"]');
    return new DOMMatrix(getComputedStyle(beam).transform).b > 0.01;
  });
  await Promise.all([rocks, hands.tap('piece-beam')]);
  expect(await loops()).toBe(atRest);

  await Promise.all([appears('tongue'), hands.tap('piece-fly')]);
  await Promise.all([appears('shower'), hands.tap('piece-cloud')]);
  await hands.tap('piece-lily');
  await expect(page.getByTestId('butterfly')).toBeVisible();
  await hands.tap('piece-tadpole');
  await hands.tap('piece-tadpole');
  await expect(page.getByTestId('piece-froglet')).toBeVisible();
  for (let ripple = 0; ripple < 3; ripple += 1) await hands.tap({ x: 100, y: 842 });
  await expect.poll(ears.heard).toContain('voices/en/fish');
  await hands.tap('piece-sun');
  await expect(page.locator('img[src*="_asleep"]')).toHaveCount(6);
});
