import { creaturesArt } from '@/assets/art/creatures';
import { objectsArt } from '@/assets/art/objects';

import { alphabets } from '.';

const table = (kind, language) => jest.requireActual(`../${kind}/${language}.json`);
const art = { ...creaturesArt, ...objectsArt };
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
const SILENT_CARDS = { pt: ['h'], es: ['h'], fr: ['h'] };

describe.each(Object.entries(alphabets))('%s', (language, { cards, words }) => {
  const written = table('play', language);
  const phonics = table('phonics', language);
  const pictures = cards.flatMap((card) => card.pictures);
  const tiles = words.flatMap((word) => word.tiles);

  it('has each card of its writing, once', () => {
    expect(cards.map(({ text }) => text).sort()).toEqual([...CARDS[language]].sort());
  });

  it('gives every card a sound, but for a silent h', () => {
    const mute = cards.filter(({ sound }) => !sound).map(({ text }) => text);
    expect(mute).toEqual(SILENT_CARDS[language] ?? []);
  });

  it('lists exactly the sounds that it uses', () => {
    const used = new Set([...cards, ...pictures, ...tiles].flatMap(({ sound }) => sound ?? []));
    expect(Object.keys(phonics)).toEqual([...used].sort());
  });

  it('gives every card one to three pictures, and two on average', () => {
    expect(cards.filter((card) => ![1, 2, 3].includes(card.pictures.length))).toEqual([]);
    expect(pictures.length / cards.length).toBeGreaterThanOrEqual(2);
  });

  it('has a drawing for every picture, origin and word', () => {
    const origins = cards.flatMap(({ origin }) => origin ?? []);
    const names = [...pictures, ...words].map(({ word }) => word);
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

  it('has no play word that neither it nor all the other languages use', () => {
    const shared = (word) => Object.keys(alphabets).every((other) => word in table('play', other));
    const own = new Set([...pictures, ...words].map(({ word }) => word));
    expect(Object.keys(written).filter((word) => !own.has(word) && !shared(word))).toEqual([]);
  });
});

it('keeps Japanese to hiragana on cards and tiles, and to kana everywhere', () => {
  const { cards, words } = alphabets.ja;
  const captions = cards.flatMap((card) => card.pictures.flatMap(({ caption }) => caption));
  const tiles = words.flatMap((word) => word.tiles.map(({ text }) => text));
  expect([...captions, ...tiles].join('')).toMatch(/^\p{Script=Hiragana}+$/u);
  expect(Object.values(table('play', 'ja')).join('')).not.toMatch(/\p{Script=Han}/u);
});

it('starts every German word with a capital', () => {
  expect(alphabets.de.words.filter(({ tiles }) => !/^\p{Lu}/u.test(tiles[0].text))).toEqual([]);
});

it('gives each Chinese card a picture to come from, and pinyin that matches its sound', () => {
  const { cards, words } = alphabets.zh;
  const numbered = (pinyin) => {
    const [, head, mark, tail] = /^([a-z]+)(\p{M})([a-z]*)$/u.exec(pinyin.normalize('NFD'));
    return `sound_${head}${tail}${'\u0304\u0301\u030c\u0300'.indexOf(mark) + 1}`;
  };
  const characters = [...cards, ...words.flatMap((word) => word.tiles)];
  expect(cards.filter(({ origin }) => !origin)).toEqual([]);
  expect(characters.filter(({ pinyin, sound }) => numbered(pinyin) !== sound)).toEqual([]);
});
