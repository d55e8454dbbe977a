import { DAY_MS } from '@/rules/entitlement';
import { lockSecondsLeft } from '@/rules/gate';

import { LEO, moveClock, setUpDevice, wait, withFakeClock } from './support/device';

const CLOCK_CHANGES = [
  0,
  20_000,
  60_000,
  -60_000,
  3_600_000,
  -3_600_000,
  400 * DAY_MS,
  -400 * DAY_MS,
];

withFakeClock();

async function guess(device, times) {
  device.app.openGate('grownups');
  for (let i = 0; i < times; i++) await device.answerGate({ rightly: false });
}

async function resting() {
  const device = await setUpDevice();
  device.app.setTimeLimitOn(true);
  device.app.setTimeLimitMinutes(5);
  device.app.openToy('farm');
  device.app.countPlay(300);
  return device;
}

describe('the gate', () => {
  it('is the only way to a grown-ups page', async () => {
    const device = await setUpDevice();
    device.app.openPage('plans');
    expect(device.app.screen).toBe('home');
    await device.passGate('grownups');
    device.app.openPage('plans');
    expect(device.app.screen).toBe('plans');
  });

  it('ignores even the right answer in the first half second', async () => {
    const device = await setUpDevice();
    device.app.openGate('grownups');
    await wait(499);
    const [a, b] = device.app.gateQuestion.factors;
    expect(device.app.answerGate(a * b)).toBe('ignored');
  });

  it('remembers wrong answers through closing and killing, then locks for 30 s', async () => {
    const device = await setUpDevice();
    await guess(device, 1);
    device.app.closeGate();
    await guess(device, 1);
    await guess(await device.relaunch(), 1);
    expect(lockSecondsLeft(device.app.gateLock)).toBe(30);
    await wait(29_000);
    expect(await device.answerGate({ rightly: true })).toBe('ignored');
    await wait(400);
    expect(await device.answerGate({ rightly: true })).toBe('passed');
  });

  it.each(CLOCK_CHANGES)(
    'stays locked for 30 s across a restart with the clock moved by %i ms',
    async (ms) => {
      const device = await setUpDevice();
      await guess(device, 3);
      await wait(10_000);
      moveClock(ms);
      await device.relaunch();
      await wait(19_000);
      expect(lockSecondsLeft(device.app.gateLock)).toBe(1);
      moveClock(ms);
      await wait(1000);
      await device.passGate('grownups');
      expect(device.app.screen).toBe('grownups');
    },
  );

  it('forgets a pass in the background', async () => {
    const device = await setUpDevice();
    await device.passGate('grownups');
    device.app.enterBackground();
    expect(device.app.screen).toBe('home');
  });

  it('asks again before leaving the app, and comes back to the page that asked', async () => {
    const device = await setUpDevice();
    const leave = jest.fn();
    await device.passGate('grownups');
    device.app.openPage('about');
    device.app.openGate(leave);
    device.app.back();
    expect([device.app.screen, leave.mock.calls.length]).toEqual(['about', 0]);
    await device.passGate(leave);
    expect([device.app.screen, leave.mock.calls.length]).toEqual(['about', 1]);
  });

  it('leads from setup to Plans, and from there back to the shelf', async () => {
    const device = await setUpDevice(null);
    await device.passGate('plans');
    expect(device.app.screen).toBe('plans');
    device.app.back();
    expect(device.app.screen).toBe('home');
  });
});

describe('Rest', () => {
  it.each(CLOCK_CHANGES)('outlasts a restart with the clock moved by %i ms', async (ms) => {
    const device = await resting();
    moveClock(ms);
    expect((await device.relaunch()).app.screen).toBe('rest');
  });

  it('is not ended by back, the picker, another toy or closing the gate', async () => {
    const device = await resting();
    device.app.addProfile(LEO);
    device.app.back();
    device.app.goToStart();
    device.app.openToy('farm');
    expect(device.app.screen).toBe('rest');
    device.app.openGate('newSession');
    device.app.closeGate();
    expect(device.app.screen).toBe('rest');
  });

  it('ends with a full new allowance once the gate is passed', async () => {
    const device = await resting();
    await device.passGate('newSession');
    await device.relaunch();
    device.app.openToy('farm');
    device.app.countPlay(299);
    expect(device.app.screen).toBe('toy');
  });
});
