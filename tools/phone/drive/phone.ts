import type { Phone } from '../host/phone';

/** The host, which is already running when a scenario loads. Scenarios never import its code. */
export const { phone } = globalThis as unknown as { phone: Phone };

export const FRAME_MS = 17;

export function wait(ms: number): void {
  phone.advance(ms);
}

export function expect(holds: unknown, otherwise: string): asserts holds {
  if (!holds) throw new Error(otherwise);
}

export function expectEqual(found: unknown, wanted: unknown, what: string): void {
  const [got, expected] = [found, wanted].map((value) => JSON.stringify(value));
  expect(got === expected, `${what}: ${got}, not ${expected}`);
}

/** The audible clips that start during `act`, such as `sounds_tap` and `voices_en_cow`. */
export function soundsDuring(act: () => void): string[] {
  const before = phone.speaker.heard.length;
  act();
  return phone.speaker.heard.slice(before);
}
