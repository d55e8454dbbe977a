import type { CDPSession, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

type Place = string | Point;
type Finger = Point & { id: number };
type Touch = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

/** Real touches, several at once. A place is a test id or a point. */
export class Hands {
  readonly fingers = new Map<number, Finger>();

  constructor(
    readonly page: Page,
    readonly cdp: CDPSession,
  ) {}

  static async on(page: Page): Promise<Hands> {
    return new this(page, await page.context().newCDPSession(page));
  }

  async pointOf(place: Place): Promise<Point> {
    if (typeof place !== 'string') return place;
    const element = this.page.getByTestId(place);
    return element.evaluate((node) => {
      if (!node.closest('[data-testid="toy-stage"]')) node.scrollIntoView({ block: 'nearest' });
      const box = node.getBoundingClientRect();
      return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    });
  }

  send(type: Touch, touchPoints = [...this.fingers.values()]): Promise<unknown> {
    return this.cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async down(place: Place, finger = 0): Promise<void> {
    this.fingers.set(finger, { ...(await this.pointOf(place)), id: finger });
    await this.send('touchStart');
  }

  async move(place: Place, finger = 0, steps = 5): Promise<void> {
    const from = this.fingerAt(finger);
    const to = await this.pointOf(place);
    for (let step = 1; step <= steps; step += 1) {
      const x = from.x + ((to.x - from.x) * step) / steps;
      const y = from.y + ((to.y - from.y) * step) / steps;
      this.fingers.set(finger, { x, y, id: finger });
      await this.send('touchMove');
    }
  }

  async up(finger = 0): Promise<void> {
    const lifted = this.fingerAt(finger);
    this.fingers.delete(finger);
    await this.send('touchEnd', [lifted]);
  }

  /** As when the system takes the touches away. */
  async cancel(): Promise<void> {
    this.fingers.clear();
    await this.send('touchCancel');
  }

  async tap(place: Place, finger = 0): Promise<void> {
    await this.down(place, finger);
    await this.up(finger);
  }

  async drag(from: Place, to: Place, finger = 0): Promise<void> {
    await this.down(from, finger);
    await this.move(to, finger);
    await this.up(finger);
  }

  async hold(place: Place, ms: number, finger = 0): Promise<void> {
    await this.down(place, finger);
    await this.page.waitForTimeout(ms);
    await this.up(finger);
  }

  private fingerAt(finger: number): Finger {
    const found = this.fingers.get(finger);
    if (!found) throw new Error(`Finger ${finger} is not down.`);
    return found;
  }
}
