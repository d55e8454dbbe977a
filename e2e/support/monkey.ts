import { Hands } from './hands';
import { WINDOWS } from './test';
import { piecesOn, seededChance } from './toyRoom';

const FINGERS = [0, 1, 2, 3, 4];
const ACTS_IN_A_FLURRY = 10;

// Runs in the page. Notes any change of screen that no finger earned with a full hold.
export function watchForEscapes() {
  const onHolds = new Map();
  let lastFullHold = -Infinity;
  window.escapes = [];
  const isOnHold = ({ clientX: x, clientY: y }) =>
    [...document.querySelectorAll('[data-testid^="hold-"]')]
      .map((hold) => hold.getBoundingClientRect())
      .some(
        (box) => x > box.left - 25 && x < box.right + 25 && y > box.top - 25 && y < box.bottom + 25,
      );
  const noteFullHolds = () => {
    const now = performance.now();
    if ([...onHolds.values()].some((since) => now - since >= 1990)) lastFullHold = now;
  };
  for (const type of ['touchstart', 'touchmove', 'touchend', 'touchcancel']) {
    const note = ({ changedTouches }) => {
      noteFullHolds();
      for (const touch of changedTouches) {
        if (type === 'touchstart' && isOnHold(touch))
          onHolds.set(touch.identifier, performance.now());
        else if (type !== 'touchmove' || !isOnHold(touch)) onHolds.delete(touch.identifier);
      }
    };
    addEventListener(type, note, { capture: true });
  }
  const screen = document.querySelector('[data-testid^="screen-"]');
  new MutationObserver((_, observer) => {
    if (screen.isConnected) return;
    observer.disconnect();
    noteFullHolds();
    if (performance.now() - lastFullHold > 1000) window.escapes.push(screen.dataset.testid);
  }).observe(document.body, { subtree: true, childList: true });
}

function leaveAndReturn() {
  for (const state of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }
}

/** Sends touches without waiting a frame for each, so that several land between two renders. */
class HastyHands extends Hands {
  unanswered = [];

  send(...touch) {
    this.unanswered.push(super.send(...touch));
  }

  catchUp() {
    return Promise.all(this.unanswered.splice(0));
  }
}

/** Up to five fingers that tap, slap, drag, rest, get cancelled, and meet the system's own events. */
export class Monkey {
  touches = 0;
  aims = [];

  constructor({ page, cdp }, seed) {
    Object.assign(this, { page, hands: new HastyHands(page, cdp), chance: seededChance(seed) });
  }

  oneOf(choices) {
    return choices[Math.floor(this.chance() * choices.length)];
  }

  // Half the touches are aimed, as a child's are.
  somewhere() {
    const { width, height } = this.page.viewportSize();
    const anywhere = { x: this.chance() * width, y: this.chance() * height };
    const { x, y } = (this.chance() < 0.5 && this.oneOf(this.aims)) || anywhere;
    return { x: Math.min(Math.max(x, 1), width - 1), y: Math.min(Math.max(y, 1), height - 1) };
  }

  async land(finger) {
    if (this.hands.fingers.has(finger)) await this.hands.up(finger);
    this.touches += 1;
    await this.hands.down(this.somewhere(), finger);
  }

  async letGo() {
    if (this.hands.fingers.size === 0) return;
    this.hands.fingers.clear();
    await this.hands.send('touchEnd');
  }

  async slap() {
    await this.letGo();
    for (const id of FINGERS) this.hands.fingers.set(id, { ...this.somewhere(), id });
    this.touches += FINGERS.length;
    await this.hands.send('touchStart');
    await this.letGo();
  }

  async flurry() {
    this.aims = await piecesOn(this.page);
    for (let act = 0; act < ACTS_IN_A_FLURRY; act += 1) await this.act();
    await this.hands.catchUp();
  }

  async act() {
    const { page, hands } = this;
    const finger = this.oneOf(FINGERS);
    const roll = this.chance() * 100;
    if (roll >= 95) await hands.catchUp();

    if (roll < 72) {
      await this.land(finger);
      if (roll >= 40 && roll < 62) await hands.move(this.somewhere(), finger, 2);
      // The rest stay down, like a palm.
      if (roll < 58) await hands.up(finger);
    } else if (roll < 92) await this.slap();
    else if (roll < 95) {
      if (hands.fingers.size > 0) await hands.cancel();
    } else if (roll < 97) await page.waitForTimeout(this.chance() * 700);
    else if (roll < 98) await page.evaluate(() => history.back());
    else if (roll < 99) await page.evaluate(leaveAndReturn);
    else await page.setViewportSize(this.oneOf([...WINDOWS, { width: 844, height: 390 }]));
  }
}
