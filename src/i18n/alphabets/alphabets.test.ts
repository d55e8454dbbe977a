import { creaturesArt } from '@/assets/art/creatures';
import { lettersArt } from '@/assets/art/letters';
import { objectsArt } from '@/assets/art/objects';

import { numbered } from '../../../tests/support/phonemes';

import { alphabets } from '.';

const table = (kind, language) => jest.requireActual(`../${kind}/${language}.json`);
const art = { ...creaturesArt, ...objectsArt, ...lettersArt };
const A_TO_Z = [...'abcdefghijklmnopqrstuvwxyz'];
const CARDS = {
  en: [...A_TO_Z, 'sh', 'ch', 'th'],
  pt: [...A_TO_Z, 'ç', 'ch', 'lh', 'nh'],
  es: [...A_TO_Z, 'ñ', 'ch', 'll'],
  fr: [...A_TO_Z, 'é', 'ch', 'ou', 'on'],
  de: [...A_TO_Z, ...'äöüß', 'sch', 'ei', 'au'],
  ja: [
    ...'あいうえおかきくけこさしすせそたちつてとなにぬねの',
    ...'はひふへほまみむめもやゆよらりるれろわをん',
  ],
  ko: [...'ㄱㄴㄷㄹㅁㅂㅅㅇㅈㅊㅋㅌㅍㅎㅏㅑㅓㅕㅗㅛㅜㅠㅡㅣ'],
  zh: [...'日月山水火木石云雨雪人大小口耳手牙心牛羊马鸟鱼虫兔米瓜果车门书'],
};
const LOOK_ALIKE = [
  ...'b d p q g, n u h, m n, m w, v w y, i j l, f t, c e o, a o d, sh ch th, ch lh nh'.split(', '),
  ...'あ お め ぬ, ね れ わ, は ほ ま よ, さ ち き ら, る ろ, い り, こ に た, く へ'.split(', '),
  ...'ㄱ ㄴ ㅋ, ㄷ ㅌ ㄹ, ㅁ ㅂ ㅍ, ㅅ ㅈ ㅊ, ㅇ ㅎ, ㅏ ㅓ ㅗ ㅜ, ㅑ ㅕ ㅛ ㅠ, ㅡ ㅣ'.split(', '),
  ...'人 大 火, 木 米 水 小, 日 月 口, 牛 羊 手, 马 鸟, 雨 雪'.split(', '),
].map((group) => group.split(' '));
const SILENT_CARDS = { pt: ['h'], es: ['h'], fr: ['h'] };

describe.each(Object.entries(alphabets))('%s', (language, { cards, sets, alike, table: rows }) => {
  const written = table('play', language);
  const pictures = cards.flatMap((card) => card.pictures);

  it('has each card of its writing, once', () => {
    expect(cards.map(({ text }) => text).sort()).toEqual([...CARDS[language]].sort());
  });

  it('teaches each card once, in a set of two or three', () => {
    expect(sets.flat().sort()).toEqual([...CARDS[language]].sort());
    expect(sets.filter(({ length }) => length < 2 || length > 3)).toEqual([]);
  });

  it('keeps cards that look or sound alike in different sets', () => {
    const sameSound = cards.map(({ sound }) =>
      cards.filter((card) => card.sound === sound).map(({ text }) => text),
    );
    const isMuddled = (set) =>
      [...alike, ...sameSound, ...LOOK_ALIKE].some(
        (group) => set.filter((text) => group.includes(text)).length > 1,
      );
    expect(sets.filter(isMuddled)).toEqual([]);
  });

  it('names only its own cards as alike, and has them all in its table', () => {
    const texts = cards.map(({ text }) => text);
    expect(alike.flat().filter((text) => text && !texts.includes(text))).toEqual([]);
    expect(rows?.flat().filter(Boolean) ?? texts).toEqual(texts);
  });

  it('gives every card a sound, but for a silent h', () => {
    const mute = cards.filter(({ sound }) => !sound).map(({ text }) => text);
    expect(mute).toEqual(SILENT_CARDS[language] ?? []);
  });

  it('gives every card one to three pictures, and two on average', () => {
    expect(cards.filter((card) => ![1, 2, 3].includes(card.pictures.length))).toEqual([]);
    expect(pictures.length / cards.length).toBeGreaterThanOrEqual(2);
  });

  it('has a drawing for every picture and origin', () => {
    const origins = cards.flatMap(({ origin }) => origin ?? []);
    const names = pictures.map(({ word }) => word);
    expect([...names, ...origins].filter((name) => !art[name])).toEqual([]);
  });

  it('captions each picture with its word', () => {
    expect(pictures.filter(({ word, caption }) => caption.join('') !== written[word])).toEqual([]);
  });

  it('never shows a card inside a word when it has a word that it begins', () => {
    // The Korean ㅇ closes a syllable, wherever that syllable stands.
    const mixed = cards.filter(
      (card) => new Set(card.pictures.map(({ caption }) => caption[0] === '')).size > 1,
    );
    expect(mixed.map(({ text }) => text)).toEqual(language === 'ko' ? ['ㅇ'] : []);
  });
});

it('shows both lengths of each plain German vowel', () => {
  for (const vowel of 'aeiou') {
    const { pictures } = alphabets.de.cards.find(({ text }) => text === vowel);
    expect(new Set(pictures.map(({ sound }) => sound))).toEqual(
      new Set([`sound_${vowel}`, `sound_${vowel}_long`]),
    );
  }
});

it('keeps Japanese to hiragana on cards, and to kana everywhere', () => {
  const { cards } = alphabets.ja;
  const captions = cards.flatMap((card) => card.pictures.flatMap(({ caption }) => caption));
  expect(captions.join('')).toMatch(/^\p{Script=Hiragana}+$/u);
  expect(Object.values(table('play', 'ja')).join('')).not.toMatch(/\p{Script=Han}/u);
});

it('gives each Chinese card a picture to come from, and pinyin that matches its sound', () => {
  const { cards } = alphabets.zh;
  expect(cards.filter(({ origin }) => !origin)).toEqual([]);
  expect(cards.filter(({ pinyin, sound }) => numbered(pinyin) !== sound)).toEqual([]);
});
