import { createLocalBilling, parseLocalStoreSettings } from '@/billing/localBilling';
import { DAY_MS } from '@/rules/entitlement';

import { describeBillingContract } from './support/billingContract';
import { receiptsInMemory, wait, withFakeClock } from './support/device';

withFakeClock();

describeBillingContract('the local store', async () => {
  const settings = parseLocalStoreSettings(null);
  const receipts = receiptsInMemory();
  return {
    install: () => createLocalBilling(null, settings, receipts),
    endNextPurchase: (result) => void (settings.nextPurchase = result),
    stopRenewing: () => void (settings.renews = false),
    waitUntilAfter: (instant) => jest.setSystemTime(Date.parse(instant) + 1000),
    setNetwork(state) {
      settings.offline = state === 'offline';
      settings.latencyMs = state === 'hanging' ? DAY_MS : 0;
    },
    waitAWhile: () => wait(60_000),
  };
});

it.each([null, '{', 'null', '{"nextPurchase":"maybe","latencyMs":-1,"offline":"no","renews":0}'])(
  'runs on its defaults given the settings %j',
  (json) => {
    expect(parseLocalStoreSettings(json)).toEqual({
      nextPurchase: 'success',
      latencyMs: 0,
      offline: false,
      renews: true,
    });
  },
);
