import type { PlayText } from '@/i18n/playWords';
import type { Line } from '@/toykit/speech/voice';

import { loadOn, shownTotal, sittingOn, type Pond, type Side } from './pond';
import { HIGHEST_SPOKEN, type Remark } from './remarks';

/** Long enough for a child to say the total first. */
const PAUSE_MS = 450;

export interface CountedSpot {
  id: string;
  spot: number;
}

export function numberLine(count: number): Line {
  return count > HIGHEST_SPOKEN ? { caption: `${count}` } : { word: `number_${count}` };
}

/** "Two and one… three", with a caption that grows word by word. */
function sumLines(terms: number[], total: number, text: PlayText): Line[] {
  const words = terms
    .flatMap((term) => [term < 0 ? 'take_away' : 'and', `number_${Math.abs(term)}`])
    .slice(1);
  const upTo = (last: number): string =>
    words
      .slice(0, last + 1)
      .map(text)
      .join(' ');
  const asked = `${upTo(words.length)}…`;
  return [
    ...words.map((word, index): Line => ({ word, caption: upTo(index) })),
    { caption: asked, ms: PAUSE_MS },
    { word: `number_${total}`, caption: `${asked} ${text(`number_${total}`)}` },
  ];
}

export function linesFor({ sum, total, word }: Remark, text: PlayText): Line[] {
  const verdict = word ? [{ word }] : [];
  if (total === undefined) return verdict;
  return [...(sum ? sumLines(sum, total, text) : [numberLine(total)]), ...verdict];
}

/** Counts a pad's spots one by one, then names what has none to count. */
export function countOn(pond: Pond, side: Side, onSpot: (spot: CountedSpot) => void): Line[] {
  const sitting = sittingOn(pond, side);
  const known = sitting.filter((rider) => rider.known);
  const numbers = known
    .flatMap(({ id, weight }) => Array.from({ length: weight }, (_, spot) => ({ id, spot })))
    .map((spot, index): Line => ({ ...numberLine(index + 1), onStart: () => onSpot(spot) }));
  const hidden = sitting.filter((rider) => !rider.known).map(({ kind }): Line => ({ word: kind }));
  const pulled = known.some(({ weight }) => weight < 0);

  if (pulled && numbers.length === 0) return [{ word: 'pulls_up' }, ...hidden];
  if (pulled) {
    const rest = shownTotal(pond, side) === null ? hidden : [numberLine(loadOn(pond, side))];
    return [...numbers, { word: 'take_away' }, numberLine(1), ...rest];
  }
  return numbers.length + hidden.length > 0 ? [...numbers, ...hidden] : [numberLine(0)];
}
