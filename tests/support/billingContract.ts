import type { BillingService } from '@/billing/BillingService';
import { planStory, unlocksToys } from '@/rules/entitlement';

/** A store's test account, and the levers that its sandbox gives. */
export interface Sandbox {
  /** The service as a fresh install of the app gets it: no cache, and the same store account. */
  install(): Promise<BillingService>;
  /** How the store's own sheet ends at the next purchase. */
  endNextPurchase(result: 'success' | 'cancelled' | 'failed'): void | Promise<void>;
  /** Cancels the subscription in the store's settings. */
  stopRenewing(): void | Promise<void>;
  /** Returns once the clock is past this instant. */
  waitUntilAfter(instant: string): void | Promise<void>;
  setNetwork(state: 'online' | 'offline' | 'hanging'): void | Promise<void>;
  /** Lets a call that hangs have every chance to answer. */
  waitAWhile(): Promise<unknown>;
}

/** What the app relies on in any `BillingService`. `openSandbox` gives a new account each time. */
export function describeBillingContract(name: string, openSandbox: () => Promise<Sandbox>) {
  describe(`${name}, as a BillingService`, () => {
    let sandbox: Sandbox;
    let billing: BillingService;
    beforeEach(async () => {
      sandbox = await openSandbox();
      billing = await sandbox.install();
    });

    const story = async () => planStory(await billing.getEntitlement(), new Date());
    const productOf = async (kind) =>
      (await billing.getProducts()).find((product) => product.kind === kind);
    async function buy(kind, result = 'success') {
      await sandbox.endNextPurchase(result);
      expect(await billing.purchase((await productOf(kind)).id)).toBe(result);
      return billing.getEntitlement();
    }

    it('offers three priced plans, with a 7-day trial on the yearly one', async () => {
      const products = await billing.getProducts();
      expect(Object.fromEntries(products.map(({ kind, trialDays }) => [kind, trialDays]))).toEqual({
        yearly: 7,
        monthly: 0,
        lifetime: 0,
      });
      for (const { price } of products) expect(price).toMatch(/\d/);
    });

    it('has no plan for a new customer, as of now', async () => {
      const before = Date.now();
      const restored = await billing.restore();
      expect(restored).toMatchObject({ active: false, kind: 'none' });
      expect(Date.parse(restored.checkedAt)).toBeGreaterThanOrEqual(before);
    });

    it.each([
      ['yearly', 'trial', expect.any(String)],
      ['monthly', 'active', expect.any(String)],
      ['lifetime', 'active', null],
    ])('sells the %s plan', async (kind, state, until) => {
      await buy(kind);
      expect(await story()).toEqual({ state, kind, until });
    });

    it.each(['cancelled', 'failed'])('changes nothing when a purchase is %s', async (result) => {
      await buy('monthly');
      const before = await story();
      await buy('lifetime', result);
      expect(await story()).toEqual(before);
    });

    it('renews a trial as a paid period', async () => {
      const { expiresAt } = await buy('yearly');
      await sandbox.waitUntilAfter(expiresAt);
      expect(await story()).toMatchObject({ state: 'active', kind: 'yearly' });
    });

    it('lets a cancelled subscription run out, and still says what ended and when', async () => {
      const { expiresAt } = await buy('monthly');
      await sandbox.stopRenewing();
      expect(await story()).toMatchObject({ state: 'active' });
      await sandbox.waitUntilAfter(expiresAt);
      expect(await story()).toEqual({ state: 'ended', on: expiresAt, mayHaveRenewed: false });
      expect(unlocksToys(await buy('monthly'), new Date())).toBe(true);
    });

    it.each(['monthly', 'lifetime'])('restores a %s plan after a reinstall', async (kind) => {
      const { expiresAt } = await buy(kind);
      const reinstalled = await sandbox.install();
      expect(await reinstalled.restore()).toMatchObject({ active: true, kind, expiresAt });
    });

    it.each(['offline', 'hanging'])('gives no answer while %s, then recovers', async (state) => {
      const { id } = await productOf('lifetime');
      await buy('monthly');
      await sandbox.setNetwork(state);
      const calls = [billing.getEntitlement(), billing.restore(), billing.getProducts()];
      if (state === 'offline') calls.push(billing.purchase(id));
      const outcomes = calls.map(() => 'waiting');
      calls.forEach((call, index) =>
        call.then(
          () => (outcomes[index] = 'answered'),
          () => (outcomes[index] = 'rejected'),
        ),
      );
      await sandbox.waitAWhile();
      // The app has its own deadline, so a hanging call may wait or reject.
      if (state === 'offline') expect(new Set(outcomes)).toEqual(new Set(['rejected']));
      else expect(outcomes).not.toContain('answered');

      await sandbox.setNetwork('online');
      expect(await story()).toMatchObject({ state: 'active', kind: 'monthly' });
    });
  });
}
