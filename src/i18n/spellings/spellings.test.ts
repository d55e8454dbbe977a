import { creaturesArt } from '@/assets/art/creatures';
import { objectsArt } from '@/assets/art/objects';

import { FOLDS, numbered, phonemesOf, ROMANISED, romanOf } from '../../../tests/support/phonemes';

import { spellings } from '.';

const table = (kind, language) => jest.requireActual(`../${kind}/${language}.json`);
const art = { ...creaturesArt, ...objectsArt };
const tilesOf = (language) => spellings[language].flatMap(({ tiles }) => tiles);

describe.each(Object.entries(spellings))('%s', (language, words) => {
  const written = table('play', language);

  it('has a drawing for every word', () => {
    expect(words.filter(({ word }) => !art[word])).toEqual([]);
  });

  it('spells each word with its tiles', () => {
    const spelt = words.map((word) => word.tiles.map(({ text }) => text).join(''));
    expect(spelt).toEqual(words.map(({ word }) => written[word]));
  });

  it('has 24 words or more, of two to five tiles, and ten or more short ones', () => {
    const lengths = words.map((word) => word.tiles.length);
    expect(lengths.length).toBeGreaterThanOrEqual(24);
    expect(lengths.filter((length) => length < 2 || length > 5)).toEqual([]);
    expect(lengths.filter((length) => length <= 3).length).toBeGreaterThanOrEqual(10);
  });
});

it('keeps Japanese tiles to hiragana', () => {
  expect(tilesOf('ja').filter(({ text }) => !/^\p{Script=Hiragana}+$/u.test(text))).toEqual([]);
});

it('starts every German word with a capital', () => {
  expect(spellings.de.filter(({ tiles }) => !/^\p{Lu}/u.test(tiles[0].text))).toEqual([]);
});

describe("the tiles make their word's sound", () => {
  const heard = (language, say) => spellings[language].map(({ word, tiles }) => [word, say(tiles)]);
  const said = (language, fold) =>
    spellings[language].map(({ word }) => [word, fold(phonemesOf(language)[word])]);

  it.each(Object.entries(FOLDS))('in %s', (language, fold) => {
    const phonics = table('phonics', language);
    expect(
      heard(language, (tiles) => fold(tiles.map(({ sound }) => phonics[sound]).join(''))),
    ).toEqual(said(language, fold));
  });

  it.each(Object.entries(ROMANISED))('in %s', (language, romanise) => {
    expect(heard(language, (tiles) => tiles.map(romanOf).join(''))).toEqual(
      said(language, romanise),
    );
  });

  it('in zh, each with the tone it has there and pinyin to match', () => {
    const syllables = (tiles) => tiles.map(({ sound }) => sound.replace('sound_', '')).join(' ');
    expect(heard('zh', syllables)).toEqual(said('zh', String));
    expect(tilesOf('zh').filter(({ pinyin, sound }) => numbered(pinyin) !== sound)).toEqual([]);
  });
});
