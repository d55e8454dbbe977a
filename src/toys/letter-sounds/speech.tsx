import type { CardPicture } from '@/i18n/alphabets/alphabet';
import type { Line } from '@/toykit/speech/voice';

import type { Laid } from './cards';
import { MarkedWord } from './MarkedWord';

/** What the caption has between the home button and the corner button, in stage units. */
const CAPTION_ROOM = 156;

function lineOf(clip: string | undefined, { caption }: CardPicture): Line {
  return { word: clip, caption: <MarkedWord caption={caption} room={CAPTION_ROOM} /> };
}

export function firstSoundOf(picture: CardPicture): Line {
  return lineOf(picture.sound, picture);
}

export function wordOf(picture: CardPicture): Line {
  return lineOf(picture.word, picture);
}

/** A picture's sound, then its word. Where the word is only the sound, as 水 is, both would be a stammer. */
export function pictureLines(picture: CardPicture): Line[] {
  const [before, , after] = picture.caption;
  const hasLead = picture.sound && (before || after);
  return hasLead ? [firstSoundOf(picture), wordOf(picture)] : [wordOf(picture)];
}

/** A card's sound, never its name. A silent letter keeps quiet, then a word shows that it is. */
export function cardLines({ card: { sound, pictures }, written: caption }: Laid): Line[] {
  return sound ? [{ word: sound, caption }] : [{ caption }, ...pictures.slice(0, 1).map(wordOf)];
}

/** The same lines, with something that happens as the first begins. */
export function beginning(lines: Line[], onStart: () => void): Line[] {
  return lines.map((line, index) => (index === 0 ? { ...line, onStart } : line));
}
