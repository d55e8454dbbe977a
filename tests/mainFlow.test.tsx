import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, BackHandler, StyleSheet } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { useApp } from '@/store/store';
import { toys } from '@/toys/toys';

// The real routes, screens and toys as each phone. Only the speaker is a stand-in.
jest.mock('@/audio/player', () => ({ loadPlayer: () => new Promise(() => undefined) }));

// The router's test library swaps in Reanimated's mock, which lacks the CSS animations that toys use.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The first render compiles the whole app when the cache is cold.
jest.setTimeout(240_000);

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const sees = (id) => expect(screen.getByTestId(id)).toBeOnTheScreen();

async function press(...ids) {
  for (const id of ids) {
    fireEvent.press(screen.getByTestId(id));
    await pass(50);
  }
}

/** A finger on a child's control, sent to the surface as a phone sends it. */
async function touch(id, ms = 50) {
  const { left = 0, top = 0 } = StyleSheet.flatten(screen.getByTestId(id).props.style) ?? {};
  const finger = { identifier: 0, pageX: left + 30, pageY: top + 30 };
  const send = (handler, touches) =>
    act(() =>
      screen
        .getAllByTestId('touch-surface')
        .at(-1)
        .props[handler]({ nativeEvent: { changedTouches: [finger], touches } }),
    );
  await send('onTouchStart', [finger]);
  await pass(ms);
  await send('onTouchEnd', []);
  await pass(50);
}

async function passGate() {
  await pass(600);
  const [left, right] = useApp.getState().gateQuestion.factors;
  fireEvent.press(screen.getByRole('button', { name: String(left * right) }));
  await pass(50);
}

const listeners = { appState: new Set(), back: new Set() };
const collectIn = (set) => (_, listener) => {
  set.add(listener);
  return { remove: () => set.delete(listener) };
};

function becomes(state) {
  AppState.currentState = state;
  return act(async () => [...listeners.appState].forEach((listener) => listener(state)));
}

async function launch() {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation(collectIn(listeners.appState));
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(collectIn(listeners.back));
  renderRouter('src/app');
  await pass(100);
}

async function launchOnShelf() {
  await launch();
  await act(async () => {
    const app = useApp.getState();
    if (app.children.length === 0)
      app.addProfile({
        name: 'Mia',
        birthYear: new Date().getFullYear() - 3,
        birthMonth: 12,
        avatarId: 'avatar_0',
      });
    await app.buy('lifetime');
    app.setTimeLimitOn(false);
    app.goHome();
  });
  await pass(500);
}

test('setup, the gate, the trial, the shelf, the frogs, and home by holding', async () => {
  await launch();
  await touch('setup-hold', 1000);
  fireEvent.changeText(screen.getByTestId('profile-name'), 'Mia');
  await press(`birth-year-${new Date().getFullYear() - 3}`, 'birth-month-12', 'setup-plans');
  await passGate();
  await press('buy-yearly', 'back');

  await touch('toy-frog-balance');
  sees('beam');
  await touch('hold-home', 1000);
  sees('beam');
  await touch('hold-home', 2000);
  sees('screen-home');
});

test('neither the back button nor a link takes a child anywhere', async () => {
  await launchOnShelf();
  await touch('toy-farm');
  await act(async () => expect([...listeners.back].at(-1)()).toBe(true));
  for (const address of ['/plans', '/nowhere']) {
    await act(async () => router.navigate(address));
    await pass(100);
    sees('screen-toy');
  }
  expect([true, false].map((initial) => redirectSystemPath({ path: '/plans', initial }))).toEqual([
    '/',
    null,
  ]);
});

test('only time in a toy, with the app in front, leads to Rest', async () => {
  await launchOnShelf();
  await act(async () => useApp.getState().setTimeLimitOn(true));
  await pass(20_000);
  await touch('toy-farm');
  await pass(4000);
  await becomes('background');
  await pass(20_000);
  await becomes('active');
  await pass(3000);
  expect(useApp.getState().playTime.session.elapsedPlaySeconds).toBeCloseTo(7, -0.5);

  await act(async () => useApp.getState().countPlay(3600));
  await pass(100);
  await touch('hold-grownups', 2000);
  await passGate();
  sees('screen-home');
});

describe('a toy that throws goes quietly back to the shelf', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => console.error.mockRestore());

  test('while drawing', async () => {
    await launchOnShelf();
    const broken = jest.spyOn(toys, 'farm').mockImplementation(() => {
      throw new Error('A broken toy');
    });
    await touch('toy-farm');
    expect(broken).toHaveBeenCalled();
    sees('screen-home');
    broken.mockRestore();
    await touch('toy-farm');
    sees('piece-cow');
  });

  test('from a touch or a timer', async () => {
    await launchOnShelf();
    const usual = ErrorUtils.getGlobalHandler();
    await touch('toy-farm');
    await act(async () => ErrorUtils.reportFatalError(new Error('A broken toy')));
    await pass(100);
    sees('screen-home');
    expect(ErrorUtils.getGlobalHandler()).toBe(usual);
  });
});
