import type { BuiltWord } from '@/i18n/spellings/spelling';
import { fields, orNull, text } from '@/rules/shape';
import type { MemoryShape } from '@/toykit/memory/memory';

import { textsIn, type Table } from './building';

/** A word that was put away unfinished, and the text in each of its slots. */
export interface Begun {
  word: string;
  standing: (string | null)[];
}

/** What the toy remembers of one child in one language. */
export interface Progress {
  /** The word on the table, unless it is finished. */
  current: string | null;
  built: readonly string[];
  /** The latest first. */
  begun: readonly Begun[];
}

const listed = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

const isBegun = fields<Begun>({
  word: text,
  standing: (value): value is Begun['standing'] =>
    Array.isArray(value) && value.every(orNull(text)),
});

export const PROGRESS: MemoryShape<Progress> = {
  version: 1,
  forEachLanguage: true,
  read: (stored) => {
    const { current, built, begun }: Record<string, unknown> = Object(stored);
    return {
      current: text(current) ? current : null,
      built: listed(built).filter(text),
      begun: listed(begun).filter(isBegun),
    };
  },
};

/** Takes in how the table stands, and the word that it spells if it is whole. */
export function noting({ built, begun }: Progress, table: Table, spelt?: BuiltWord): Progress {
  const { word } = table.word;
  const others = begun.filter((one) => one.word !== word && one.word !== spelt?.word);
  if (spelt) return { current: null, built: [...new Set([...built, spelt.word])], begun: others };
  const standing = textsIn(table);
  return {
    current: word,
    built,
    begun: standing.some(Boolean) ? [{ word, standing }, ...others] : others,
  };
}

/** A word not yet built, from the grade that the child has reached. It is never `after` itself. */
export function nextWord(
  words: readonly BuiltWord[],
  built: readonly string[],
  toMoveOn: number,
  after?: BuiltWord,
): BuiltWord {
  const isBuilt = ({ word }: BuiltWord): boolean => built.includes(word);
  const grades = words.filter(isBuilt).map(({ grade }) => grade);
  const passed = grades.filter((grade) => grades.filter((one) => one === grade).length >= toMoveOn);
  const reached = Math.min(Math.max(-1, ...passed) + 1, words.at(-1)?.grade ?? 0);

  const from = after ? words.indexOf(after) : -1;
  const coming = [...words.slice(from + 1), ...words.slice(0, Math.max(from, 0))];
  const fresh = coming.filter((word) => !isBuilt(word));
  const next = fresh.find(({ grade }) => grade === reached) ?? fresh[0] ?? coming[0];
  if (!next) throw new Error('There is no other word to build.');
  return next;
}
