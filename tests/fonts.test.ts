/** @jest-environment node */
import { TextDecoder } from 'node:util';

import { charactersFor } from '../tools/fonts/characters';
import { FACES } from '../tools/fonts/faces';

// Expo's decoder knows only UTF-8, and a font's tables need others.
global.TextDecoder = TextDecoder;
const { openSync } = jest.requireActual('fontkit');

describe.each(Object.entries(FACES))('the %s font', (name, face) => {
  const font = openSync(`assets/fonts/${name}.ttf`);
  const lacking = (text) =>
    [...new Set(text)].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));

  it('has every character of its words, sounds and cards (or run `npm run fonts`)', () => {
    expect(lacking(charactersFor(face))).toEqual([]);
  });

  it('does not carry the name of the font it was cut from', () => {
    expect([font.familyName, font.postscriptName]).toEqual([`ToyRoom-${name}`, `ToyRoom-${name}`]);
    expect(font.copyright).toMatch(/copyright/i);
  });
});
