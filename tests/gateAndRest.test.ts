import { DAY_MS } from '@/rules/entitlement';
import { lockSecondsLeft, rightAnswer } from '@/rules/gate';

import { LEO, moveClock, setUpDevice, wait, withFakeClock } from './support/device';

const MINUTE = 60_000;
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
    expect(await device.answerGate({ rightly: true })).toBe('right');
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

  it('says "Not quite" only for a miss in this opening, and forgets misses in ten minutes', async () => {
    const device = await setUpDevice();
    await guess(device, 2);
    expect(device.app.gateHint).toBe('wrong');
    device.app.closeGate();
    device.app.openGate('grownups');
    expect(device.app.gateHint).toBeNull();
    moveClock(10 * MINUTE);
    await guess(await device.relaunch(), 2);
    expect(lockSecondsLeft(device.app.gateLock)).toBe(0);
  });

  it.each([
    ['once', 1, 'grownups'],
    ['twice', 2, 'grownups'],
    ['three times', 3, 'gate'],
    ['thirty times', 30, 'gate'],
  ])('takes the right button clicked %s', async (_, clicks, screen) => {
    const device = await setUpDevice();
    device.app.openGate('grownups');
    await wait(2000);
    const place = device.app.gateQuestion.answers.indexOf(rightAnswer(device.app.gateQuestion));
    for (let click = 0; click < clicks; click++) {
      device.app.answerGate(device.app.gateQuestion.answers[place]);
      await wait(333);
    }
    await wait(2000);
    expect([device.app.screen, device.app.gateLock.failedCount]).toEqual([screen, 0]);
  });

  it('asks for one finger when another is down, and counts no miss', async () => {
    const device = await setUpDevice();
    device.app.openGate('grownups');
    for (const rightly of [true, false]) {
      await wait(1000);
      device.app.touchGate(2);
      expect(await device.answerGate({ rightly })).toBe('ignored');
    }
    expect(device.app).toMatchObject({ gateHint: 'oneFinger', gateLock: { failedCount: 0 } });
  });

  it('does not pass an answer once it has been closed', async () => {
    const device = await setUpDevice();
    device.app.openGate('grownups');
    await wait(1000);
    device.app.answerGate(rightAnswer(device.app.gateQuestion));
    device.app.closeGate();
    device.app.openGate('grownups');
    await wait(1000);
    expect(device.app.screen).toBe('gate');
  });

  it('forgets a pass after three minutes with no touch or change', async () => {
    const device = await setUpDevice();
    await device.passGate('grownups');
    for (const use of [() => device.app.openPage('plans'), device.app.noteUse, () => undefined]) {
      await wait(3 * MINUTE - 1000);
      expect(device.app.screen).not.toBe('home');
      use();
    }
    await wait(1000);
    expect(device.app.screen).toBe('home');
  });

  it('forgets a pass through hours of sleep in which no timer ran', async () => {
    const device = await setUpDevice();
    await device.passGate('plans');
    moveClock(180 * MINUTE);
    device.app.noteUse();
    expect(device.app.screen).toBe('home');
  });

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
    device.app.openPage('about');
    device.app.back();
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
