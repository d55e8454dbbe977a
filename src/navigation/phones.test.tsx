import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useApp } from '@/store/store';

import { GateScreen, PlansScreen, ProfilesScreen, SoundScreen } from './adultScreens';

// What only a phone has: its back button, screen-reader swipes, and presses that survive a second finger.

jest.mock('@/audio/mixer', () => ({ mixer: { speak() {}, effect() {}, release() {} } }));
jest.mock('@/audio/voices', () => ({ loadVoices: async () => ({}) }));
jest.mock('expo-crypto', () => ({ randomUUID: () => String(Math.random()) }));

// The first render compiles much of React Native when the cache is cold.
jest.setTimeout(60_000);

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

async function show(ScreenName) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <ScreenName />
    </SafeAreaProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeAll(async () => {
  jest.useFakeTimers();
  await useApp.getState().start();
  const birthYear = new Date().getFullYear() - 2;
  useApp.getState().addProfile({ name: 'Mia', birthYear, birthMonth: 1, avatarId: 'avatar_0' });
});

test('the gate ignores a right answer while another finger is down', async () => {
  useApp.getState().openGate('grownups');
  await show(GateScreen);
  const [left, right] = useApp.getState().gateQuestion.factors;
  const answer = screen.getByRole('button', { name: String(left * right) });
  const answerWith = (touches) => {
    fireEvent(answer, 'touchStart', { nativeEvent: { touches, changedTouches: [] } });
    fireEvent.press(answer);
  };

  answerWith([{}, {}]);
  expect(useApp.getState().screen).toBe('gate');
  answerWith([{}]);
  expect(useApp.getState().screen).toBe('grownups');
});

test('a screen reader swipes one slider and leaves the other', async () => {
  const before = useApp.getState().settings;
  await show(SoundScreen);
  fireEvent(screen.getByRole('adjustable', { name: 'Narration' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(useApp.getState().settings).toEqual({
    ...before,
    narrationVolume: before.narrationVolume - 5,
  });
});

test('the back button asks before losing typed text', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await show(ProfilesScreen);
  fireEvent.press(screen.getByTestId('profile-add'));
  fireEvent.changeText(screen.getByTestId('profile-name'), 'Noah');
  act(() => void listen.mock.lastCall[1]());
  expect(screen.getByText('Leave without saving?')).toBeVisible();
});

test('family sharing is mentioned only where the store offers it', async () => {
  await show(PlansScreen);
  expect(screen.getByText('$29.99 a year')).toBeVisible();
  expect(screen.queryAllByText(/Family Sharing/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
