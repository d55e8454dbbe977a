import { test } from './grownups/grownup';
import { withClockStopped } from './support/test';

const PALM = { x: 340, y: 800 };

test('check 4: a hold of 1 s stays in the toy, and one of 2 s goes home', async ({
  page,
  hands,
  grownup,
  openToy,
}) => {
  await page.clock.install();
  await openToy('farm');
  await withClockStopped(page, async () => {
    for (const ms of [1000, 1900]) {
      await hands.down('hold-home');
      await grownup.sees('hold-ring');
      await page.clock.runFor(ms);
      await hands.up();
    }
    await hands.down('hold-home');
    await hands.move(PALM);
    await page.clock.runFor(3000);
    await hands.up();
    await grownup.sees('screen-toy');

    await hands.hold('hold-home', 2000);
  });
  await grownup.sees('screen-home');
});

test('a palm resting from shelf to toy and back blocks nothing', async ({ hands, grownup }) => {
  await grownup.arrive({ toys: ['farm'] });
  await hands.down(PALM, 1);
  await hands.tap('toy-farm');
  await grownup.sees('piece-cow');
  await grownup.holdUntil('hold-home', 'screen-home');
  await hands.tap('toy-farm');
  await grownup.sees('piece-cow');
});

test('the browser’s back neither leaves a toy nor resets it', async ({
  page,
  hands,
  grownup,
  openToy,
}) => {
  await openToy('farm');
  await hands.tap('piece-hen');
  await grownup.sees('piece-egg-0');
  for (let press = 0; press < 3; press += 1) {
    await page.evaluate(() => history.back());
    await page.waitForTimeout(300);
  }
  await grownup.sees('piece-egg-0');
  await grownup.holdUntil('hold-home', 'screen-home');
});

test('no address opens anything but the shelf', async ({ page, grownup }) => {
  await grownup.arrive({ plan: null });
  for (const path of ['plans', 'grownups', 'toy?id=farm', 'setup', 'gate']) {
    await page.goto(`/${path}`);
    await grownup.sees('lock-farm');
  }
});

test('neither back nor a reload keeps a pass through the gate', async ({ page, grownup }) => {
  await grownup.arrive();
  await grownup.enter('plans');
  await page.reload();
  await grownup.sees('screen-home');
  await page.evaluate(() => history.go(-2));
  await page.waitForTimeout(500);
  await grownup.sees('screen-home');
});

test('a toy opens and closes with no error where the screen may not be kept awake', async ({
  page,
  grownup,
  openToy,
}) => {
  await page.addInitScript(() => {
    navigator.wakeLock.request = () => Promise.reject(new DOMException('No', 'NotAllowedError'));
  });
  await openToy('farm');
  await grownup.holdUntil('hold-home', 'screen-home');
});
