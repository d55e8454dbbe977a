import { creaturesArt } from '@/assets/art/creatures';
import { objectsArt } from '@/assets/art/objects';
import { alphabets } from '@/i18n/alphabets';

import { FOLDS, numbered, phonemesOf, ROMANISED, romanOf } from '../../../tests/support/phonemes';

import { spellings } from '.';

const table = (kind, language) => jest.requireActual(`../${kind}/${language}.json`);
const art = { ...creaturesArt, ...objectsArt };
const SYLLABIC = ['es', 'pt', 'ko'];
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

  it('has 45 words or more, each once, of two to five tiles', () => {
    expect(new Set(words.map(({ word }) => word)).size).toBe(words.length);
    expect(words.length).toBeGreaterThanOrEqual(45);
    expect(words.filter(({ tiles }) => tiles.length < 2 || tiles.length > 5)).toEqual([]);
  });

  it('has three grades of nine words or more, the first with the shortest', () => {
    const grades = [0, 1, 2].map((grade) => words.filter((word) => word.grade === grade));
    const lengths = grades.map((some) => some.flatMap(({ tiles }) => tiles).length / some.length);
    expect(grades.flat()).toEqual(words);
    expect(Math.min(...grades.map(({ length }) => length))).toBeGreaterThanOrEqual(9);
    expect(lengths[0]).toBe(Math.min(...lengths));
  });

  it('starts with three tiles at most, whose letters and sounds all have cards', () => {
    const { cards } = alphabets[language];
    const phonics = table('phonics', language);
    const fold = language === 'pt' ? FOLDS.pt : String;
    const madeOf = (parts) =>
      new RegExp(`^(${parts.join('|')})${SYLLABIC.includes(language) ? '+' : ''}$`, 'u');
    // A Hangul block is taken apart into its letters.
    const apart = (text) => (language === 'ko' ? text.normalize('NFKD') : text);
    const letters = madeOf(cards.map(({ text }) => apart(text)));
    const heard = [...cards, ...cards.flatMap(({ pictures }) => pictures)].flatMap(
      ({ sound }) => phonics[sound] ?? [],
    );
    const sounds = madeOf(heard.map(fold));
    const hasCard = ({ text, sound }) =>
      letters.test(apart(text.toLowerCase())) &&
      (!sound || language === 'ko' || sounds.test(fold(phonics[sound])));

    const first = words.filter(({ grade }) => grade === 0);
    expect(first.filter(({ tiles }) => tiles.length > 3 || !tiles.every(hasCard))).toEqual([]);
  });
});

it('colours a kana as its card is coloured', () => {
  const differs = ({ text, kind }) =>
    alphabets.ja.cards.some((card) => card.text === text && card.kind !== kind);
  expect(tilesOf('ja').filter(differs)).toEqual([]);
});

it('has no Korean word whose closing consonant moves on to the next block', () => {
  const apart = spellings.ko.map(({ tiles }) =>
    tiles.map(({ text }) => text.normalize('NFD')).join(''),
  );
  // Any closing consonant but ㅇ, before a silent ㅇ.
  expect(apart.filter((letters) => /[\u11A8-\u11BB\u11BD-\u11C2]\u110B/.test(letters))).toEqual([]);
});

it('ends Auto, Ufo and Dino with a short o', () => {
  const last = (key) => spellings.de.find(({ word }) => word === key).tiles.at(-1).sound;
  expect(['car', 'ufo', 'dinosaur'].map((key) => table('phonics', 'de')[last(key)])).toEqual([
    'o',
    'o',
    'o',
  ]);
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

  // A closing ㄱ is written k, and is the same phoneme as g.
  it.each(Object.entries(ROMANISED))('in %s', (language, romanise) => {
    expect(
      heard(language, (tiles) =>
        tiles.map((tile) => romanOf(tile).replace(/(?<=[aeiou])k$/, 'g')).join(''),
      ),
    ).toEqual(said(language, romanise));
  });

  it('in zh, each with the tone it has there and pinyin to match', () => {
    const syllables = (tiles) => tiles.map(({ sound }) => sound.replace('sound_', '')).join(' ');
    expect(heard('zh', syllables)).toEqual(said('zh', String));
    expect(tilesOf('zh').filter(({ pinyin, sound }) => numbered(pinyin) !== sound)).toEqual([]);
  });
});
