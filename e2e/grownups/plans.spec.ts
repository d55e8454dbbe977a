// One real purchase. Each way that a store can fail is in tools/phone/scenarios/plansAndStorage.ts.
import { expect, test } from './grownup';

test('Plans shows what is bought, and a slow store takes one purchase at a time', async ({
  page,
  grownup,
}) => {
  await grownup.arrive({ plan: null, store: { latencyMs: 1000 } });
  await grownup.enter('plans');
  await grownup.reads('plans-contents', /20 toys in 8 languages.*Korean/);
  await grownup.tap('buy-lifetime');
  await expect(page.getByTestId('buy-monthly')).toBeDisabled();
  await grownup.reads('current-plan', 'Lifetime');
  await expect(page.getByTestId(/^buy-/)).toHaveCount(0);
  await grownup.tap('to-shelf');
  await grownup.sees('screen-home');
  await expect(page.getByTestId(/^lock-/)).toHaveCount(0);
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
  await grownup.arrive();
  await grownup.enter('about');
  await grownup.reads('screen-about', /machine-made.*Andika/);

  await grownup.tap('link-terms', 'gate-close');
  await grownup.sees('screen-about');
  const expected = [];
  for (const [taps, address] of [
    [['link-terms'], /terms/],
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
