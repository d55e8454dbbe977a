import format1 from './samples/format1.json';
import { Device, LEO, MIA, setUpDevice, wait, withFakeClock } from './support/device';
import { expectAllBut, fail, holdings, KEYS, MIA_ID, openSample, SAMPLE } from './support/sample';

withFakeClock();

// A visit that writes every kind of record.
const VISIT = [
  (device) => device.app.addProfile(LEO),
  (device) => device.app.toggleToy(MIA_ID, 'rocket'),
  (device) => device.app.setMusicOn(true),
  (device) => device.app.keepsakeFor(MIA_ID, 'crayons').save('a moon'),
  (device) => device.passGate('newSession'),
  (device) => device.app.setTimeLimitOn(false),
  (device) => (device.store.offline = false),
  (device) => device.app.checkPlan(),
];

async function visit(device) {
  for (const step of VISIT) {
    await step(device);
    await wait();
  }
}

// Never edit the sample: it stands for what is already on people's phones.
it('opens what format 1 stored, and rewrites none of it', async () => {
  const device = await openSample();
  await expectAllBut(null, device);
  expect(device.app).toMatchObject({
    screen: 'rest',
    unlocked: true,
    readFaults: [],
    damageFound: false,
  });
  expect([device.names, device.child.profile.name]).toEqual([['Mia', 'さくら'], 'さくら']);
  expect(device.stored).toEqual(SAMPLE);
});

it('opens with all that was saved, wherever a first visit is stopped', async () => {
  const device = new Device();
  const moments = [];
  device.beforeWrite = () => void moments.push({ ...device.stored });
  await device.launch();
  device.app.addProfile(MIA);
  const { id } = device.child.profile;
  await device.app.buy('yearly');
  device.app.keepsakeFor(id, 'crayons').save('a sun');
  device.app.setTimeLimitOn(true);
  device.app.addProfile(LEO);
  await wait();
  device.app.deleteProfile(id);
  await wait();

  const seen = [];
  for (const stored of [...moments, device.stored]) {
    const { app, names, child } = await new Device(stored).launch();
    seen.push(`${app.screen} ${names.join('+')} ${app.unlocked ? 'plan' : 'locked'}`);
    expect(app.damageFound).toBe(false);
    if (app.screen === 'home') expect(child.rotation.lastShownIds.length).toBeGreaterThan(0);
    if (!names.includes('Mia')) expect(await app.keepsakeFor(id, 'crayons').load()).toBeNull();
  }
  expect(seen.filter((state, index) => state !== seen[index - 1])).toEqual([
    'setup  locked',
    'home Mia locked',
    'home Mia plan',
    'picker Mia+Leo plan',
    'home Leo plan',
  ]);
});

describe('a failed write', () => {
  it('is shown, then retried until it is saved, whichever write it is', async () => {
    const counting = await openSample({}, { beforeWrite: jest.fn() });
    await visit(counting);
    expect(new Set(counting.beforeWrite.mock.calls.flat()).size).toBe(7);

    for (const failing of counting.beforeWrite.mock.calls.keys()) {
      let writes = 0;
      const device = await openSample({}, { beforeWrite: () => writes++ === failing && fail() });
      const shown = [];
      device.running.subscribe(({ saveFailed }) => shown.push(saveFailed));
      await visit(device);
      await wait(3000);
      expect([shown.includes(true), device.app.saveFailed]).toEqual([true, false]);
      expect(await holdings(device)).toEqual(await holdings(await openSample(device.stored)));
    }
  });

  it('loses nothing when every write fails for an hour', async () => {
    const device = await openSample({}, { beforeWrite: fail });
    await visit(device);
    await wait(3_600_000);
    expect([device.app.saveFailed, device.stored]).toEqual([true, SAMPLE]);
    device.beforeWrite = () => undefined;
    await wait(3000);
    expect(await holdings(device)).toEqual(await holdings(await openSample(device.stored)));
  });

  it('holds up no other record', async () => {
    const device = await setUpDevice(null);
    device.beforeWrite = (key) => key.includes('keepsake') && fail();
    device.app.keepsakeFor(device.child.profile.id, 'crayons').save('too large');
    await device.app.buy('monthly');
    expect((await device.relaunch()).app.unlocked).toBe(true);
  });
});

it('never lets a slow write land on top of a later one', async () => {
  const device = await setUpDevice();
  const delays = [900, 10];
  device.beforeWrite = () => new Promise((done) => setTimeout(done, delays.shift()));
  device.app.setEffectsVolume(10);
  await wait(1);
  device.app.setEffectsVolume(20);
  await wait(2000);
  expect((await device.relaunch()).app.settings.effectsVolume).toBe(20);
});

describe.each(KEYS)('%s', (key) => {
  const { data } = format1[key];
  const wrongFields =
    typeof data === 'object' ? Object.keys(data).map((field) => ({ ...data, [field]: -1.5 })) : [];
  const damage = [
    '',
    SAMPLE[key].slice(0, -9),
    'null',
    '[]',
    '{"format":1}',
    ...[null, 7, ...wrongFields].map((wrong) => JSON.stringify({ format: 1, data: wrong })),
  ];

  it('is set aside when damaged, and costs nothing else', async () => {
    for (const text of damage) {
      const device = await openSample({ [key]: text });
      await expectAllBut(key, device);
      expect(device.app.damageFound).toBe(true);
      await visit(device);
      expect(device.stored[`${key}.set-aside.0`]).toBe(text);
      expect((await device.relaunch()).app.damageFound).toBe(true);
      await device.readGrownupsList();
      expect((await device.relaunch()).app.damageFound).toBe(false);
    }
  });

  it('is not overwritten while its damaged text cannot be set aside', async () => {
    const device = await openSample(
      { [key]: '{' },
      { beforeWrite: (one) => one.includes('set-aside') && fail() },
    );
    await holdings(device);
    await visit(device);
    expect(device.stored[key]).toBe('{');
  });

  it.each([
    ['a read fails', 'unread', SAMPLE[key], { beforeRead: (one) => one === key && fail() }],
    ['a newer version wrote it', 'newer', '{"format":2,"data":"unknown"}', {}],
  ])('is left untouched when %s', async (_, fault, text, faults) => {
    const device = await openSample({ [key]: text }, faults);
    await expectAllBut(key, device);
    await visit(device);
    expect([device.app.readFaults, device.stored[key]]).toEqual([[fault], text]);
  });
});

it('keeps an earlier damaged copy when a record is damaged again', async () => {
  const { stored } = await openSample({
    'toyroom/settings': 'second',
    'toyroom/settings.set-aside.0': 'first',
  });
  expect([0, 1].map((copy) => stored[`toyroom/settings.set-aside.${copy}`])).toEqual([
    'first',
    'second',
  ]);
});

it('reads again after a read that fails once', async () => {
  await expectAllBut(
    null,
    await openSample({}, { beforeRead: jest.fn().mockImplementationOnce(fail) }),
  );
});
