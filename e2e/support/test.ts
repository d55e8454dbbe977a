import { test as base, expect } from '@playwright/test';

import { Ears } from './ears';
import { storeFamily } from './family';
import { Hands } from './hands';

export { expect };

export const WINDOWS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
];

/** Returns once the app has drawn the new size, so that no place measured after it is stale. */
export async function resize(page, size) {
  await page.setViewportSize(size);
  await page.waitForFunction(({ width, height }) => {
    return innerWidth === width && innerHeight === height;
  }, size);
  await page.evaluate(async () => {
    // One frame each for the resize event, the render and the moved pieces, and one to spare.
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
  });
}

/**
 * Runs `act` with the page's clock stopped, so that the time between its touches is the same on
 * any machine. The clock must have been installed before the page was opened.
 */
export async function withClockStopped(page, act) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await act();
  await page.clock.resume();
}

/** Like a real hand, these are slower than the app's render. The monkey's are not. */
class UnhurriedHands extends Hands {
  /** Reaching for a thing by name is never the second half of a double tap. A bare point may be. */
  async down(place, finger) {
    if (typeof place === 'string')
      await this.page.getByTestId('double-tap-shield').first().waitFor({ state: 'detached' });
    await super.down(place, finger);
  }

  /** In the page’s own time, so only while its clock is stopped. */
  async hold(place, ms) {
    await this.down(place);
    await this.page.clock.runFor(ms);
    await this.up();
  }

  async send(type, touchPoints) {
    await super.send(type, touchPoints);
    if (type !== 'touchMove')
      await this.page.evaluate(() =>
        window.scheduler.postTask(() => null, { priority: 'background' }),
      );
  }
}

export const test = base.extend({
  // Any uncaught error fails the test that met it.
  page: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    // So does one that a toy's error boundary caught.
    page.on('console', (entry) => {
      if (entry.type() === 'error' && /^\w*Error\b/.test(entry.text())) errors.push(entry.text());
    });
    await run(page);
    expect(errors).toEqual([]);
  },
  hands: async ({ page }, run) => run(await UnhurriedHands.on(page)),
  ears: async ({ page }, run) => run(await Ears.on(page)),
  /** Opens a toy from the shelf, as in `openToy('farm', { ageMonths: 40, language: 'ko' })`. */
  openToy: async ({ page, hands, ears: _listening }, run) =>
    run(async (id, { language = null, settings, ...family } = {}) => {
      await storeFamily(page, {
        toys: [id],
        settings: { playLanguage: language, ...settings },
        ...family,
      });
      await page.goto('/');
      await hands.tap(`toy-${id}`);
      await expect(page.getByTestId('toy-stage')).toBeVisible();
    }),
});
