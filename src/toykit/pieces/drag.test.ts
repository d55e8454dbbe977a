import { dragFrom } from './drag';

function follow(...xs) {
  const handlers = { move: jest.fn(), drop: jest.fn(), tap: jest.fn(), cancel: jest.fn() };
  const grip = dragFrom({ x: 0, y: 0 }, { x: 10, y: 10 }, handlers);
  xs.forEach((x) => grip.move({ x, y: 0 }));
  grip.lift({ x: xs.at(-1), y: 0 });
  return handlers;
}

test('a wobbly tap is a tap', () => {
  const { tap, drop } = follow(15, -30, 40, 20);
  expect([tap.mock.calls.length, drop.mock.calls.length]).toEqual([1, 0]);
});

test('a drag keeps its grip on the piece, even when it comes back to the start', () => {
  expect(follow(100).drop).toHaveBeenCalledWith({ x: 110, y: 10 });
  expect(follow(100, 0).drop).toHaveBeenCalledWith({ x: 10, y: 10 });
});
