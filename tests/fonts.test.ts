/** @jest-environment node */
import { readdirSync, readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import { charactersFor } from '../tools/fonts/characters';
import { FACES } from '../tools/fonts/faces';

// Expo's decoder knows only UTF-8, and a font's tables need others.
global.TextDecoder = TextDecoder;
const { openSync } = jest.requireActual('fontkit');

const open = (name) => openSync(`assets/fonts/${name}.ttf`);
const lacking = (name, text) => {
  const font = open(name);
  return [...new Set(text)].filter((letter) => !font.hasGlyphForCodePoint(letter.codePointAt(0)));
};

const SCHOOLBOOK = Object.keys(FACES).filter((name) => FACES[name].languages.length > 0);
const MENU = Object.keys(FACES).filter((name) => !SCHOOLBOOK.includes(name));

it.each(Object.keys(FACES))('the %s font has lost the name that it was cut from', (name) => {
  const font = open(name);
  expect([font.familyName, font.postscriptName]).toEqual([`ToyRoom-${name}`, `ToyRoom-${name}`]);
  expect(font.copyright).toMatch(/copyright/i);
});

it.each(SCHOOLBOOK)('the %s font has all its words and cards (or run `npm run fonts`)', (name) => {
  expect(lacking(name, charactersFor(FACES[name]))).toEqual([]);
});

it('the schoolbook Latin font has a capital for every letter', () => {
  const letters = 'abcdefghijklmnopqrstuvwxyzáàâãäçéèêëíîïñóôõöœúùûü';
  expect(lacking('latin', letters.toUpperCase())).toEqual([]);
});

it('iOS clips no schoolbook Latin letter in a line 1.35 ems high', () => {
  const font = open('latin');
  // iOS keeps the whole descent, and the letters get what is left of the line.
  const headroom = Math.min(font.ascent, 1.35 * font.unitsPerEm + font.descent);
  const clipped = charactersFor(FACES.latin).filter((letter) => {
    const { minY, maxY } = font.glyphForCodePoint(letter.codePointAt(0)).bbox;
    return maxY > headroom || minY < font.descent;
  });
  expect(clipped).toEqual([]);
});

it.each(MENU)('the %s font has every character of the menus in Latin letters', (name) => {
  const menus = readdirSync('src/i18n/menus', { recursive: true })
    .filter((file) => /\b(en|pt|es|fr|de)\.json$/.test(file))
    .map((file) => readFileSync(`src/i18n/menus/${file}`, 'utf8').replace(/\s/g, ' '));
  expect(lacking(name, menus.join(''))).toEqual([]);
});
