import AsyncStorage from '@react-native-async-storage/async-storage';

import { entitlementShape } from '@/rules/entitlement';
import { parseJson } from '@/rules/shape';

import type { BillingService, Customer } from './BillingService';
import { createLocalBilling, parseLocalStoreSettings, type Receipts } from './localBilling';

const RECEIPT_KEY = 'local-store-receipt';

const receipts: Receipts = {
  async latest() {
    const receipt = parseJson((await AsyncStorage.getItem(RECEIPT_KEY)) ?? '');
    return entitlementShape(receipt) ? receipt : null;
  },
  // The app's own cache keeps the plan too, and reports a refused write.
  keep: (receipt) =>
    void AsyncStorage.setItem(RECEIPT_KEY, JSON.stringify(receipt)).catch(() => {}),
};

/** The one place that chooses a store. Real store billing plugs in here. */
export async function connectBilling({ cached }: Customer): Promise<BillingService> {
  const settings = parseLocalStoreSettings(await AsyncStorage.getItem('local-store'));
  return createLocalBilling(cached, settings, receipts);
}
