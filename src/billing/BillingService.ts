import type { Entitlement, PlanKind } from '@/rules/entitlement';

export interface Product {
  id: string;
  kind: PlanKind;
  /** The amount billed, as the store formats it. */
  price: string;
  /** 0 where there is no free trial. */
  trialDays: number;
}

export const PURCHASE_RESULTS = ['success', 'cancelled', 'failed'] as const;

export type PurchaseResult = (typeof PURCHASE_RESULTS)[number];

/**
 * All the app knows of a store. Any call rejects when the store cannot be reached, and a plan that
 * has lapsed keeps its `kind` and `expiresAt`. tests/support/billingContract.ts holds the rest.
 */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManageSubscription(): Promise<void>;
}

/** All a store is told of the user. */
export interface Customer {
  anonymousId: string;
  cached: Entitlement | null;
}
