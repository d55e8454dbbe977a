import { createLocalBilling } from '@/billing/localBilling';
import { DAY_MS, planStory } from '@/rules/entitlement';

import { Device, moveClock, setUpDevice, wait, withFakeClock } from './support/device';

withFakeClock();

async function relaunchOffline(device, days) {
  device.store.offline = true;
  moveClock(days * DAY_MS);
  return device.relaunch();
}

it('keeps the toys locked without a plan', async () => {
  const device = await setUpDevice(null);
  expect([await device.touchToy(), device.app.screen]).toEqual([false, 'home']);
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
  expect(await device.touchToy()).toBe(unlocked);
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
  ]).toEqual(['failed', 'unreachable', false]);
  device.store.offline = false;
  await device.app.loadPlans();
  expect(device.app.products.map(({ kind }) => kind)).toEqual(['yearly', 'monthly', 'lifetime']);
});

it('opens from the cache while the store is slow', async () => {
  const device = await setUpDevice('monthly');
  device.store.latencyMs = 60_000;
  await device.relaunch();
  void device.app.loadPlans();
  expect([device.app.plansStatus, await device.touchToy()]).toEqual(['loading', true]);
});

it('does not let a late answer undo a purchase', async () => {
  const device = new Device();
  const billing = await createLocalBilling(null, device.store, device.receipts);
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
  const billing = await createLocalBilling(null, device.store, device.receipts);
  await device.launch(async () => billing);
  jest.spyOn(billing, 'getEntitlement').mockRejectedValueOnce(new Error('No signal'));
  expect(await device.app.buy('monthly')).toBe('unconfirmed');
  expect(await device.app.restorePurchases()).toBe('restored');
});

it.each([
  ['never had one', null, 0, {}, { state: 'never' }],
  ['is on trial', 'yearly', 1, {}, { state: 'trial', kind: 'yearly' }],
  ['has renewed', 'monthly', 32, {}, { state: 'active', kind: 'monthly' }],
  ['let it lapse', 'monthly', 32, { renews: false }, { state: 'ended', mayHaveRenewed: false }],
  [
    'is offline past its end',
    'monthly',
    32,
    { offline: true },
    { state: 'ended', mayHaveRenewed: true },
  ],
])('tells the story of a family that %s', async (_, plan, days, store, story) => {
  const device = await setUpDevice(plan);
  const { expiresAt } = device.app.entitlement;
  Object.assign(device.store, store);
  moveClock(days * DAY_MS);
  const told = planStory((await device.relaunch()).app.entitlement, new Date());
  expect(told).toMatchObject(story);
  if (told.state === 'ended') expect([told.on, device.app.unlocked]).toEqual([expiresAt, false]);
});

it('asks for the internet after 31 days offline with most of a year left', async () => {
  const device = await setUpDevice('yearly');
  moveClock(40 * DAY_MS);
  await relaunchOffline(await device.relaunch(), 31);
  expect(planStory(device.app.entitlement, new Date())).toEqual({ state: 'unchecked' });
});

describe('a toy touched just after the period ended', () => {
  it.each([
    ['opens if the plan renewed', { latencyMs: 1500 }, 'toy'],
    ['chimes if it lapsed', { renews: false }, 'home'],
    ['chimes if the store is out of reach', { offline: true }, 'home'],
    ['chimes, and never opens later, if the store is very slow', { latencyMs: 8000 }, 'home'],
  ])('%s', async (_, store, screen) => {
    const device = await setUpDevice('monthly');
    Object.assign(device.store, store);
    moveClock(30 * DAY_MS + 1000);
    expect(await device.touchToy()).toBe(screen === 'toy');
    await wait(10_000);
    expect(device.app.screen).toBe(screen);
  });
});

it('shows no padlocks after a toy in which the plan renewed', async () => {
  const device = await setUpDevice('monthly');
  await device.touchToy();
  await wait();
  moveClock(31 * DAY_MS);
  device.app.goHome();
  await wait();
  expect(device.app.unlocked).toBe(true);
});

it.each(['grownups', 'plans'])(
  'keeps the news of a purchase that fails after Back, from %s, until it has been seen',
  async (errand) => {
    const device = await setUpDevice(null);
    Object.assign(device.store, { latencyMs: 4000, nextPurchase: 'failed' });
    await device.passGate(errand);
    device.app.openPage('plans');
    void device.app.buy('yearly');
    device.app.back();
    await wait(4000);
    device.app.enterBackground();
    await device.passGate('grownups');
    expect(device.app.storeNews).toBe('failed');
    device.app.back();
    expect(device.app.storeNews).toBeNull();
  },
);

describe('a store that hangs', () => {
  it('is given up on, whatever it was asked, and can be asked again', async () => {
    const device = await setUpDevice(null);
    device.store.latencyMs = DAY_MS;
    const { loadPlans, restorePurchases, manageSubscription } = device.app;
    const asked = Promise.all([loadPlans(), restorePurchases(), manageSubscription()]);
    await wait(10_000);
    expect([await asked, device.app.plansStatus]).toEqual([
      [undefined, 'unreachable', false],
      'unreachable',
    ]);
    device.store.latencyMs = 0;
    await loadPlans();
    expect(device.app.plansStatus).toBe('ready');
  });

  it('is connected afresh if it hung while connecting', async () => {
    const device = new Device();
    const connect = jest.fn(() => createLocalBilling(null, device.store, device.receipts));
    await device.launch(connect.mockReturnValueOnce(new Promise(() => undefined)));
    await wait(10_000);
    expect(await device.app.buy('monthly')).toBe('success');
  });

  it('does not have a slow purchase called failed, and its late success counts', async () => {
    const device = await setUpDevice(null);
    device.store.latencyMs = 40_000;
    void device.app.buy('monthly');
    await wait(30_000);
    expect(device.app.storeNews).toBe('slow');
    device.store.latencyMs = 0;
    await wait(10_000);
    expect(device.app).toMatchObject({ storeNews: 'success', unlocked: true });
  });
});
