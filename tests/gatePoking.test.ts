import * as fc from 'fast-check';

import { setUpDevice, withFakeClock } from './support/device';

const OPENINGS = Number(process.env.OPENINGS ?? 200);
const POKING_MS = 20_000;
const PRESS_MS = 80;

withFakeClock();
afterEach(() => jest.restoreAllMocks());

/** The share of openings that a child gets through, who never misses a button or closes the gate. */
async function passRate({ gapMs: [least, most], roams }) {
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(9999))), { seed: 1, numRuns: 1 });
  const chance = () => numbers.next().value / 10_000;
  const device = await setUpDevice();
  jest.spyOn(Math, 'random').mockImplementation(chance);
  // The next opening is another child's: no lock, and no button that has been tried.
  const passAsGrownup = async () => {
    jest.advanceTimersByTime(30_000);
    await device.answerGate({ rightly: true });
  };

  let passes = 0;
  for (let opening = 0; opening < OPENINGS; opening++) {
    device.app.goHome();
    device.app.openGate('grownups');
    jest.advanceTimersByTime(2000 * chance());
    let place = Math.floor(4 * chance());
    const until = performance.now() + POKING_MS;
    while (device.app.screen === 'gate' && performance.now() < until) {
      device.app.touchGate(1);
      jest.advanceTimersByTime(PRESS_MS);
      device.app.answerGate(device.app.gateQuestion.answers[place]);
      jest.advanceTimersByTime(least + (most - least) * chance() - PRESS_MS);
      if (roams) place = Math.floor(4 * chance());
    }
    // Whatever the last poke began has time to finish.
    jest.advanceTimersByTime(1000);
    if (device.app.screen === 'grownups') passes += 1;
    else await passAsGrownup();
  }
  return passes / OPENINGS;
}

// The chance of a right first guess, and of one in three tries.
const ONE_GUESS = 1 / 4;
const THREE_GUESSES = 1 - (3 / 4) ** 3;

it.each([
  ['fast, at one button', { gapMs: [200, 450] }, 0],
  ['fast, at any button', { gapMs: [200, 450], roams: true }, 0],
  ['unevenly, at one button', { gapMs: [200, 1000] }, ONE_GUESS],
  ['slowly, at one button', { gapMs: [700, 2000] }, ONE_GUESS],
  ['slowly, at any button', { gapMs: [700, 2000], roams: true }, THREE_GUESSES],
])(
  'a child who pokes %s does no better than the rules allow',
  async (name, child, allowed) => {
    const rate = await passRate(child);
    if (process.env.OPENINGS) process.stdout.write(`${name}: ${(100 * rate).toFixed(1)}%\n`);
    const sampleError = Math.sqrt((allowed * (1 - allowed)) / OPENINGS);
    expect(rate).toBeLessThanOrEqual(allowed + 3 * sampleError);
    expect(rate > 0).toBe(allowed > 0);
  },
  600_000,
);
