import format1 from '../samples/format1.json';

import { Device } from './device';

export const SAMPLE = Object.fromEntries(
  Object.entries(format1).map(([key, record]) => [key, JSON.stringify(record)]),
);
export const KEYS = Object.keys(SAMPLE);
export const MIA_ID = '7d0c1a52-3f0e-4c7b-9a55-0b6c2f1e8a01';

export function fail() {
  throw new Error('The disk is full.');
}

/** What the app holds, by the key it is stored under. */
export async function holdings({ app }) {
  return {
    ...Object.fromEntries(
      app.children.map((child) => [`toyroom/profile/${child.profile.id}`, child]),
    ),
    [`toyroom/keepsake/${MIA_ID}/crayons`]: await app.keepsakeFor(MIA_ID, 'crayons').load(),
    'toyroom/settings': app.settings,
    'toyroom/play-time': app.playTime,
    'toyroom/gate-lock': app.gateLock,
    'toyroom/entitlement': app.entitlement,
    'toyroom/anonymous-id': app.anonymousId,
  };
}

/** Opens the sample offline, so that the plan can only have come from storage. */
export async function openSample(changes = {}, faults = {}) {
  const device = Object.assign(new Device({ ...SAMPLE, ...changes }), faults);
  device.store.offline = true;
  return device.launch();
}

export async function expectAllBut(lostKey, device) {
  const held = await holdings(device);
  for (const key of KEYS.filter((one) => one !== lostKey))
    expect([key, held[key]]).toEqual([key, format1[key].data]);
}

/** One of the sample's records, with some of its fields replaced. */
export function withData(key, changes) {
  return { [key]: JSON.stringify({ format: 1, data: { ...format1[key].data, ...changes } }) };
}
