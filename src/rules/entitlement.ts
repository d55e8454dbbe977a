export const DAY_MS = 24 * 60 * 60_000;
const TRUSTED_FOR_MS = 30 * DAY_MS;

export const PLAN_KINDS = ['yearly', 'monthly', 'lifetime'] as const;

export type PlanKind = (typeof PLAN_KINDS)[number];

export interface Entitlement {
  active: boolean;
  productId: string | null;
  kind: PlanKind | 'none';
  inTrial: boolean;
  expiresAt: string | null;
  checkedAt: string;
}

/** Whether the cached entitlement opens the toys, with no help from the store. */
export function unlocksToys(cached: Entitlement | null, now: Date): boolean {
  if (!cached?.active || cached.kind === 'none') return false;
  if (cached.kind === 'lifetime') return true;
  const sinceCheck = now.getTime() - Date.parse(cached.checkedAt);
  const expired = cached.expiresAt !== null && now.getTime() >= Date.parse(cached.expiresAt);
  return !expired && sinceCheck >= -DAY_MS && sinceCheck <= TRUSTED_FOR_MS;
}
