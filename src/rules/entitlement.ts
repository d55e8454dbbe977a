import { fields, flag, instant, oneOf, orNull, text } from './shape';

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

export const entitlementShape = fields<Entitlement>({
  active: flag,
  productId: orNull(text),
  kind: oneOf([...PLAN_KINDS, 'none']),
  inTrial: flag,
  expiresAt: orNull(instant),
  checkedAt: instant,
});

/** What can truthfully be said of a plan. `until` and `on` are null where there is no such date. */
export type PlanStory =
  | { state: 'never' | 'unchecked' }
  | { state: 'trial' | 'active'; kind: PlanKind; until: string | null }
  | { state: 'ended'; on: string | null; mayHaveRenewed: boolean };

export function planStory(cached: Entitlement | null, now: Date): PlanStory {
  if (!cached) return { state: 'unchecked' };
  const { active, kind, inTrial, expiresAt, checkedAt } = cached;
  if (kind === 'none') return { state: 'never' };
  if (active && kind === 'lifetime') return { state: 'active', kind, until: null };
  const expired = expiresAt !== null && now.getTime() >= Date.parse(expiresAt);
  if (expired || !active)
    return { state: 'ended', on: expired ? expiresAt : null, mayHaveRenewed: active };
  const sinceCheck = now.getTime() - Date.parse(checkedAt);
  if (sinceCheck < -DAY_MS || sinceCheck > TRUSTED_FOR_MS) return { state: 'unchecked' };
  return { state: inTrial ? 'trial' : 'active', kind, until: expiresAt };
}

/** Whether the cached entitlement opens the toys, with no help from the store. */
export function unlocksToys(cached: Entitlement | null, now: Date): boolean {
  const { state } = planStory(cached, now);
  return state === 'trial' || state === 'active';
}
