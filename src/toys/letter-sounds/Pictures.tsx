import type { ReactElement } from 'react';
import Animated, { css } from 'react-native-reanimated';

import type { LetterCard, CardPicture } from '@/i18n/alphabets/alphabet';
import type { Reaction } from '@/toykit/motion/reaction';
import { Piece } from '@/toykit/pieces/Piece';
import { Writing } from '@/toykit/pieces/Writing';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset, rectAround } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { CAPTION_HEIGHT, picturePlaces, type Layout } from './layout';
import { MarkedWord } from './MarkedWord';
import { pictureOf } from './pictureOf';

const REACTIONS: Reaction[] = ['hop', 'wiggle', 'squash'];
const LARGEST_TEXT = 26;
const LATIN_LETTER_WIDTH = 0.58;

interface PicturesProps {
  card: LetterCard;
  layout: Layout;
  /** They all move whenever this changes. */
  cheers: number;
}

/** The things that begin with a card's sound. They come out from behind the board. */
export function Pictures({ card, layout, cheers }: PicturesProps): ReactElement[] {
  const stage = useStage();
  const { voice, pack } = usePlay();
  const letterWidth = pack.script === 'latin' ? LATIN_LETTER_WIDTH : 1.05;

  const say = ({ sound, word, caption }: CardPicture): void => {
    const marked = <MarkedWord caption={caption} />;
    // Where the word is only the sound, as 水 is, saying both would be a stammer.
    const lead = sound && (caption[0] || caption[2]) ? [sound] : [];
    voice.say(...[...lead, word].map((clip) => ({ word: clip, caption: marked })));
  };

  return picturePlaces(layout, card.pictures.length, stage.wide).flatMap((place, index) => {
    const picture = card.pictures[index];
    if (!picture) return [];
    const { at, from, size, width } = place;
    const text = picture.caption.join('');
    const below = rectAround(offset(at, 0, (size + CAPTION_HEIGHT) / 2), 2 * width, CAPTION_HEIGHT);
    return [
      <Piece
        key={index}
        name={`picture-${index}`}
        label={text}
        art={pictureOf(picture.word)}
        {...{ at, from, size }}
        travelMs={420 + index * 140}
        reaction={REACTIONS[index]}
        cue={cheers}
        idle="breathe"
        onTouch={() => say(picture)}
      />,
      <Animated.View
        key={picture.word}
        testID={`word-${index}`}
        style={[placedAt(stage.toWindow(below)), animations.appear]}
        aria-hidden
      >
        <Writing size={Math.min(LARGEST_TEXT, width / (text.length * letterWidth))}>
          <MarkedWord caption={picture.caption} />
        </Writing>
      </Animated.View>,
    ];
  });
}

const animations = css.create({
  appear: {
    animationName: css.keyframes({ from: { opacity: 0 }, '50%': { opacity: 0 } }),
    animationDuration: 600,
  },
});
