import AsyncStorage from '@react-native-async-storage/async-storage';

import type { BillingService, Customer } from './BillingService';
import { createLocalBilling, parseLocalStoreSettings } from './localBilling';

/** The one place that chooses a store. Real store billing plugs in here. */
export async function connectBilling({ cached }: Customer): Promise<BillingService> {
  return createLocalBilling(
    cached,
    parseLocalStoreSettings(await AsyncStorage.getItem('local-store')),
  );
}
