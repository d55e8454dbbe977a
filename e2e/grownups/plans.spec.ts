import { LIFETIME } from '../support/family';

import { expect, test } from './grownup';

const MONTHLY = {
  ...LIFETIME,
  productId: 'monthly',
  kind: 'monthly',
  expiresAt: new Date(Date.now() + 9 * 24 * 3600_000).toISOString(),
};

async function openPlans(grownup, store, plan = null) {
  await grownup.arrive({ plan, store });
  await grownup.enter('plans');
}

test('a slow store shows that it is being asked, and takes one purchase at a time', async ({
  page,
  grownup,
}) => {
  await openPlans(grownup, { latencyMs: 1500 });
  await grownup.sees('plans-loading');
  await grownup.tap('buy-lifetime');
  await expect(page.getByTestId('buy-monthly')).toBeDisabled();
  await grownup.reads('current-plan', 'Lifetime');
  await expect(page.getByTestId(/^buy-/)).toHaveCount(0);
  await grownup.tap('to-shelf');
  await grownup.sees('screen-home');
  await expect(page.getByTestId(/^lock-/)).toHaveCount(0);
});

test('a failed purchase says so and keeps the plan', async ({ grownup }) => {
  await openPlans(grownup, { nextPurchase: 'failed' }, MONTHLY);
  await grownup.tap('buy-yearly');
  await grownup.reads('plans-message', 'did not go through');
  await grownup.reads('current-plan', 'Monthly');
  await grownup.tap('restore');
  await grownup.reads('plans-message', 'restored');
});

test('a cancelled purchase shows nothing', async ({ page, grownup }) => {
  await openPlans(grownup, { nextPurchase: 'cancelled' });
  await grownup.tap('restore');
  await grownup.reads('plans-message', 'no active plan');
  await grownup.tap('buy-monthly');
  await expect(page.getByTestId('buy-monthly')).toBeEnabled();
  await expect(page.getByTestId(/^(plans-message|current-plan)$/)).toHaveCount(0);
});

test('offline with no cache, it asks for the internet', async ({ page, grownup }) => {
  await openPlans(grownup, { offline: true });
  for (const button of ['plans-retry', 'restore']) {
    await grownup.tap(button);
    await expect(page.getByTestId('plans-message')).toHaveText(
      'Connect to the internet to check your plan',
    );
  }
});

test('offline with a plan, it still shows the plan', async ({ grownup }) => {
  await openPlans(grownup, { offline: true }, MONTHLY);
  await grownup.reads('current-plan', 'Monthly');
  await grownup.reads('plans-message', 'still works offline');
  await grownup.tap('manage');
  await grownup.passGate();
  await grownup.reads('link-failed', 'could not be opened');
});

test('check 12: every outside link asks the gate before anything leaves', async ({
  page,
  grownup,
}) => {
  // Addresses are noted, never visited.
  await page.context().route(
    (url) => url.hostname !== '127.0.0.1',
    (route) => route.abort(),
  );
  await page.addInitScript(() => {
    window.opened = [];
    window.navigation.addEventListener('navigate', (event) => {
      if (event.destination.url.startsWith(location.origin)) return;
      event.preventDefault();
      window.opened.push(event.destination.url);
    });
  });
  const opened = () => page.evaluate(() => window.opened);
  await grownup.arrive({ plan: MONTHLY });
  await grownup.enter('about');
  await grownup.reads('screen-about', /machine-made.*Koniwa and SIWIS.*Andika/);

  await grownup.tap('link-terms', 'gate-close');
  await grownup.sees('screen-about');
  const expected = [];
  for (const [taps, address] of [
    [['link-terms'], /terms/],
    [['link-privacy'], /privacy/],
    [['back', 'open-plans', 'manage'], /subscriptions/],
  ]) {
    await grownup.tap(...taps);
    await grownup.sees('screen-gate');
    expect(await opened()).toEqual(expected);
    await grownup.passGate();
    expected.push(expect.stringMatching(address));
    await expect.poll(opened).toEqual(expected);
  }
});
