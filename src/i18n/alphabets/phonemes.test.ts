// Holds the alphabets against what a grapheme-to-phoneme tool makes of each word.
import { FOLDS, phonemesOf, ROMANISED, romanOf } from '../../../tests/support/phonemes';

import { alphabets } from '.';

describe.each(Object.entries(FOLDS))('%s', (language, fold) => {
  const { cards } = alphabets[language];
  const phonics = jest.requireActual(`../phonics/${language}.json`);
  const said = (word) => fold(phonemesOf(language)[word]);
  const soundOf = ({ sound }) => fold(phonics[sound] ?? '');
  const longestFirst = cards
    .flatMap(({ pictures }) => pictures.map(soundOf))
    .sort((a, b) => b.length - a.length);

  it('begins each picture with the sound said before it, or holds it where marked inside', () => {
    const fits = (picture) => {
      const { word, caption } = picture;
      if (!picture.sound) return /^[aeiouɔɛ]/.test(said(word));
      if (caption[0]) return said(word).slice(1).includes(soundOf(picture));
      // The longest, so that "chair" would not pass for t, nor "Eis" for a.
      return longestFirst.find((sound) => said(word).startsWith(sound)) === soundOf(picture);
    };
    const wrong = cards.flatMap((card) => card.pictures.filter((picture) => !fits(picture)));
    expect(wrong.map(({ word }) => `${word} ${said(word)}`)).toEqual([]);
  });
});

describe.each(Object.entries(ROMANISED))('%s', (language, romanise) => {
  const { cards } = alphabets[language];
  const said = (word) => romanise(phonemesOf(language)[word]);

  it('begins each picture with the syllable said before it, or holds it where marked', () => {
    const wrong = cards
      .flatMap((card) => card.pictures)
      .filter((picture) => {
        const place = said(picture.word).indexOf(romanOf(picture), picture.caption[0] ? 1 : 0);
        return picture.caption[0] ? place < 1 : place !== 0;
      });
    expect(wrong.map(({ word }) => `${word} ${said(word)}`)).toEqual([]);
  });
});

it("marks a Korean syllable that is heard with its card's letter", () => {
  const wrong = alphabets.ko.cards.flatMap(({ text, kind, pictures }) =>
    pictures.filter(({ caption }) => {
      const [opening, vowel, closing] = caption[1].normalize('NFD');
      if (text === 'ㅇ') return closing !== '\u11BC';
      return text.normalize('NFKD') !== (kind === 'vowel' ? vowel : opening);
    }),
  );
  expect(wrong).toEqual([]);
});

it('marks no Korean block whose last consonant is heard in the next one, as in 문어', () => {
  const carriesOver = /[\u11A8-\u11BB\u11BD-\u11C2]\u110B/;
  const wrong = alphabets.ko.cards
    .flatMap((card) => card.pictures)
    .filter(({ caption }) =>
      carriesOver.test((caption[1] + caption[2].slice(0, 1)).normalize('NFD')),
    );
  expect(wrong).toEqual([]);
});

describe('zh', () => {
  const { cards } = alphabets.zh;
  const syllablesOf = (word) => phonemesOf('zh')[word].split(' ');

  // A third tone rises before another, so only the syllable is compared.
  it("says each card's syllable where its picture marks it", () => {
    const wrong = cards.flatMap((card) =>
      card.pictures.filter(
        ({ word, caption }) =>
          caption[1] !== card.text ||
          `sound_${syllablesOf(word)[caption[0].length]}`.slice(0, -1) !== card.sound.slice(0, -1),
      ),
    );
    expect(wrong).toEqual([]);
  });
});
