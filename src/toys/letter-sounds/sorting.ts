// The rules of the sound baskets.
import type { Alphabet, CardPicture, LetterCard } from '@/i18n/alphabets/alphabet';

import { cardsOf, setIndexOf, type Reader } from './cards';

const THREE_BASKETS_FROM_MONTHS = 48;
const MORE_PICTURES_FROM_MONTHS = 36;

/** A picture to put away. */
export interface Find {
  /** The key of its drawing. */
  art: string;
  said: CardPicture;
  /** The index of its own basket. */
  basket: number;
}

export interface Round {
  baskets: LetterCard[];
  finds: Find[];
  /** The indexes of the finds that are in their baskets, in the order they went in. */
  sorted: number[];
}

type Drawn = Omit<Find, 'basket'>;

export function shuffled<Item>(items: readonly Item[], chance: () => number): Item[] {
  return items
    .map((item) => ({ item, lot: chance() }))
    .sort((one, other) => one.lot - other.lot)
    .map(({ item }) => item);
}

/** The pictures that a card's sound begins. A character has the one it came from, and its words. */
function drawnFor({ text, sound, origin, pictures }: LetterCard): Drawn[] {
  if (!sound) return [];
  const words = pictures.map((said) => ({ art: said.word, said }));
  if (!origin) return words.every(({ said }) => said.caption[0] === '') ? words : [];
  const itself: Drawn = { art: origin, said: { word: sound, caption: ['', text, ''], sound } };
  return [itself, ...words.filter(({ art }) => art !== origin)];
}

/** Leaves out what could go in another basket too: 사과 beside ㅏ, or 火车 beside 车. */
function onlyFor(card: LetterCard, baskets: readonly LetterCard[]): Drawn[] {
  const others = baskets.filter((other) => other !== card);
  const isShared = ({ art, said: { caption } }: Drawn, other: LetterCard): boolean => {
    const heard = card.origin ? caption.join('') : caption[1];
    return (
      heard.toLowerCase().normalize('NFKD').includes(other.text.normalize('NFKD')) ||
      drawnFor(other).some((theirs) => theirs.art === art)
    );
  };
  return drawnFor(card).filter((drawn) => !others.some((other) => isShared(drawn, other)));
}

export function soundAlike({ alike }: Alphabet, one: LetterCard, other: LetterCard): boolean {
  return (
    one.sound === other.sound ||
    alike.some((group) => group.includes(one.text) && group.includes(other.text))
  );
}

/** The first `count` cards, in the order given, that can stand together. */
function firstToFit(
  alphabet: Alphabet,
  cards: readonly LetterCard[],
  count: number,
  taken: LetterCard[] = [],
): LetterCard[] | undefined {
  if (taken.length === count) return taken;
  for (const [index, card] of cards.entries()) {
    const baskets = [...taken, card];
    const fits =
      !taken.some((other) => soundAlike(alphabet, card, other)) &&
      baskets.every((basket) => onlyFor(basket, baskets).length > 0);
    const found = fits && firstToFit(alphabet, cards.slice(index + 1), count, baskets);
    if (found) return found;
  }
  return undefined;
}

/**
 * Sets out baskets for cards that the child has met, the earlier in `met` the likelier. If too few
 * of those can stand together, the tray's set and then the teaching order make up the number.
 */
export function deal(reader: Reader, met: readonly string[], chance: () => number): Round {
  const { alphabet, ageMonths } = reader;
  const count = ageMonths >= THREE_BASKETS_FROM_MONTHS ? 3 : 2;
  const each = count === 2 && ageMonths >= MORE_PICTURES_FROM_MONTHS ? 3 : 2;
  const known = cardsOf(alphabet, [...new Set(met)]);
  const beside = known.flatMap((card) => alphabet.sets[setIndexOf(alphabet, card)] ?? []);
  const chosen =
    firstToFit(alphabet, known, count) ??
    firstToFit(
      alphabet,
      cardsOf(alphabet, [...new Set([...met, ...beside, ...alphabet.sets.flat()])]),
      count,
    );

  const baskets = shuffled(chosen ?? [], chance);
  const finds = baskets.flatMap((card, basket) => {
    const drawn = onlyFor(card, baskets);
    // The picture that a character came from is always there.
    const taken = (card.origin ? drawn : shuffled(drawn, chance)).slice(0, each);
    return taken.map((find) => ({ ...find, basket }));
  });
  return { baskets, finds: shuffled(finds, chance), sorted: [] };
}

/** Only its own basket keeps a picture. */
export function put(round: Round, find: number, basket: number): Round {
  const stays = round.finds[find]?.basket === basket && !round.sorted.includes(find);
  return stays ? { ...round, sorted: [...round.sorted, find] } : round;
}

export function isSorted({ finds, sorted }: Round): boolean {
  return sorted.length === finds.length;
}

export function isUnderWay(round: Round): boolean {
  return round.sorted.length > 0 && !isSorted(round);
}
