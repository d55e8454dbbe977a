import { Intent } from './Intent';

const CARD = { x: 100, y: 600 };
const wait = (ms) => jest.advanceTimersByTime(ms);
let intent;

beforeEach(() => {
  jest.useFakeTimers();
  intent = new Intent();
});
afterEach(() => jest.useRealTimers());

it('takes a five-second tap for a choice', () => {
  const touch = intent.touch(CARD);
  wait(5000);
  expect(touch.isMeant()).toBe(true);
});

it('ignores a hand that was down first, even if it lifts after the letter is whole', () => {
  const hand = intent.touch(CARD);
  intent.traced();
  intent.finished();
  intent.lifted();
  expect(hand.isMeant()).toBe(false);
});

it('ignores a hand that lands beside a tracing finger, until that has long been still', () => {
  intent.traced();
  wait(1000);
  expect(intent.touch(CARD).isStray).toBe(true);
  wait(2500);
  expect(intent.touch(CARD).isMeant()).toBe(true);
});

it('between two strokes takes a tap for a choice, and a rest for none', () => {
  intent.traced();
  intent.lifted();
  const touch = intent.touch(CARD);
  wait(200);
  expect(touch.isMeant()).toBe(true);
  wait(1000);
  expect(touch.isMeant()).toBe(false);
});

it('hears the next card at once when a letter is whole', () => {
  intent.traced();
  intent.finished();
  expect(intent.touch(CARD).isMeant()).toBe(true);
});

it('ignores the second tap of a double tap, and no tap elsewhere or later', () => {
  intent.wentThrough(CARD);
  wait(150);
  expect(intent.touch(CARD).isMeant()).toBe(false);
  expect(intent.touch({ x: 200, y: 600 }).isMeant()).toBe(true);
  wait(400);
  expect(intent.touch(CARD).isMeant()).toBe(true);
});
