import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { Picture } from '@/components/common/Picture';
import type { LetterCard } from '@/i18n/alphabets/alphabet';
import { Writing } from '@/toykit/pieces/Writing';
import { useStage } from '@/toykit/stage/stage';
import { rectAround, type Rect } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { GROWING_MS, GrowingStrokes, PICTURE_ALONE_MS } from './GrowingStrokes';
import { FACE } from './layout';
import { pictureOf } from './pictureOf';
import type { Glyph } from './strokes/glyph';

/** In board units. */
const SMALL = 52;
const CORNER = 16;
const FOOT = FACE.height - 38;
const LARGE_SHARE = 0.9;

interface TurningProps {
  picture: string;
  glyph: Glyph;
  /** The character's square on the card, in points. */
  box: Rect;
}

/** The picture that a character came from, melting into its strokes. */
export function Turning({ picture, glyph, box }: TurningProps): ReactElement {
  const art = pictureOf(picture);
  return (
    <View testID="origin-large" style={placedAt(box)}>
      <Animated.View style={animations.melt}>
        {art && <Picture art={art} width={LARGE_SHARE * box.width} />}
      </Animated.View>
      <GrowingStrokes glyph={glyph} />
    </View>
  );
}

interface OriginProps {
  card: LetterCard;
  /** Points to a board unit. */
  zoom: number;
}

/** The foot of a Chinese card: the same picture, small, and the pinyin. */
export const Origin = memo(function Origin({ card, zoom }: OriginProps): ReactElement {
  const { unit } = useStage();
  const art = pictureOf(card.origin ?? '');
  const foot = { x: (FACE.width / 2) * zoom, y: FOOT * zoom };
  const [left, top] = [CORNER * zoom, (FOOT - SMALL / 2) * zoom];
  return (
    <>
      {art && (
        <Picture art={art} width={SMALL * zoom} placing={{ position: 'absolute', left, top }} />
      )}
      <View testID="pinyin" style={placedAt(rectAround(foot, 140 * zoom, 40 * zoom))}>
        <Writing size={(24 * zoom) / unit} script="latin">
          {card.pinyin}
        </Writing>
      </View>
    </>
  );
});

const animations = css.create({
  melt: {
    animationName: css.keyframes({ to: { opacity: 0.08 } }),
    animationDelay: PICTURE_ALONE_MS,
    animationDuration: GROWING_MS,
    animationFillMode: 'forwards',
  },
});
