import { TOY_IDS } from '@/rules/catalogue';
import { shelfNews } from '@/rules/child';
import { DAY_MS } from '@/rules/entitlement';

import { Device, LEO, MIA, moveClock, setUpDevice, wait, withFakeClock } from './support/device';

const MINUTE = 60_000;
const FIRST_SHELF = TOY_IDS.slice(0, 15);
const SECOND_SHELF = [...TOY_IDS.slice(15), ...TOY_IDS.slice(0, 10)];

withFakeClock();

async function withEveryToy() {
  const device = await setUpDevice();
  const { profile, selection } = device.child;
  for (const id of TOY_IDS)
    if (!selection.toyIds.includes(id)) device.app.toggleToy(profile.id, id);
  return device;
}

function goAway(device, ms) {
  device.app.enterBackground();
  moveClock(ms);
  device.app.returnToApp();
}

describe('profiles', () => {
  it('opens on setup, then on the shelf, then on the picker once there are two', async () => {
    const device = await new Device().launch();
    expect(device.app.screen).toBe('setup');
    device.app.addProfile(MIA);
    expect((await device.relaunch()).app.screen).toBe('home');
    device.app.addProfile(LEO);
    expect((await device.relaunch()).app.screen).toBe('picker');
  });

  it('keeps their order when the clock goes back, and stops at twenty', async () => {
    const device = await setUpDevice();
    const names = Array.from({ length: 19 }, (_, index) => `Child ${index}`);
    for (const name of names) {
      moveClock(-MINUTE);
      device.app.addProfile({ ...LEO, name });
    }
    expect(device.app.addProfile(LEO)).toEqual(['tooManyProfiles']);
    expect((await device.relaunch()).names).toEqual(['Mia', ...names]);
  });

  it('deletes everything of a child, makes the first remaining one active, and keeps the last', async () => {
    const device = await setUpDevice();
    const { id } = device.child.profile;
    const drawing = device.app.keepsakeFor(id, 'crayons');
    drawing.save('a sun');
    device.app.keepsakeFor(id, 'words/ko').save('나무');
    await wait();
    for (const key of Object.keys(device.stored).filter((one) => one.includes(id)))
      device.stored[`${key}.set-aside.0`] = 'damaged';
    device.app.keepsakeFor(id, 'farm').save('not yet on the device');
    device.app.addProfile(LEO);
    device.app.deleteProfile(id);
    drawing.save('too late');
    device.app.deleteProfile(device.child.profile.id);

    expect((await device.relaunch()).names).toEqual(['Leo']);
    expect(JSON.stringify(device.stored)).not.toContain(id);
  });

  it('goes on with a deletion that storage refused', async () => {
    const device = await setUpDevice();
    const { id } = device.child.profile;
    device.app.keepsakeFor(id, 'crayons').save('a sun');
    device.app.addProfile(LEO);
    await wait();
    device.beforeRead = jest.fn().mockRejectedValueOnce(new Error('Busy'));
    device.app.deleteProfile(id);
    await wait(3000);
    expect(JSON.stringify(device.stored)).not.toContain(id);
  });

  it.each([
    ['offers', { birthYear: 2026, birthMonth: 5 }, true],
    ['does not offer', { name: 'Mimi' }, false],
  ])('%s the recommended set in place of hand-picked toys after %j', async (_, edit, offered) => {
    const device = await setUpDevice();
    const { id } = device.child.profile;
    device.app.toggleToy(id, 'rocket');
    device.app.editProfile(id, { ...MIA, ...edit });
    expect([device.app.resetOfferedTo === id, device.shelf.includes('words')]).toEqual([
      offered,
      true,
    ]);
    device.app.resetSelection(id);
    expect([device.app.resetOfferedTo, device.shelf.includes('words')]).toEqual([null, !offered]);
  });

  it('changes the recommended shelf with a corrected birth date', async () => {
    const device = await setUpDevice();
    expect(device.shelf).toContain('frog-balance');
    device.app.editProfile(device.child.profile.id, LEO);
    expect(device.shelf).not.toContain('frog-balance');
    expect(shelfNews(device.child)).toBeNull();
  });

  it('keeps a keepsake for one child and one toy', async () => {
    const device = await setUpDevice();
    const { id } = device.child.profile;
    const load = (child, toy) => device.app.keepsakeFor(child, toy).load();
    device.app.keepsakeFor(id, 'crayons').save('a sun');
    expect(await load(id, 'crayons')).toBe('a sun');
    await device.relaunch();
    expect(
      await Promise.all([load(id, 'crayons'), load(id, 'farm'), load('other', 'crayons')]),
    ).toEqual(['a sun', null, null]);
  });
});

describe('a third birthday', () => {
  async function turningThree() {
    const device = await setUpDevice();
    moveClock(185 * DAY_MS);
    return (await device.relaunch()).relaunch();
  }

  it('is news until the grown-ups list has been read', async () => {
    const device = await turningThree();
    expect(shelfNews(device.child)).toEqual({
      came: ['fossil-dig', 'rocket'],
      went: ['bedtime', 'shapes'],
    });
    await device.readGrownupsList();
    expect(shelfNews((await device.relaunch()).child)).toBeNull();
  });

  it('can keep the toys that went, beside those that came', async () => {
    const device = await turningThree();
    device.app.keepDepartedToys(device.child.profile.id);
    const { child } = await device.relaunch();
    expect(child.selection.toyIds).toEqual(expect.arrayContaining(['bedtime', 'shapes', 'rocket']));
    expect(shelfNews(child)).toBeNull();
  });
});

it('teaches the hold once, and again when help asks', async () => {
  const device = await setUpDevice();
  expect(device.app.settings.holdTipDue).toBe(true);
  await device.passGate('grownups');
  device.app.addProfile(LEO);
  expect((await device.relaunch()).app.settings.holdTipDue).toBe(false);
  device.app.showHoldTip();
  expect(device.app).toMatchObject({ screen: 'home', settings: { holdTipDue: true } });
});

it('keeps Quiet through a restart, and the levels under it', async () => {
  const device = await setUpDevice();
  device.app.setEffectsVolume(35);
  device.app.setQuiet(true);
  const { settings } = (await device.relaunch()).app;
  expect(settings).toMatchObject({ quiet: true, effectsVolume: 35, musicOn: true });
});

describe('rotation', () => {
  it('shows the first 15 after a change, then 1-15, then 16-20 with 1-10', async () => {
    const device = await withEveryToy();
    device.app.goHome();
    expect(device.shelf).toEqual(FIRST_SHELF);
    expect((await device.relaunch()).shelf).toEqual(FIRST_SHELF);
    expect((await device.relaunch()).shelf).toEqual(SECOND_SHELF);
  });

  it('stays put through a toy, the grown-ups area, another child and 29 minutes away', async () => {
    const device = await (await withEveryToy()).relaunch();
    device.app.openToy('farm');
    device.app.goHome();
    await device.passGate('grownups');
    device.app.addProfile(LEO);
    for (const { profile } of [...device.app.children].reverse()) {
      device.app.goToStart();
      device.app.pickProfile(profile.id);
    }
    goAway(device, 29 * MINUTE);
    expect(device.shelf).toEqual(FIRST_SHELF);
  });

  it('turns after 30 minutes in the background', async () => {
    const device = await (await withEveryToy()).relaunch();
    goAway(device, 30 * MINUTE);
    expect(device.shelf).toEqual(SECOND_SHELF);
  });

  it('does not turn for a child whose shelf was not shown', async () => {
    const device = await withEveryToy();
    device.app.addProfile(LEO);
    const [mia, leo] = device.app.children.map(({ profile }) => profile.id);
    (await device.relaunch()).app.pickProfile(leo);
    (await device.relaunch()).app.pickProfile(mia);
    expect(device.shelf).toEqual(FIRST_SHELF);
  });
});
