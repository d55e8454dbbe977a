// What the runner, in Node, and the host and scenarios, in Hermes, agree on.
export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** A count, or a time as its laps. */
export type Figures = Record<string, number | number[]>;

/** From a cold start until the app is killed. It throws if the app falls short. */
export type Life = () => Figures | void;

/** Several lives run in turn, each on the storage and at the date that the last one left. */
export type Scenario = (Life | Life[]) & { only?: Platform };
export type Scenarios = Record<string, Scenario>;

export interface Saved {
  storage: [string, string][];
  date: number;
}

export interface Outcome {
  failure?: string;
  figures?: Figures;
  saved: Saved;
}

export const OUTCOME_MARK = 'OUTCOME ';

export function onlyOn(only: Platform, life: Life): Scenario {
  return Object.assign([life], { only });
}

export function platformsIn(words: string[]): readonly Platform[] {
  const named = PLATFORMS.filter((platform) => words.includes(platform));
  return named.length > 0 ? named : PLATFORMS;
}
