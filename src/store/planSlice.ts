import type { BillingService, Customer } from '@/billing/BillingService';
import { unlocksToys } from '@/rules/entitlement';

import type { AppStore, PlanSlice } from './appState';

export type ConnectBilling = (customer: Customer) => Promise<BillingService>;

export function planSlice(
  { getState: get, setState: set }: AppStore,
  connect: ConnectBilling,
): PlanSlice {
  let connection: Promise<BillingService> | null = null;
  let lastAsked = 0;
  let lastAnswered = 0;

  /** The result of a call to the store, or null if it failed. */
  async function tryStore<T>(call: (billing: BillingService) => Promise<T>): Promise<T | null> {
    connection ??= connect({ anonymousId: get().anonymousId, cached: get().entitlement }).catch(
      (error: unknown) => {
        connection = null;
        throw error;
      },
    );
    return connection.then(call).catch(() => null);
  }

  async function refresh(call: 'getEntitlement' | 'restore'): Promise<boolean> {
    const turn = ++lastAsked;
    const entitlement = await tryStore((billing) => billing[call]());
    // A slow answer must not undo the answer to a later question.
    if (entitlement && turn > lastAnswered) {
      lastAnswered = turn;
      set({ entitlement, unlocked: unlocksToys(entitlement, new Date()) });
    }
    return entitlement !== null;
  }

  return {
    entitlement: null,
    anonymousId: '',
    unlocked: false,
    products: [],
    plansStatus: 'loading',

    checkPlan: () => refresh('getEntitlement'),

    async loadPlans() {
      set({ plansStatus: 'loading' });
      const [products] = await Promise.all([
        tryStore((billing) => billing.getProducts()),
        get().checkPlan(),
      ]);
      set({ products: products ?? [], plansStatus: products ? 'ready' : 'unreachable' });
    },

    async buy(productId) {
      const result = (await tryStore((billing) => billing.purchase(productId))) ?? 'failed';
      if (result !== 'success') return result;
      // Answers to questions asked before the purchase are now out of date.
      lastAnswered = lastAsked;
      return (await get().checkPlan()) ? 'success' : 'unconfirmed';
    },

    async restorePurchases() {
      if (!(await refresh('restore'))) return 'failed';
      return get().unlocked ? 'restored' : 'nothing';
    },

    async manageSubscription() {
      return (await tryStore((billing) => billing.openManageSubscription())) !== null;
    },
  };
}
