// What a grapheme-to-phoneme tool makes of each word, in a form that cards and tiles can be held against.
export const phonemesOf = (language) =>
  jest.requireActual(`../../tools/voices/phonemes/${language}.json`);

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
export const FOLDS = {
  en: folding('ː>'),
  pt: folding('ɐ̃ŋ?|[æɐ]>a ʊ>u [yɪ]>i lj>ʎ ɾə>ɾ'),
  es: folding('β>b ð>d ɣ>ɡ jj>ʝ'),
  // An o before the last syllable is said anywhere between open and close.
  fr: folding('o(?=.*[aeiouyɛɔɑ])>ɔ'),
  // An r after a long vowel is said as a vowel, as in Tür.
  de: folding('ɑ>a [rɾ]|(?<=ː)ɐ>ʁ'),
};

// A sound's key in these languages is its romanisation, so the phonemes are romanised to match.
export const ROMANISED = {
  ja: folding('ʲ> j>y [ɯɨ]>u ɕ>sh ʨ>ch ʦ>ts ʥ>j ɾ>r ç>h ɸ>f β>w ɡ>g [ɲɴŋ]>n'),
  ko: folding(
    'j>y tɕʰ>C kʰ|kx>K tʰ>T pʰ>P k͈>KK p͈>PP tɕ|dʑ>j [kɡ]>g t>d p>b C>ch K>k T>t P>p ' +
      'sʰ>s ɸʷ|ɦ>h [ɾɭ]>r ŋ>ng ʌ>eo ɯ>eu',
  ),
};
// ㄹ is one phoneme, whether r or l. Most speakers no longer tell ㅐ from ㅔ, and nor does the tool.
export const romanOf = ({ sound }) =>
  sound.replace('sound_', '').replace('ae', 'e').replace('l', 'r');

/** The phonics key of a pinyin syllable: `shān` is `sound_shan1`. */
export const numbered = (pinyin) => {
  const [, head, mark, tail] = /^([a-z]+)(\p{M})([a-z]*)$/u.exec(pinyin.normalize('NFD'));
  return `sound_${head}${tail}${'\u0304\u0301\u030c\u0300'.indexOf(mark) + 1}`;
};
