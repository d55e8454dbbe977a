import { openMemory } from './memory';

jest.useFakeTimers();

const COUNT = { version: 2, read: (stored, version) => ({ stored, version }) };

function keepsakeOf(text) {
  const keepsake = { text, load: async () => keepsake.text };
  keepsake.save = jest.fn((saved) => (keepsake.text = saved));
  return keepsake;
}

test.each([
  ['nothing', null, { stored: undefined, version: 0 }],
  ['text that is not JSON', '{"ver', { stored: undefined, version: 0 }],
  ['a value with no version', '[[1,2]]', { stored: [[1, 2]], version: 0 }],
  ['an older value', '{"version":1,"value":7}', { stored: 7, version: 1 }],
])('the toy reads %s', async (_name, text, expected) => {
  expect((await openMemory(COUNT, keepsakeOf(text))).value).toEqual(expected);
});

test('many changes are saved once, within a second, and open again', async () => {
  const keepsake = keepsakeOf(null);
  const memory = await openMemory(COUNT, keepsake);
  [1, 2, 3].forEach((value) => memory.keep(value));
  jest.advanceTimersByTime(1000);
  memory.saveNow();
  expect(keepsake.save).toHaveBeenCalledTimes(1);
  expect((await openMemory(COUNT, keepsake)).value).toEqual({ stored: 3, version: 2 });
});

test("a later release's record is never written over", async () => {
  const keepsake = keepsakeOf('{"version":3,"value":"new"}');
  const memory = await openMemory(COUNT, keepsake);
  expect(memory.value.stored).toBeUndefined();
  memory.keep(1);
  memory.saveNow();
  expect(keepsake.save).not.toHaveBeenCalled();
});
