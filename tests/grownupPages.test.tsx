import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AboutScreen } from '@/components/screens/about/AboutScreen';
import { GrownupsScreen } from '@/components/screens/grownups/GrownupsScreen';
import { LanguageScreen } from '@/components/screens/language/LanguageScreen';
import { PlaytimeScreen } from '@/components/screens/playtime/PlaytimeScreen';
import { ProfilesScreen } from '@/components/screens/profiles/ProfilesScreen';
import { SelectionScreen } from '@/components/screens/selection/SelectionScreen';
import { TOY_IDS } from '@/rules/catalogue';
import { useApp } from '@/store/store';

// The first render compiles every page when the cache is cold.
jest.setTimeout(120_000);

const PAGES = {
  grownups: GrownupsScreen,
  profiles: ProfilesScreen,
  toys: SelectionScreen,
  language: LanguageScreen,
  playtime: PlaytimeScreen,
  about: AboutScreen,
};
const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

function PageInFront() {
  const Shown = PAGES[useApp((state) => state.screen)];
  return Shown ? <Shown /> : null;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 5, 15) });
  useApp.setState(useApp.getInitialState(), true);
});

const app = () => useApp.getState();
const find = (id) => screen.getByTestId(id);
const absent = (id) => expect(screen.queryByTestId(id)).toBeNull();
const reads = (id, text) => expect(find(id)).toHaveTextContent(text, { exact: false });
const tap = (...ids) => ids.forEach((id) => fireEvent.press(find(id)));
const type = (name) => fireEvent.changeText(find('profile-name'), name);

function addChild(name, ageMonths) {
  const born = new Date(2027, 5 - ageMonths);
  const birth = { birthYear: born.getFullYear(), birthMonth: born.getMonth() + 1 };
  app().addProfile({ name, ...birth, avatarId: 'avatar_0' });
}

function open(page) {
  useApp.setState({ screen: 'grownups' });
  render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <PageInFront />
    </SafeAreaProvider>,
  );
  if (page) tap(`open-${page}`);
}

describe('profiles', () => {
  test('the form names each mistake, keeps what was typed and takes odd names as text', () => {
    addChild('Mia', 30);
    open('profiles');
    tap('profile-add');
    for (const [typed, choices, cause] of [
      ['   ', [], 'Enter a name'],
      ['a'.repeat(21), [], 'up to 20 characters'],
      ['Zoë', [], 'Choose both'],
      ['Zoë', ['birth-year-2027', 'birth-month-7'], 'in the future'],
      ['Zoë', ['birth-year-2018', 'birth-month-6'], 'up to 8 years'],
    ]) {
      type(typed);
      tap(...choices, 'profile-save');
      reads('form-error', cause);
      expect(find('profile-name')).toHaveDisplayValue(typed);
    }

    tap('back', 'cancel');
    expect(find('profile-name')).toHaveDisplayValue('Zoë');
    tap('birth-month-7', 'profile-save');

    for (const odd of ['<b>%{x}</b> $&', '🐸'.repeat(20), 'محمد', '王小明']) {
      tap('profile-edit-1');
      type(` ${odd} `);
      tap('profile-save');
      reads('profile-edit-1', odd);
    }

    tap('profile-edit-1');
    type('Never saved');
    tap('back', 'confirm');
    reads('profile-edit-1', '王小明');
  });

  test('twenty are the most, and deleting one makes room', () => {
    for (let place = 0; place < 20; place += 1) addChild(`Child ${place}`, 30);
    open('profiles');
    reads('profiles-full', 'room for 20');
    absent('profile-add');
    tap('profile-delete-19', 'confirm');
    expect(find('profile-add')).toBeEnabled();
  });

  test('deleting warns of the drawings, hands the shelf on, and spares the last profile', () => {
    addChild('Mia', 30);
    addChild('Noah', 14);
    open('profiles');
    tap('profile-delete-0');
    expect(screen.getByText(/drawings/)).toBeOnTheScreen();
    tap('cancel');
    reads('profile-edit-0', 'Mia');
    tap('profile-delete-0', 'confirm');
    absent('profile-delete-0');
    tap('back');
    reads('open-toys', 'Noah');
  });

  test.each([
    ['confirm', false],
    ['cancel', true],
  ])('a date corrected from 50 to 8 months offers new toys (%s)', (answer, keepsLetters) => {
    addChild('Mia', 50);
    open('toys');
    tap('select-town', 'back', 'open-profiles', 'profile-edit-0');
    tap('birth-year-2026', 'birth-month-10', 'profile-save', answer);
    absent('confirm');
    expect(app().children[0].selection.toyIds.includes('letter-sounds')).toBe(keepsLetters);
  });
});

describe('toy selection', () => {
  test('check 2: a child of 30 months is recommended the letter and balance toys', () => {
    addChild('Mia', 14);
    open('toys');
    reads('recommended-farm', 'Recommended');
    absent('recommended-frog-balance');

    tap('back', 'open-profiles', 'profile-add');
    type('Noah');
    tap('birth-year-2024', 'birth-month-12', 'profile-save', 'back', 'open-toys', 'toys-for-1');
    for (const toy of ['letter-sounds', 'words', 'frog-balance']) {
      reads(`recommended-${toy}`, 'Recommended');
      expect(find(`select-${toy}`)).toBeChecked();
    }
  });

  test('it gives each toy an idea, explains rotation, and asks before a reset', () => {
    addChild('Mia', 30);
    open('toys');
    for (const id of TOY_IDS) reads(`about-${id}`, /\w\.Together: \w/);
    tap('select-rocket');
    reads('rotation-note', 'take turns');
    tap('reset-selection', 'cancel');
    reads('selected-count', '16');
    tap('reset-selection', 'confirm');
    reads('selected-count', '15');
    absent('rotation-note');
  });

  test('a birthday is told on the list, and one tap keeps what went', () => {
    addChild('Mia', 35);
    jest.setSystemTime(new Date(2027, 6, 15));
    app().layOutShelf();
    open();
    reads('shelf-news', 'New on the shelf: Fossils, Rocket. Put away: Bedtime, Shapes.');
    tap('shelf-keep');
    absent('shelf-news');
    tap('open-toys');
    for (const toy of ['bedtime', 'rocket']) expect(find(`select-${toy}`)).toBeChecked();
  });
});

describe('settings', () => {
  beforeEach(() => addChild('Mia', 30));

  test('Quiet takes one tap, and the levels are there when it ends', () => {
    app().setNarrationVolume(35);
    open();
    tap('quiet');
    expect(find('quiet')).toBeChecked();
    reads('open-sound', 'Quiet is on');
    tap('quiet');
    reads('open-sound', 'Narration 35');
  });

  test('the time limit starts off, is shared, and runs from 5 to 60 minutes', () => {
    open('playtime');
    reads('screen-playtime', 'All children');
    expect(find('limit-switch')).not.toBeChecked();
    tap('limit-switch', ...Array(3).fill('limit-less'));
    expect(find('limit-minutes')).toHaveTextContent('5 min');
    expect(find('limit-less')).toBeDisabled();
    tap(...Array(11).fill('limit-more'));
    expect(find('limit-more')).toBeDisabled();
    tap('back');
    reads('open-playtime', '60 min');
  });

  test('only German and Korean are said to have an accent', () => {
    open('language');
    const accented = screen
      .getAllByRole('radio')
      .filter((row) => within(row).queryByText(/accent/))
      .map((row) => row.props.testID);
    expect(accented).toEqual(['language-de', 'language-ko']);
  });

  test('the privacy link stays on our own text, and the store’s terms ask again', async () => {
    open('about');
    tap('link-privacy');
    reads('privacy-policy', 'stay on this device');
    reads('link-terms', 'store’s');
    await act(async () => tap('link-terms'));
    expect(app().screen).toBe('gate');
  });
});
