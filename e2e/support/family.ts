import type { Page } from '@playwright/test';

interface Child {
  index?: number;
  name?: string;
  ageMonths?: number;
  toys?: string[];
}

export interface Family extends Child {
  plan?: object | null;
  settings?: object;
  records?: Record<string, unknown>;
}

export function profileRecord({
  index = 0,
  name = 'Mia',
  ageMonths = 30,
  toys,
}: Child = {}): object {
  const now = new Date();
  const born = new Date(now.getFullYear(), now.getMonth() - ageMonths, 1);
  return {
    profile: {
      id: `p${index}`,
      name,
      birthYear: born.getFullYear(),
      birthMonth: born.getMonth() + 1,
      avatarId: `avatar_${index % 12}`,
      createdAt: new Date(Date.UTC(2025, 0, 1) + index).toISOString(),
    },
    selection: { toyIds: toys ?? [], customized: !!toys },
    rotation: { lastShownIds: [], cursor: 0 },
  };
}

export const LIFETIME = {
  active: true,
  productId: 'lifetime',
  kind: 'lifetime',
  inTrial: false,
  expiresAt: null,
  checkedAt: new Date().toISOString(),
};

/**
 * Stores a family that has been through setup. It is written once, so a reload is a true restart.
 * `records` adds or replaces stored records by name, and `plan: null` leaves the toys locked.
 */
export async function storeFamily(page: Page, family: Family = {}): Promise<void> {
  const { plan = LIFETIME, settings, records, ...child } = family;
  const stored = {
    'profile/p0': profileRecord(child),
    entitlement: plan,
    settings: {
      playLanguage: null,
      narrationVolume: 80,
      effectsVolume: 80,
      musicOn: false,
      activeProfileId: 'p0',
      setupDone: true,
      ...settings,
    },
    ...records,
  };
  await page.addInitScript((all) => {
    if (localStorage.length > 0) return;
    for (const [name, data] of Object.entries(all)) {
      if (data) localStorage.setItem(`toyroom/${name}`, JSON.stringify({ format: 1, data }));
    }
  }, stored);
}
