import { createLocalBilling } from '@/billing/localBilling';
import { GATE_CALM_MS } from '@/rules/gateTouches';
import { activeChild } from '@/store/appState';
import { createAppStore } from '@/store/store';

export const MIA = { name: 'Mia', birthYear: 2024, birthMonth: 7, avatarId: 'avatar_0' };
export const LEO = { name: 'Leo', birthYear: 2025, birthMonth: 11, avatarId: 'avatar_3' };

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
export const moveClock = (ms) => jest.setSystemTime(Date.now() + ms);

/** Gives each test in the file a fake clock, set to January 2027. */
export function withFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 15, 12) }));
  afterEach(() => jest.useRealTimers());
}

export function receiptsInMemory() {
  let kept = null;
  return { latest: async () => kept, keep: (receipt) => void (kept = receipt) };
}

/** A phone with no screen: its storage, its store, and the app running on them. */
export class Device {
  store = { nextPurchase: 'success', latencyMs: 0, offline: false, renews: true };
  receipts = receiptsInMemory();
  /** Runs before each call to storage, and may throw or make it wait. */
  beforeRead = () => undefined;
  beforeWrite = () => undefined;

  constructor(stored = {}) {
    this.stored = { ...stored };
  }

  /** A cold start. Whatever ran before is killed, and can write nothing more. */
  async launch(connect = ({ cached }) => createLocalBilling(cached, this.store, this.receipts)) {
    // Clearing Jest's timers also winds its clock back to the start.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    const write = async (key, change) => {
      await this.beforeWrite(key);
      if (this.running === running) change();
    };
    const read = async (key, look) => {
      await this.beforeRead(key);
      return look();
    };
    const running = createAppStore(
      {
        getAllKeys: () => read('*', () => Object.keys(this.stored).reverse()),
        getItem: (key) => read(key, () => this.stored[key] ?? null),
        setItem: (key, value) => write(key, () => (this.stored[key] = value)),
        removeItem: (key) => write(key, () => delete this.stored[key]),
      },
      connect,
    );
    this.running = running;
    await this.app.start();
    await wait();
    return this;
  }

  /** Lets waiting writes finish, then starts cold. */
  async relaunch() {
    await wait();
    return this.launch();
  }

  get app() {
    return this.running.getState();
  }

  get child() {
    return activeChild(this.app);
  }

  get shelf() {
    return this.child.rotation.lastShownIds;
  }

  get names() {
    return this.app.children.map(({ profile }) => profile.name);
  }

  /** Touches a toy on the shelf. True if it opened, and false if it chimed as locked. */
  async touchToy(toyId = 'farm') {
    let opened;
    this.app.openToy(toyId, (answer) => (opened = answer));
    while (opened === undefined) await wait(100);
    return opened;
  }

  async answerGate({ rightly }) {
    await wait(600);
    const { factors, answers } = this.app.gateQuestion;
    const result = this.app.answerGate(
      answers.find((answer) => (answer === factors[0] * factors[1]) === rightly),
    );
    if (result === 'right') await wait(GATE_CALM_MS);
    return result;
  }

  async passGate(errand) {
    this.app.openGate(errand);
    await this.answerGate({ rightly: true });
  }

  async readGrownupsList() {
    await this.passGate('grownups');
    this.app.back();
  }
}

/** A device on Mia's shelf, with a plan unless `plan` is null. */
export async function setUpDevice(plan = 'lifetime') {
  const device = await new Device().launch();
  device.app.addProfile(MIA);
  if (plan) await device.app.buy(plan);
  device.app.goHome();
  await wait();
  return device;
}
