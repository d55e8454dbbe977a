import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { alphabets } from '@/i18n/alphabets';
import { spellings } from '@/i18n/spellings';
import { LANGUAGES } from '@/rules/language';

const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name).replaceAll(path.sep, '/'));
const read = (file) => readFileSync(file, 'utf8');
const keysOf = (file) => Object.keys(JSON.parse(read(file)));
const stem = (file) => path.parse(file).name;
const codeUnder = (...folders) =>
  folders
    .flatMap(filesUnder)
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map(read)
    .join('\n');

const media = filesUnder('assets').filter((file) => /\.(mp3|webp|ttf)$/.test(file));
const toyCode = codeUnder('src/toys', 'src/toykit', 'src/components');
const readingOf = (language) => JSON.stringify([alphabets[language], spellings[language]]);

/** Written out, or built from a prefix as in `number_${total}`, or from a suffix. */
function isNamed(name, code) {
  const [, prefix] = /^(.+_)[a-z0-9]+$/.exec(name) ?? [];
  return new RegExp(`\\b${name}\\b`).test(code) || (!!prefix && code.includes(`${prefix}\${`));
}

test.each(LANGUAGES)('every %s word is used by a toy, a card or a word list', (language) => {
  const used = toyCode + readingOf(language);
  expect(keysOf(`src/i18n/play/${language}.json`).filter((word) => !isNamed(word, used))).toEqual(
    [],
  );
});

test.each(LANGUAGES)('the %s letter sounds are those that its cards and tiles use', (language) => {
  const used = new Set(readingOf(language).match(/\bsound_\w+/g));
  expect(keysOf(`src/i18n/phonics/${language}.json`).sort()).toEqual([...used].sort());
});

test('every index lists exactly the files beside it', () => {
  const listed = filesUnder('assets')
    .filter((file) => file.endsWith('/index.ts'))
    .flatMap((index) =>
      [...read(index).matchAll(/require\('\.\/(.+?)'\)/g)].map(
        ([, file]) => `${path.dirname(index)}/${file}`,
      ),
    );
  // The menu fonts are built into the app by app.json.
  const builtIn = (file) => read('app.json').includes(`"./${file}"`);
  expect(listed.sort()).toEqual(media.filter((file) => !builtIn(file)).sort());
});

test('every drawing is baked, and every picture has its drawing', () => {
  const inSet = (file) => `${path.basename(path.dirname(file))}/${stem(file)}`;
  const drawings = filesUnder('tools/art/drawings').filter((file) => file.endsWith('.svg'));
  expect(
    media
      .filter((file) => file.endsWith('.webp'))
      .map(inSet)
      .sort(),
  ).toEqual(drawings.map(inSet).sort());
});

test('every shared picture and every sound is used', () => {
  const code = [toyCode, codeUnder('src/rules'), ...LANGUAGES.map(readingOf)].join('\n');
  const shared = media.filter((file) =>
    /^assets\/(art\/creatures|art\/objects|sounds)\//.test(file),
  );
  expect(shared.filter((file) => !isNamed(stem(file), code))).toEqual([]);
});

test('every file has a credit, and every credit a file', () => {
  const credits = filesUnder('assets')
    .filter((file) => file.endsWith('/credits.json'))
    .flatMap((file) =>
      JSON.parse(read(file)).map((credit) => ({
        ...credit,
        files: `${path.dirname(file)}/${credit.files}`,
      })),
    );
  const all = filesUnder('assets');
  expect(media.filter((file) => !credits.some(({ files }) => file.startsWith(files)))).toEqual([]);
  expect(
    credits.filter(
      ({ files, source, licence }) =>
        !source || !licence || !all.some((file) => file.startsWith(files)),
    ),
  ).toEqual([]);
});

test('no two files share a name once Android has flattened their paths', () => {
  const flattened = media.map((file) => file.replace(/\.\w+$/, '').replaceAll('/', '_'));
  expect(flattened.filter((name) => !/^[a-z0-9_]+$/.test(name))).toEqual([]);
  expect(new Set(flattened).size).toBe(flattened.length);
});
