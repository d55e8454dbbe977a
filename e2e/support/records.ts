// What a family has stored, for the browser and the stand-in phone alike.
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

export function fiveMinuteLimit(elapsedPlaySeconds: number, state = 'playing'): object {
  const session = { startedAt: new Date().toISOString(), elapsedPlaySeconds, state };
  return { timeLimitOn: true, timeLimitMinutes: 5, session };
}

export const RESTING = fiveMinuteLimit(300, 'resting');

/**
 * The keys and texts of a family that has been through setup. `records` adds or replaces records by
 * name, and `plan: null` leaves the toys locked.
 */
export function recordsOf(family: Family): [string, string][] {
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
  return Object.entries(stored)
    .filter(([, data]) => data)
    .map(([name, data]) => [`toyroom/${name}`, JSON.stringify({ format: 1, data })]);
}

/** The same family, with more children after the first. */
export function withSiblings(count: number, family: Family = {}): Family {
  const siblings = Array.from({ length: count }, (_, index) => [
    `profile/p${index + 1}`,
    profileRecord({ index: index + 1, name: `Child ${index + 2}` }),
  ]);
  return { ...family, records: { ...Object.fromEntries(siblings), ...family.records } };
}
