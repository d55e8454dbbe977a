import { profileRecord, storeFamily } from '../support/family';
import { expect, test as base } from '../support/test';

export { expect };

const READING_MS = 550;

/** What a parent does, with real touches. */
class Grownup {
  constructor(page, hands) {
    this.page = page;
    this.hands = hands;
  }

  sees = (id) => expect(this.page.getByTestId(id)).toBeVisible();

  reads = (id, text) => expect(this.page.getByTestId(id)).toContainText(text);

  async tap(...ids) {
    for (const id of ids) await this.page.getByTestId(id).tap();
  }

  async holdUntil(button, outcome) {
    await this.hands.down(button);
    await this.sees(outcome);
    await this.hands.up();
  }

  /** The test ids of the right answer and of a wrong one, once the gate is listening. */
  async readQuestion() {
    const question = await this.page.getByTestId('gate-question').textContent();
    const [left, right] = question.match(/\d+/g);
    const answers = await this.page.getByTestId(/^gate-answer-/).allTextContents();
    const place = answers.indexOf(String(left * right));
    await this.page.waitForTimeout(READING_MS);
    return { right: `gate-answer-${place}`, wrong: `gate-answer-${(place + 1) % 4}` };
  }

  async passGate() {
    await this.tap((await this.readQuestion()).right);
  }

  /** From the shelf to the grown-ups list, or on to one of its pages. */
  async enter(name) {
    await this.holdUntil('hold-grownups', 'screen-gate');
    await this.passGate();
    if (name) await this.tap(`open-${name}`);
    await this.sees(`screen-${name ?? 'grownups'}`);
  }

  /** Starts the app with a stored family, at the shelf. `store` sets up the local store. */
  async arrive({ store, siblings = [], ...family } = {}) {
    const records = Object.fromEntries(
      siblings.map((name, place) => [
        `profile/p${place + 1}`,
        profileRecord({ index: place + 1, name }),
      ]),
    );
    await storeFamily(this.page, { records, ...family });
    await this.page.addInitScript(
      (settings) => localStorage.setItem('local-store', JSON.stringify(settings)),
      store ?? {},
    );
    await this.page.goto('/');
    if (siblings.length > 0) await this.hands.tap('pick-0');
    await this.sees('screen-home');
  }

  async fillProfile(name, ageMonths) {
    const { birthYear, birthMonth } = profileRecord({ ageMonths }).profile;
    await this.page.getByTestId('profile-name').fill(name);
    await this.tap(`birth-year-${birthYear}`, `birth-month-${birthMonth}`);
  }
}

export const test = base.extend({
  grownup: async ({ page, hands }, run) => run(new Grownup(page, hands)),
});
