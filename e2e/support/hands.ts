/** Real touches, several at once. A place is a test id or a point. */
export class Hands {
  fingers = new Map();

  constructor(page, cdp) {
    this.page = page;
    this.cdp = cdp;
  }

  static async on(page) {
    return new Hands(page, await page.context().newCDPSession(page));
  }

  async pointOf(place) {
    if (typeof place !== 'string') return place;
    const element = this.page.getByTestId(place);
    return element.evaluate((node) => {
      if (!node.closest('[data-testid="toy-stage"]')) node.scrollIntoView({ block: 'nearest' });
      const box = node.getBoundingClientRect();
      return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    });
  }

  send(type, touchPoints = [...this.fingers.values()]) {
    return this.cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async down(place, finger = 0) {
    this.fingers.set(finger, { ...(await this.pointOf(place)), id: finger });
    await this.send('touchStart');
  }

  async move(place, finger = 0, steps = 5) {
    const from = this.fingers.get(finger);
    const to = await this.pointOf(place);
    for (let step = 1; step <= steps; step += 1) {
      const x = from.x + ((to.x - from.x) * step) / steps;
      const y = from.y + ((to.y - from.y) * step) / steps;
      this.fingers.set(finger, { x, y, id: finger });
      await this.send('touchMove');
    }
  }

  async up(finger = 0) {
    const lifted = this.fingers.get(finger);
    this.fingers.delete(finger);
    await this.send('touchEnd', [lifted]);
  }

  /** As when the system takes the touches away. */
  async cancel() {
    this.fingers.clear();
    await this.send('touchCancel');
  }

  async tap(place, finger = 0) {
    await this.down(place, finger);
    await this.up(finger);
  }

  async drag(from, to, finger = 0) {
    await this.down(from, finger);
    await this.move(to, finger);
    await this.up(finger);
  }

  async hold(place, ms, finger = 0) {
    await this.down(place, finger);
    await this.page.waitForTimeout(ms);
    await this.up(finger);
  }
}
