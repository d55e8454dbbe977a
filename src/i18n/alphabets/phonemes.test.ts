// Holds the alphabets against what a grapheme-to-phoneme tool makes of each word.
import { alphabets } from '.';

const phonemesOf = (language) =>
  jest.requireActual(`../../../tools/voices/phonemes/${language}.json`);

/** Rewrites by `from>to` rules, in order, and drops stress marks and spaces. */
const folding = (rules) => (phonemes) =>
  rules
    .split(' ')
    .map((rule) => rule.split('>'))
    .reduce(
      (folded, [from, to]) => folded.replace(new RegExp(from, 'gu'), to),
      phonemes.replace(/[ˈˌ ]/g, ''),
    );

// Each rule joins two spellings of one phoneme, or two of its allophones.
const FOLDS = {
  en: folding('ː>'),
  pt: folding('ɐ̃ŋ?|[æɐ]>a ʊ>u y>i lj>ʎ ɾə>ɾ'),
  es: folding('β>b ð>d ɣ>ɡ jj>ʝ'),
  // An o before the last syllable is said anywhere between open and close.
  fr: folding('o(?=.*[aeiouyɛɔɑ])>ɔ'),
  // A long vowel shortens out of stress, as in Elefant and Baby.
  de: folding('[aɑ]ː?>a [rɾ]>ʁ i$>iː ^e(?!ː)>eː'),
};

describe.each(Object.entries(FOLDS))('%s', (language, fold) => {
  const { cards, words } = alphabets[language];
  const phonics = jest.requireActual(`../phonics/${language}.json`);
  const said = (word) => fold(phonemesOf(language)[word]);
  const soundOf = ({ sound }) => fold(phonics[sound] ?? '');
  const longestFirst = cards.map(soundOf).sort((a, b) => b.length - a.length);

  it("begins each picture with its card's sound, or holds it where marked inside", () => {
    const fits = (card, { word, caption }) => {
      if (!card.sound) return /^[aeiouɔɛ]/.test(said(word));
      if (caption[0]) return said(word).slice(1).includes(soundOf(card));
      // The longest, so that "chair" would not pass for t, nor "Eis" for a.
      return longestFirst.find((sound) => said(word).startsWith(sound)) === soundOf(card);
    };
    const wrong = cards.flatMap((card) => card.pictures.filter((picture) => !fits(card, picture)));
    expect(wrong.map(({ word }) => `${word} ${said(word)}`)).toEqual([]);
  });

  it("makes each word's sound from the sounds of its tiles", () => {
    const built = words.map(({ tiles }) => tiles.map(({ sound }) => phonics[sound]).join(''));
    expect(built.map(fold)).toEqual(words.map(({ word }) => said(word)));
  });
});

// A sound's key in these languages is its romanisation, so the phonemes are romanised to match.
const ROMANISED = {
  ja: folding('ʲ> j>y [ɯɨ]>u ɕ>sh ʨ>ch ʦ>ts ʥ>j ɾ>r ç>h ɸ>f β>w ɡ>g [ɲɴŋ]>n'),
  ko: folding(
    'j>y tɕʰ>C kʰ|kx>K tʰ>T pʰ>P k͈>KK p͈>PP tɕ|dʑ>j [kɡ]>g t>d p>b C>ch K>k T>t P>p ' +
      'sʰ>s ɸʷ|ɦ>h [ɾɭ]>r ŋ>ng ʌ>eo ɯ>eu',
  ),
};
// ㄹ is one phoneme, whether r or l. Most speakers no longer tell ㅐ from ㅔ, and nor does the tool.
const romanOf = ({ sound }) => sound.replace('sound_', '').replace('ae', 'e').replace('l', 'r');

describe.each(Object.entries(ROMANISED))('%s', (language, romanise) => {
  const { cards, words } = alphabets[language];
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

  it("makes each word's sound from the sounds of its tiles", () => {
    const built = words.map(({ tiles }) => tiles.map(romanOf).join(''));
    expect(built).toEqual(words.map(({ word }) => said(word)));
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

describe('zh', () => {
  const { cards, words } = alphabets.zh;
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

  it('gives each tile the tone it has in its word', () => {
    const built = words.map(({ tiles }) => tiles.map(({ sound }) => sound.replace('sound_', '')));
    expect(built).toEqual(words.map(({ word }) => syllablesOf(word)));
  });
});
