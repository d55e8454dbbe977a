import { createLocalBilling, parseLocalStoreSettings } from '@/billing/localBilling';
import { DAY_MS } from '@/rules/entitlement';

import { Device, moveClock, setUpDevice, wait, withFakeClock } from './support/device';

withFakeClock();

async function relaunchOffline(device, days) {
  device.store.offline = true;
  moveClock(days * DAY_MS);
  return device.relaunch();
}

it('keeps the toys locked without a plan', async () => {
  const device = await setUpDevice(null);
  expect([device.app.openToy('farm'), device.app.screen]).toEqual([false, 'home']);
  expect(await device.app.restorePurchases()).toBe('nothing');
});

it('gives a 7-day trial that renews as a paid year', async () => {
  const device = await setUpDevice('yearly');
  const daysLeft = () => (Date.parse(device.app.entitlement.expiresAt) - Date.now()) / DAY_MS;
  expect([device.app.entitlement.inTrial, daysLeft()]).toEqual([true, 7]);
  moveClock(8 * DAY_MS);
  await device.relaunch();
  expect([device.app.unlocked, device.app.entitlement.inTrial, daysLeft()]).toEqual([
    true,
    false,
    364,
  ]);
});

it.each([
  ['monthly', 1, true],
  ['monthly', 31, false],
  ['yearly', 8, false],
  ['monthly', -2, false],
  ['lifetime', 4000, true],
  ['lifetime', -4000, true],
])('offline, a %s plan checked %i days ago unlocks the toys: %s', async (plan, days, unlocked) => {
  const device = await relaunchOffline(await setUpDevice(plan), days);
  expect(device.app.openToy('farm')).toBe(unlocked);
  device.store.offline = false;
  expect(await device.app.restorePurchases()).toBe('restored');
});

it('lets a toy be played to the end when the plan lapses, then locks the shelf', async () => {
  const device = await relaunchOffline(await setUpDevice('yearly'), 6.9);
  device.app.openToy('farm');
  moveClock(DAY_MS);
  device.app.returnToApp();
  await wait();
  expect(device.app.screen).toBe('toy');
  device.app.goHome();
  expect(device.app.unlocked).toBe(false);
});

it.each(['failed', 'cancelled'])('keeps the plan after a %s purchase', async (result) => {
  const device = await setUpDevice('monthly');
  device.store.nextPurchase = result;
  expect(await device.app.buy('lifetime')).toBe(result);
  expect((await device.relaunch()).app.entitlement.kind).toBe('monthly');
});

it('never trades a lifetime plan for a subscription', async () => {
  const device = await setUpDevice('lifetime');
  await device.app.buy('monthly');
  expect(device.app.entitlement.kind).toBe('lifetime');
});

it('has no cache and sells nothing until the store is first reached', async () => {
  const device = new Device();
  device.store.offline = true;
  await (await device.launch()).app.loadPlans();
  expect(device.app).toMatchObject({ entitlement: null, plansStatus: 'unreachable' });
  expect([
    await device.app.buy('yearly'),
    await device.app.restorePurchases(),
    await device.app.manageSubscription(),
  ]).toEqual(['failed', 'failed', false]);
  device.store.offline = false;
  await device.app.loadPlans();
  expect(device.app.products.map(({ kind }) => kind)).toEqual(['yearly', 'monthly', 'lifetime']);
});

it('opens from the cache while the store is slow', async () => {
  const device = await setUpDevice('monthly');
  device.store.latencyMs = 60_000;
  await device.relaunch();
  void device.app.loadPlans();
  expect([device.app.plansStatus, device.app.openToy('farm')]).toEqual(['loading', true]);
});

it('does not let a late answer undo a purchase', async () => {
  const device = new Device();
  const billing = createLocalBilling(null, device.store);
  const noPlan = await billing.getEntitlement();
  jest
    .spyOn(billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((answer) => setTimeout(answer, 5000, noPlan)));
  await (await device.launch(async () => billing)).app.buy('lifetime');
  await wait(5000);
  expect(device.app.unlocked).toBe(true);
});

it('does not call a purchase failed when only the check after it was', async () => {
  const device = new Device();
  const billing = createLocalBilling(null, device.store);
  await device.launch(async () => billing);
  jest.spyOn(billing, 'getEntitlement').mockRejectedValueOnce(new Error('No signal'));
  expect(await device.app.buy('monthly')).toBe('unconfirmed');
  expect(await device.app.restorePurchases()).toBe('restored');
});

it.each([null, '{', 'null', '{"nextPurchase":"maybe","latencyMs":-1,"offline":"no"}'])(
  'runs the local store on its defaults given the settings %j',
  (json) => {
    expect(parseLocalStoreSettings(json)).toEqual({
      nextPurchase: 'success',
      latencyMs: 0,
      offline: false,
    });
  },
);
