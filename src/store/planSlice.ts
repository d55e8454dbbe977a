import type { BillingService, Customer } from '@/billing/BillingService';
import { type Entitlement, unlocksToys } from '@/rules/entitlement';

import type { AppStore, PlanSlice, StoreNews } from './appState';
import { within } from './within';

export type ConnectBilling = (customer: Customer) => Promise<BillingService>;

const STORE_PATIENCE_MS = 10_000;
/** Longer, since a grown-up may be typing into the store's own sheet. */
const PURCHASE_PATIENCE_MS = 30_000;

export function planSlice(
  { getState: get, setState: set }: AppStore,
  connect: ConnectBilling,
): PlanSlice {
  let connection: Promise<BillingService> | null = null;
  let lastAsked = 0;
  let lastAnswered = 0;

  async function connected(): Promise<BillingService> {
    connection ??= connect({ anonymousId: get().anonymousId, cached: get().entitlement });
    const billing = await within(
      STORE_PATIENCE_MS,
      connection.catch(() => null),
    );
    if (billing) return billing;
    connection = null;
    throw new Error('The store did not connect.');
  }

  /** The result of a call to the store, or null if it failed. */
  function tryStore<T>(call: (billing: BillingService) => Promise<T>): Promise<T | null> {
    return connected()
      .then(call)
      .catch(() => null);
  }

  function hold(entitlement: Entitlement): void {
    set({ entitlement, unlocked: unlocksToys(entitlement, new Date()) });
  }

  /** False if no answer came in time. One that comes later is still used. */
  async function refresh(call: 'getEntitlement' | 'restore'): Promise<boolean> {
    const turn = ++lastAsked;
    const answered = tryStore((billing) => billing[call]()).then((entitlement) => {
      // A slow answer must not undo the answer to a later question.
      if (entitlement && turn > lastAnswered) {
        lastAnswered = turn;
        hold(entitlement);
      }
      return entitlement;
    });
    return (await within(STORE_PATIENCE_MS, answered)) !== null;
  }

  function tell<News extends StoreNews>(storeNews: News): News {
    set({ storeNews });
    return storeNews;
  }

  async function purchase(productId: string): Promise<StoreNews> {
    const result = (await tryStore((billing) => billing.purchase(productId))) ?? 'failed';
    if (result !== 'success') return tell(result);
    // Answers to questions asked before the purchase are now out of date.
    lastAnswered = lastAsked;
    const confirmed = (await get().checkPlan()) && get().unlocked;
    return tell(confirmed ? 'success' : 'unconfirmed');
  }

  return {
    entitlement: null,
    anonymousId: '',
    unlocked: false,
    products: [],
    plansStatus: 'loading',
    storeNews: null,

    checkPlan: () => refresh('getEntitlement'),

    takeInStoredPlan(stored) {
      // The store was connected without it, so what it has said so far may rest on nothing.
      connection = null;
      lastAnswered = lastAsked;
      if (!get().unlocked || unlocksToys(stored, new Date())) hold(stored);
      void get().checkPlan();
    },

    async loadPlans() {
      set({ plansStatus: 'loading' });
      const offered = tryStore((billing) => billing.getProducts());
      const [products] = await Promise.all([within(STORE_PATIENCE_MS, offered), get().checkPlan()]);
      set({ products: products ?? [], plansStatus: products ? 'ready' : 'unreachable' });
    },

    async buy(productId) {
      if (get().storeNews === 'waiting') return 'waiting';
      tell('waiting');
      return (await within(PURCHASE_PATIENCE_MS, purchase(productId))) ?? tell('slow');
    },

    async restorePurchases() {
      tell('waiting');
      if (!(await refresh('restore'))) return tell('unreachable');
      return tell(get().unlocked ? 'restored' : 'nothing');
    },

    markStoreNewsRead() {
      if (get().storeNews !== 'waiting') set({ storeNews: null });
    },

    async manageSubscription() {
      const opened = tryStore((billing) => billing.openManageSubscription());
      return (await within(STORE_PATIENCE_MS, opened)) !== null;
    },
  };
}
