import fs from 'node:fs';
import path from 'node:path';

import { act, renderHook } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import * as fc from 'fast-check';
import { AppState } from 'react-native';

import { AGE_BANDS, CATALOGUE } from '@/rules/catalogue';
import { PLAN_KINDS } from '@/rules/entitlement';
import { LANGUAGES } from '@/rules/language';
import { AVATAR_IDS } from '@/rules/profile';

import { useAdultText } from './useAdultText';
import { useToyGuide } from './useToyGuide';
import { useToyName } from './useToyName';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const setDevice = (...codes) =>
  getLocales.mockReturnValue(codes.map((languageCode) => ({ languageCode })));

function stringsOf(set, language) {
  const file = path.join(__dirname, set, `${language}.json`);
  const groups = Object.entries(JSON.parse(fs.readFileSync(file, 'utf8')));
  return groups.flatMap(([group, strings]) =>
    Object.entries(strings).map(([name, text]) => [`${group}.${name}`, text]),
  );
}

// Keys that screens put together. The type checker proves that each of them exists.
const BUILT_KEYS = [
  ...AGE_BANDS.map((band) => `selection.from${band.fromYears}`),
  ...AVATAR_IDS.map((id) => `avatars.${id}`),
  ...LANGUAGES.map((language) => `language.${language}`),
  ...PLAN_KINDS.flatMap((kind) => ['', 'Price', 'Terms'].map((part) => `plans.${kind}${part}`)),
  ...['narration', 'effects'].flatMap((name) => [`sound.${name}`, `sound.${name}Detail`]),
  ...['nameEmpty', 'nameTooLong', 'birthMissing', 'birthInFuture', 'tooOld'].map(
    (problem) => `form.${problem}`,
  ),
  'plans.none',
  'words.more',
  'words.earlier',
  'news.came',
  'news.went',
];

const SOURCE = path.join(__dirname, '../..');
const code = fs
  .readdirSync(SOURCE, { recursive: true })
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => fs.readFileSync(path.join(SOURCE, file), 'utf8'))
  .join('\n');

describe.each(['shelf', 'adult', 'guards'])('%s strings', (set) => {
  const english = stringsOf(set, 'en');
  const placeholders = (text) => (text.match(/%\{\w*\}?/g) ?? []).sort();
  const outline = (strings) => strings.map(([key, text]) => [key, placeholders(text)]);

  test.each(LANGUAGES)('%s has every string and placeholder, and no more', (language) => {
    const strings = stringsOf(set, language);
    expect(outline(strings)).toEqual(outline(english));
    expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('every string is used', () => {
    const keys = english.map(([key]) => key);
    expect(keys.filter((key) => !code.includes(`'${key}'`) && !BUILT_KEYS.includes(key))).toEqual(
      [],
    );
  });
});

test.each([
  [['de', 'en'], 'Bauernhof'],
  [['nl', 'ja', 'fr'], 'ぼくじょう'],
  [['ar', null], 'Farm'],
])('a device set to %j shows %s', (codes, name) => {
  setDevice(...codes);
  expect(renderHook(useToyName).result.current('farm')).toBe(name);
});

test.each(LANGUAGES)('in %s each toy has a name, a line and an idea of its own', (language) => {
  setDevice(language);
  const nameOf = renderHook(useToyName).result.current;
  const guideOf = renderHook(useToyGuide).result.current;
  const texts = CATALOGUE.flatMap(({ id }) => [nameOf(id), guideOf(id).line, guideOf(id).idea]);
  expect(new Set(texts.filter(Boolean)).size).toBe(3 * CATALOGUE.length);
});

test('a language changed while away shows on return', () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  setDevice('en');
  const { result } = renderHook(useAdultText);
  setDevice('fr');
  act(() => listen.mock.lastCall[1]('active'));
  expect(result.current('menu.title')).toBe('Espace parents');
});

test('a name stays text, whatever it holds', () => {
  setDevice('en');
  const t = renderHook(useAdultText).result.current;
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom('%{name}', '%{locale}', '$&', '$1', '{{x}}', '_#$#_'),
  );
  fc.assert(
    fc.property(piece, piece, (first, last) => {
      expect(t('profiles.deleteNamed', { name: first + last })).toBe(`Delete ${first}${last}`);
    }),
  );
});
