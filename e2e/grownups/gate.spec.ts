// Only what a browser does in its own way. The rest is in tools/phone/scenarios/gate.ts.
import { resize, withClockStopped } from '../support/test';

import { expect, test } from './grownup';

test('the gate in a browser: a low window, fingers, a stray touch and a double tap', async ({
  page,
  hands,
  grownup,
}) => {
  await page.clock.install();
  await grownup.arrive();
  await grownup.holdUntil('hold-grownups', 'screen-gate');
  for (const window of [
    { width: 360, height: 300 },
    { width: 800, height: 360 },
    { width: 390, height: 844 },
  ]) {
    await resize(page, window);
    for (const id of ['gate-question', 'gate-answer-0', 'gate-answer-3'])
      await expect(page.getByTestId(id)).toBeInViewport({ ratio: 0.99 });
  }

  const { right } = await grownup.readQuestion();
  await hands.down('gate-question', 1);
  await hands.tap(right);
  await grownup.reads('gate-hint', 'one finger');
  await hands.up(1);
  // The lifted finger sends no click to the toy beneath.
  await hands.tap({ x: 195, y: 740 });
  await grownup.sees('screen-home');

  await grownup.enter('sound');
  const back = await hands.pointOf('back');
  await withClockStopped(page, async () => {
    await hands.tap(back);
    await page.clock.runFor(200);
    await hands.tap(back);
  });
  await expect(page.getByTestId('double-tap-shield')).toBeHidden();
  await grownup.sees('screen-grownups');
});
