import { withClockStopped } from '../support/test';

import { expect, test } from './grownup';

test('a new family goes from setup to the frogs, asks nothing of another origin, and is there after a restart', async ({
  page,
  hands,
  grownup,
  baseURL,
}) => {
  const origins = new Set();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.clock.install();
  await page.goto('/');
  await grownup.sees('setup-hold');
  await withClockStopped(page, async () => {
    await hands.hold('setup-hold', 300);
    await page.clock.runFor(2000);
  });
  await expect(page.getByTestId('profile-name')).toBeHidden();
  await grownup.holdUntil('setup-hold', 'profile-name');

  await grownup.fillProfile('Mia', 30);
  await grownup.tap('avatar-5', 'setup-plans');
  await expect(page.getByTestId('buy-yearly')).toBeHidden();
  await grownup.passGate();
  await grownup.reads('plans-local', 'Nothing is charged');
  await grownup.tap('buy-yearly');
  await grownup.reads('current-plan', 'Free trial until');
  await grownup.tap('back');

  await hands.tap('toy-frog-balance');
  await grownup.sees('beam');
  await grownup.holdUntil('hold-home', 'screen-home');

  await page.reload();
  await grownup.reads('screen-home', 'Mia');
  await expect(page.getByTestId(/^lock-/)).toHaveCount(0);
  await hands.tap('toy-frog-balance');
  await grownup.sees('beam');
  expect([...origins]).toEqual([baseURL]);
});

test('check 1: offline, a child of 14 months gets no letter or balance toy, and the hold is taught once', async ({
  page,
  hands,
  ears,
  grownup,
}) => {
  await page.addInitScript(() => localStorage.setItem('local-store', '{"offline":true}'));
  // The fonts never arrive, and nothing waits for them.
  await page.route('**/*.ttf', () => undefined);
  await page.goto('/', { waitUntil: 'commit' });
  await grownup.holdUntil('setup-hold', 'profile-name');
  await grownup.fillProfile('Leo', 14);
  await grownup.tap('profile-save');
  await grownup.sees('toy-farm');
  await expect(page.getByTestId(/^toy-(letter-sounds|words|frog-balance)$/)).toHaveCount(0);

  const tip = page.getByTestId('hold-tip');
  await expect(tip).toContainText('Hold for two seconds');
  const { y, height } = await tip.boundingBox();
  const firstToy = page.getByTestId('toy-farm');
  await expect.poll(async () => (await firstToy.boundingBox()).y).toBeGreaterThan(y + height);
  await hands.tap('toy-farm');
  await expect.poll(ears.heardWithTaps).toEqual(['sounds/lock_chime']);
  await hands.tap('hold-tip-done');
  await expect(tip).toBeHidden();
});
