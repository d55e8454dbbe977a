import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@/rules/language';

const table = (file) => JSON.parse(readFileSync(file, 'utf8'));

describe.each(LANGUAGES)('in %s', (language) => {
  const words = table(`src/i18n/play/${language}.json`);
  const spoken = { ...words, ...table(`src/i18n/phonics/${language}.json`) };
  const records = table(`tools/voices/records/${language}.json`);

  test('every word and letter sound has a clip, and every clip is wanted', () => {
    const clips = readdirSync(`assets/voices/${language}`).filter((file) => file.endsWith('.mp3'));
    const wanted = Object.keys(spoken).map((key) => `${key}.mp3`);
    expect(clips.sort()).toEqual(wanted.sort());
  });

  test('every clip was made from its text and its phonemes as they are now', () => {
    const phonemes = table(`tools/voices/phonemes/${language}.json`);
    expect(Object.keys(spoken).filter((key) => records[key]?.text !== spoken[key])).toEqual([]);
    expect(Object.keys(words).filter((key) => records[key]?.phonemes !== phonemes[key])).toEqual(
      [],
    );
  });

  test('one speaker says the words, the numbers and the letter sounds', () => {
    const speakers = new Set(Object.keys(records).map((key) => records[key].speaker));
    expect([...speakers]).toEqual([expect.stringMatching(/\w/)]);
  });
});
