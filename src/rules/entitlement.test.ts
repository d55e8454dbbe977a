import * as fc from 'fast-check';

import { DAY_MS, unlocksToys } from './entitlement';

const NOW = new Date('2027-01-15T12:00:00Z');
const inDays = (days) => new Date(NOW.getTime() + days * DAY_MS).toISOString();
const plan = (kind, checked, expires) => ({
  active: true,
  productId: kind,
  kind,
  inTrial: false,
  checkedAt: inDays(checked),
  expiresAt: expires === null ? null : inDays(expires),
});

it.each([
  ['checked yesterday', -1, 20, true],
  ['checked 30 days ago', -30, 200, true],
  ['checked just over 30 days ago', -30.001, 200, false],
  ['expiring in a moment', -1, 0.001, true],
  ['expiring now', -1, 0, false],
  ['checked a day in the future', 1, 20, true],
  ['checked over a day in the future', 1.001, 20, false],
])('a subscription %s', (_, checked, expires, unlocks) => {
  expect(unlocksToys(plan('monthly', checked, expires), NOW)).toBe(unlocks);
  expect(unlocksToys(plan('yearly', checked, expires), NOW)).toBe(unlocks);
});

it('trusts a lifetime plan at any date', () => {
  fc.assert(
    fc.property(fc.date({ noInvalidDate: true }), (now) =>
      unlocksToys(plan('lifetime', 0, null), now),
    ),
  );
});

it('locks the toys with no cache, no plan or an inactive one', () => {
  const caches = [null, plan('none', 0, null), { ...plan('lifetime', 0, null), active: false }];
  expect(caches.map((cached) => unlocksToys(cached, NOW))).toEqual([false, false, false]);
});
