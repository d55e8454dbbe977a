import { alphabets } from './alphabets';
import { spellings } from './spellings';

const table = (kind, language) => jest.requireActual(`./${kind}/${language}.json`);

describe.each(Object.entries(alphabets))('%s', (language, { cards }) => {
  const written = table('play', language);
  const phonics = table('phonics', language);
  const words = spellings[language];
  const pictures = cards.flatMap((card) => card.pictures);
  const tiles = words.flatMap((word) => word.tiles);

  it('lists exactly the sounds that it uses', () => {
    const used = new Set([...cards, ...pictures, ...tiles].flatMap(({ sound }) => sound ?? []));
    expect(Object.keys(phonics).sort()).toEqual([...used].sort());
  });

  it('has no play word that neither it nor all the other languages use', () => {
    const shared = (word) => Object.keys(alphabets).every((other) => word in table('play', other));
    const own = new Set([...pictures, ...words].map(({ word }) => word));
    expect(Object.keys(written).filter((word) => !own.has(word) && !shared(word))).toEqual([]);
  });
});
