import * as fc from 'fast-check';

import {
  afterPlaying,
  defaultPlayTime,
  fadeLevel,
  isResting,
  playedMs,
  settled,
  withLimitMinutes,
  withLimitOn,
} from './playTime';

const NOW = new Date(2027, 0, 15, 23, 50);
const TOMORROW = new Date(2027, 0, 16, 0, 10);
const limitOf = (minutes) =>
  withLimitMinutes(withLimitOn(defaultPlayTime(NOW), true, NOW), minutes);
const anyTime = fc.date({ noInvalidDate: true });

it('is off at first, so 70 minutes bring no rest', () => {
  const playTime = afterPlaying(defaultPlayTime(NOW), 70 * 60);
  expect([isResting(playTime), fadeLevel(playTime)]).toEqual([false, 1]);
});

it('rests exactly when the play adds up to the limit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 12 }), fc.array(fc.nat(900)), (steps, spells) => {
      const total = spells.reduce((sum, seconds) => sum + seconds, 0);
      expect(isResting(spells.reduce(afterPlaying, limitOf(steps * 5)))).toBe(total >= steps * 300);
    }),
  );
});

it('fades over the last ten seconds only', () => {
  expect([0, 290, 295, 300].map((seconds) => fadeLevel(afterPlaying(limitOf(5), seconds)))).toEqual(
    [1, 1, 0.5, 0],
  );
});

it('keeps resting whatever the clock says, until the limit is turned off', () => {
  const resting = afterPlaying(limitOf(5), 300);
  fc.assert(fc.property(anyTime, (now) => isResting(settled(resting, now))));
  const off = withLimitOn(resting, false, NOW);
  expect([isResting(off), isResting(withLimitOn(off, true, NOW))]).toEqual([false, false]);
});

it('starts an unfinished session afresh on a later day, and not when the clock goes back', () => {
  const elapsedAt = (now) => settled(afterPlaying(limitOf(5), 200), now).session.elapsedPlaySeconds;
  expect([NOW, TOMORROW, new Date(2020, 0)].map(elapsedAt)).toEqual([200, 0, 200]);
});

it('renews the next day after a date that was years ahead is corrected', () => {
  const underWrongDate = afterPlaying(settled(limitOf(5), new Date(2031, 0)), 200);
  const corrected = settled(underWrongDate, NOW);
  expect(corrected.session.elapsedPlaySeconds).toBe(200);
  expect(settled(corrected, TOMORROW).session.elapsedPlaySeconds).toBe(0);
});

it('rests once the limit is set below the time already played', () => {
  expect(isResting(settled(withLimitMinutes(afterPlaying(limitOf(20), 400), 5), NOW))).toBe(true);
});

it('keeps the limit between 5 and 60 minutes, in fives', () => {
  fc.assert(
    fc.property(fc.double(), (minutes) => {
      expect([5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60]).toContain(
        limitOf(minutes).timeLimitMinutes,
      );
    }),
  );
});

it('does not count a suspension as play', () => {
  expect([-5, 1000, 3_600_000].map(playedMs)).toEqual([0, 1000, 2000]);
});
