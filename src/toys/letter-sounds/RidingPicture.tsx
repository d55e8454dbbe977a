import { memo, useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { CardPicture } from '@/i18n/alphabets/alphabet';
import type { Reaction } from '@/toykit/motion/reaction';
import { Piece } from '@/toykit/pieces/Piece';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset, rectAround, type Point } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { CAPTION_HEIGHT, type PicturePlace } from './layout';
import { MarkedWord } from './MarkedWord';
import { pictureOf } from './pictureOf';
import { pictureLines } from './speech';

const LEAP_MS = 450;
const SLIDE_MS = 1350;
/** From the leap onto the letter until the leap home. */
export const RIDE_MS = LEAP_MS + SLIDE_MS + 100;
const REACTIONS: Reaction[] = ['hop', 'wiggle', 'squash'];
const STILL = { x: 0, y: 0 };
/** It goes the way the letter is written, which is the lesson, so Reduce Motion leaves it be. */
const STEADY = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface RidingPictureProps {
  picture: CardPicture;
  index: number;
  place: PicturePlace;
  /** While given, it leaps onto the letter and slides through these points. */
  slide?: readonly Point[];
  /** It moves whenever this changes. */
  cue: unknown;
}

/** A thing that begins with the card's sound, with its word under it. */
export const RidingPicture = memo(function RidingPicture(props: RidingPictureProps): ReactElement {
  const { picture, index, place, slide, cue } = props;
  const { at, size, width } = place;
  const stage = useStage();
  const { voice } = usePlay();
  const slid = useSharedValue(STILL);

  // It is bound for the slide's end, and sways there from its start.
  useLayoutEffect(() => {
    const end = slide?.at(-1);
    if (!slide || !end) return;
    const sways = slide.map(({ x, y }) => ({ x: x - end.x, y: y - end.y }));
    const steps = sways.map((sway, step) =>
      withTiming(sway, {
        duration: step === 0 ? LEAP_MS : SLIDE_MS / (slide.length - 1),
        ...STEADY,
      }),
    );
    slid.set(sways[0] ?? STILL);
    slid.set(withSequence(ReduceMotion.Never, ...steps));
  }, [slide, slid]);

  const below = rectAround(offset(at, 0, (size + CAPTION_HEIGHT) / 2), 2 * width, CAPTION_HEIGHT);
  return (
    <>
      <Piece
        name={`picture-${index}`}
        label={picture.caption.join('')}
        art={pictureOf(picture.word)}
        at={slide?.at(-1) ?? at}
        size={size}
        layer={slide ? 'air' : 'ground'}
        gait="leap"
        travelMs={LEAP_MS}
        sway={slid}
        swayShare={slide ? 1 : 0}
        swayRest={STILL}
        reaction={REACTIONS[index]}
        cue={cue}
        onTouch={() => voice.say(...pictureLines(picture))}
      />
      <View testID={`word-${index}`} style={placedAt(stage.toWindow(below))} aria-hidden>
        <MarkedWord caption={picture.caption} room={width} />
      </View>
    </>
  );
});
