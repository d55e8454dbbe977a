import { render, screen } from '@testing-library/react-native';

import { ToyBoundary } from './ToyBoundary';

test('a toy that throws while drawing is put away, and the error is reported', () => {
  const [onBroken, error] = [jest.fn(), new Error('A broken toy')];
  const reported = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function Broken() {
    throw error;
  }
  render(
    <ToyBoundary onBroken={onBroken}>
      <Broken />
    </ToyBoundary>,
  );
  expect(screen.toJSON()).toBeNull();
  expect(onBroken).toHaveBeenCalledTimes(1);
  expect(reported.mock.calls.flat()).toContain(error);
});
