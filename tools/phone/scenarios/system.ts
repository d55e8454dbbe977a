// What a phone does to the app: the background, back, turning, languages and screen readers.
import { TOY_IDS } from '@/rules/catalogue';
import { centreOf } from '@/utils/geometry';

import { fiveMinuteLimit } from '../../../e2e/support/records';
import {
  boxOf,
  expectScreen,
  inView,
  labelOf,
  nodeOf,
  shows,
  testIds,
  textOf,
} from '../drive/eyes';
import {
  enterToy,
  launch,
  leaveToy,
  openShelf,
  openToy,
  stored,
  storeFamily,
} from '../drive/family';
import { enterGrownups, openGate, pressCalmly } from '../drive/gate';
import { fillProfile } from '../drive/grownup';
import { HOLD_MS, land, press, slide, type } from '../drive/hands';
import { expect, expectEqual, phone, soundsDuring, wait } from '../drive/phone';
import { onlyOn, type Scenarios } from '../protocol';

const MINUTE = 60_000;
const TABLET = { width: 820, height: 1180 };

function back(): void {
  phone.pressBack();
  wait(600);
}

function expectFillsWindow(id: string): void {
  const { x, y, width, height } = boxOf(id);
  const { window } = phone.device;
  const fills = x <= 0 && y <= 0 && x + width >= window.width && y + height >= window.height;
  expect(fills, `${id} is ${width}×${height} at ${x},${y}`);
}

export const scenarios: Scenarios = {
  'the splash stays until the first screen is there'() {
    storeFamily();
    phone.startApp();
    phone.advance(3000, () => !phone.device.splashShows);
    expect(!phone.device.splashShows, 'The splash stays');
    expectScreen('home', 'as the splash goes');
  },

  'the background is silent and is not play'() {
    openToy('farm', { settings: { musicOn: true }, records: { 'play-time': fiveMinuteLimit(0) } });
    press('piece-cow');
    phone.leaveFor(10 * MINUTE, () => expectEqual(phone.speaker.playing(), [], 'Playing'));
    wait(2000);
    expectEqual(phone.speaker.sounding(), ['music_room'], 'Sounding on return');
    leaveToy();
    wait(MINUTE);
    const { session } = stored<{ session: { elapsedPlaySeconds: number } }>('play-time')!;
    const counted = session.elapsedPlaySeconds;
    expect(Math.abs(counted - 7) <= 1, `${counted} s counted for 7`);
  },

  'half an hour away is a new opening, and any time away ends a pass'() {
    openShelf({ toys: [...TOY_IDS] });
    enterGrownups('plans');
    phone.leaveFor(29 * MINUTE);
    wait(100);
    expectEqual(testIds('toy-')[0], `toy-${TOY_IDS[0]}`, 'After 29 minutes');
    phone.leaveFor(31 * MINUTE);
    wait(100);
    expectEqual(testIds('toy-')[0], `toy-${TOY_IDS[15]}`, 'After 31 minutes');
  },

  'back does nothing for a child, and goes up a level for a grown-up': onlyOn('android', () => {
    openShelf({ toys: ['farm'] });
    back();
    enterToy('farm');
    back();
    expectScreen('toy', 'after back');
    leaveToy();
    enterGrownups('sound');
    for (const screen of ['grownups', 'home', 'home']) {
      back();
      expectScreen(screen, 'after back');
    }
    expect(!phone.device.exited, 'Back closed the app');
  }),

  'back asks before losing typed text': onlyOn('android', () => {
    openShelf();
    enterGrownups('profiles');
    pressCalmly('profile-add');
    type('profile-name', 'Noah');
    back();
    expect(shows('confirm'), 'No question');
    pressCalmly('confirm');
    expect(shows('profile-add'), 'The form is still open');
  }),

  'no link takes a child anywhere'() {
    openToy('farm');
    for (const page of ['plans', 'nowhere', '']) {
      phone.followLink(`toddleractivity://${page}`);
      wait(500);
      expectScreen('toy', `after a link to /${page}`);
    }
  },

  'a palm resting from shelf to toy and back blocks nothing'() {
    openShelf({ toys: ['farm'] });
    land({ x: 340, y: 780 });
    enterToy('farm');
    leaveToy();
    enterToy('farm');
    expect(soundsDuring(() => press('piece-cow')).includes('sounds_cow'), 'No moo');
  },

  'a second finger draws on when the first lifts'() {
    openToy('crayons');
    const { x, y, width, height } = boxOf('piece-paper');
    const first = land({ x: x + width * 0.8, y: y + height * 0.8 });
    const second = land({ x: x + width * 0.1, y: y + height * 0.2 });
    slide(second, { x: x + width * 0.2, y: second.y });
    phone.up(first);
    slide(second, { x: x + width * 0.9, y: second.y });
    phone.up(second);
    leaveToy();
    type Sketchbook = { value: { desk: { ink: number } } };
    const { ink } = (JSON.parse(stored<string>('keepsake/p0/crayons')!) as Sketchbook).value.desk;
    // The paper is about 300 units wide, and the finger crossed a tenth of it before the lift.
    expect(ink > 150, `The line is ${ink} units long`);
  },

  'a tablet turns under a finger, and everything stays in reach'() {
    phone.device.window = TABLET;
    openToy('frog-balance');
    const [frog = ''] = testIds('piece-frog-');
    slide(land(frog), 'screen-toy');
    phone.resize({ width: TABLET.height, height: TABLET.width });
    wait(3000);
    expect(!shows('in-hand'), 'The frog is still held');
    expectEqual(
      testIds('piece-').filter((id) => !inView(id)),
      [],
      'Out of view',
    );
    leaveToy();
    expect(inView('toy-frog-balance'), 'The shelf is out of view');
  },

  "backdrops and the gate use the whole window, Android 14's bars included"() {
    openToy('farm');
    const drawn = phone.flatten(nodeOf('screen-toy')).find(({ type }) => /SvgView/.test(type));
    const { y, height } = phone.placedView(drawn!.tag)!.rect;
    expect(y + height >= phone.device.window.height - 1, `The backdrop ends at ${y + height}`);
    leaveToy();
    openGate();
    expectFillsWindow('screen-gate');
  },

  'the menus and voices follow a change of language'() {
    phone.device.languages = ['sv-SE', 'fr-CA'];
    openShelf({ toys: ['farm'] });
    expectEqual(labelOf('toy-farm'), 'Ferme', 'In the first language that we have');
    phone.leaveFor(MINUTE, () => (phone.device.languages = ['de-AT']));
    wait(500);
    expectEqual(labelOf('toy-farm'), 'Bauernhof', 'After the change');
    enterToy('farm');
    const heard = soundsDuring(() => press('piece-cow', 4000));
    expect(heard.includes('voices_de_cow'), `Heard ${heard}`);
  },

  'a typed name, and the choice of child, outlast a restart': [
    () => {
      openShelf();
      enterGrownups('profiles');
      pressCalmly('profile-add');
      fillProfile('  민준 %{toy} ', 40);
      pressCalmly('profile-save');
    },
    () => {
      launch();
      pressCalmly('pick-1');
      expectEqual(textOf('child-name'), '민준 %{toy}', 'The name');
      press('hold-profile', HOLD_MS);
      expectScreen('picker', 'after holding the avatar');
    },
  ],

  'a screen reader can explore and work the pieces'() {
    openToy('farm');
    const closed = (): boolean =>
      phone.viewAt(centreOf(boxOf('piece-cow')))?.tag === nodeOf('touch-surface').tag;
    expect(closed(), 'Fingers land on pieces, not on the surface');
    phone.setScreenReader(true);
    wait(100);
    expect(!closed(), 'The surface hides the pieces');
    const activate = (id: string): void =>
      phone.platform === 'ios'
        ? phone.emit(nodeOf(id), 'topAccessibilityTap', {})
        : phone.emit(nodeOf(id), 'topAccessibilityAction', { actionName: 'activate' });
    const heard = soundsDuring(() => (activate('piece-cow'), wait(500)));
    expect(heard.includes('sounds_cow'), `Heard ${heard}`);
    activate('hold-home');
    wait(HOLD_MS);
    expectScreen('home', 'after activating the hold');
  },

  'bundled pictures stay decoded'() {
    openToy('farm');
    const pictures = phone.nodes().filter((node) => node.type.includes('ExpoImage'));
    expectEqual(
      [...new Set(pictures.map(({ props }) => props.cachePolicy))],
      ['memory'],
      'Caching',
    );
  },

  'a silent toy keeps the audio session, and the shelf lets it go': onlyOn('ios', () => {
    openToy('farm');
    expect(phone.speaker.playing().length > 0, 'Nothing keeps the session');
    phone.leaveFor(MINUTE);
    wait(100);
    expect(phone.speaker.playing().length > 0, 'Nothing keeps the session on return');
    expectEqual(phone.speaker.sounding(), [], 'Heard');
    leaveToy();
    expectEqual(phone.speaker.playing(), [], 'Playing on the shelf');
  }),

  'the screen stays awake in a toy only'() {
    openToy('farm');
    expect(phone.device.staysAwake, 'A toy may sleep');
    leaveToy();
    expect(!phone.device.staysAwake, 'The shelf stays awake');
  },

  'family sharing is mentioned only where the store offers it'() {
    openShelf({ plan: null });
    enterGrownups('plans');
    expectEqual(
      /Family Sharing/.test(textOf('screen-plans')),
      phone.platform === 'ios',
      'Mentioned',
    );
  },

  'an error in a toy closes the toy, and is still reported'() {
    openToy('farm');
    const { reports } = phone.device;
    phone.failInTimer('A broken toy');
    wait(500);
    expectScreen('home', 'after an error');
    phone.failInTimer('A broken shelf');
    const seen = reports.map(({ message, isFatal }) => [
      /A broken \w+/.exec(message)?.[0],
      isFatal,
    ]);
    expectEqual(
      seen,
      [
        ['A broken toy', false],
        ['A broken shelf', true],
      ],
      'Reported',
    );
    phone.errors.length = 0;
  },
};
