import type { BuiltWord } from '@/i18n/spellings/spelling';

import { spellsByEar, wordsFor, wordsToMoveOn } from './ages';
import { layOut, wordSpelt, type Table } from './building';
import { nextWord, noting, type Progress } from './progress';
import { sparesFor } from './spares';

/** One child's play in one language. */
export interface Session {
  /** All that this child can build, from simple to hard. */
  words: readonly BuiltWord[];
  ageMonths: number;
  progress: Progress;
  table: Table;
  /** The word in the slots, once they hold one. */
  spelt?: BuiltWord;
}

type Player = Pick<Session, 'words' | 'ageMonths' | 'progress'>;

export function withTable({ words, ageMonths, progress }: Player, table: Table): Session {
  const spelt = wordSpelt(table, words);
  return { words, ageMonths, table, spelt, progress: noting(progress, table, spelt) };
}

/** Lays a word out, as it was left if it is unfinished. */
export function withWord(player: Player, word: BuiltWord, chance: number): Session {
  const spares = spellsByEar(player.ageMonths) ? sparesFor(word, player.words) : [];
  const begun = player.progress.begun.find((one) => one.word === word.word);
  return withTable(player, layOut(word, spares, chance, begun?.standing));
}

export function wordAfter({ words, ageMonths, progress }: Player, word?: BuiltWord): BuiltWord {
  return nextWord(words, progress.built, wordsToMoveOn(ageMonths), word);
}

/** Opens on the word that was left unfinished, or else on the next. */
export function resume(
  all: readonly BuiltWord[],
  ageMonths: number,
  progress: Progress,
  chance: number,
): Session {
  const player = { words: wordsFor(all, ageMonths), ageMonths, progress };
  const left = player.words.find(({ word }) => word === progress.current);
  return withWord(player, left ?? wordAfter(player), chance);
}

/** The word that was last put away unfinished. */
export function wordPutAway({ words, progress, table }: Session): BuiltWord | undefined {
  const begun = progress.begun.find(({ word }) => word !== table.word.word);
  return begun && words.find(({ word }) => word === begun.word);
}
