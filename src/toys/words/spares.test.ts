import { spellings } from '@/i18n/spellings';

import { lacking, MOST_TILES, sparesFor } from './spares';

describe.each(Object.entries(spellings))('%s', (_, words) => {
  const tables = words.map((word) => ({ word, spares: sparesFor(word, words) }));

  it('adds one or two tiles, which neither look nor sound like another', () => {
    const unfit = tables.filter(({ word, spares }) => {
      const all = [...word.tiles, ...spares];
      const alike = (spare) =>
        all.filter(({ text, sound }) => text === spare.text || sound === spare.sound);
      return (
        ![1, 2].includes(spares.length) ||
        all.length > MOST_TILES ||
        spares.some((spare) => alike(spare).length > 1)
      );
    });
    expect(unfit).toEqual([]);
  });

  it('lets a quarter of the words or more turn into another', () => {
    const turning = tables.filter(({ word, spares }) =>
      words.some(
        (other) =>
          other !== word &&
          other.tiles.length === word.tiles.length &&
          lacking(other.tiles, [...word.tiles, ...spares]).length === 0,
      ),
    );
    expect(turning.length / words.length).toBeGreaterThanOrEqual(0.25);
  });
});

it('offers no spare that would make a rude word', () => {
  const offered = (language, key) => {
    const words = spellings[language];
    return sparesFor(
      words.find(({ word }) => word === key),
      words,
    ).map(({ text }) => text);
  };
  expect(offered('en', 'duck')).not.toContain('s');
  expect(offered('zh', 'milk')).not.toContain('大');
});
