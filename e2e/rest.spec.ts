import { expect, test } from './grownups/grownup';
import { fiveMinuteLimit } from './support/records';
import { withClockStopped } from './support/test';

const DAY = 24 * 60 * 60_000;

/** In leaps that the play clock still counts in full, without drawing every frame between. */
async function play(page, seconds) {
  for (let played = 0; played < seconds; played += 2) await page.clock.fastForward(2000);
}

test('the limit ends in dusk and Rest, which only the gate ends', async ({
  page,
  hands,
  grownup,
  openToy,
}) => {
  await page.clock.install();
  await openToy('farm', { records: { 'play-time': fiveMinuteLimit(240) } });
  await withClockStopped(page, async () => {
    await play(page, 20);
    await grownup.sees('screen-toy');
    await expect(page.getByTestId('dusk')).toBeHidden();
    while (await page.getByTestId('dusk').isHidden()) await play(page, 2);
    await play(page, 10);
  });
  await grownup.sees('screen-rest');

  await page.goto('/');
  await grownup.holdUntil('hold-grownups', 'screen-gate');
  await page.reload();
  await grownup.sees('screen-rest');
  await grownup.holdUntil('hold-grownups', 'screen-gate');
  await grownup.passGate();
  await hands.tap('toy-farm');
  await grownup.sees('piece-cow');
});

test('Rest outlasts another date and another time zone', async ({
  page,
  hands,
  grownup,
  openToy,
}) => {
  await openToy('farm', { records: { 'play-time': fiveMinuteLimit(297) } });
  await grownup.sees('screen-rest');
  for (const [timezoneId, days] of [
    ['Pacific/Kiritimati', 400],
    ['Pacific/Pago_Pago', -400],
  ]) {
    await hands.cdp.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.clock.setSystemTime(Date.now() + days * DAY);
    await page.goto('/toy');
    await grownup.sees('screen-rest');
  }
});
