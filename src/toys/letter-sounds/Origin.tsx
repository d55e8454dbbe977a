import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { Picture } from '@/components/common/Picture';
import { Writing } from '@/toykit/pieces/Writing';
import { useStage } from '@/toykit/stage/stage';
import { rectAround } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { GROWING_MS, PICTURE_ALONE_MS } from './GrowingStrokes';
import { FACE } from './layout';
import { pictureOf } from './pictureOf';

/** In board units. */
const LARGE = 240;
const SMALL = 52;
const FOOT = FACE.height - 38;

interface OriginProps {
  picture: string;
  pinyin?: string;
  /** Points to a board unit. */
  zoom: number;
  /** How far down the card the middle of the character is, in board units. */
  middle: number;
  isLarge: boolean;
}

/** The picture that a character came from. It melts into the strokes, then returns by the pinyin. */
export function Origin({ picture, pinyin, zoom, middle, isLarge }: OriginProps): ReactElement {
  const { unit } = useStage();
  const art = pictureOf(picture);
  const size = (isLarge ? LARGE : SMALL) * zoom;
  const [x, y] = isLarge ? [FACE.width / 2, middle] : [FACE.width - FOOT + SMALL / 2 + 10, FOOT];
  const foot = { x: (FACE.width / 2) * zoom, y: FOOT * zoom };

  return (
    <>
      <Animated.View
        key={size}
        testID={isLarge ? 'origin-large' : 'origin-small'}
        style={[
          placedAt(rectAround({ x: x * zoom, y: y * zoom }, size)),
          isLarge ? animations.melt : animations.appear,
        ]}
      >
        {art && <Picture art={art} width={size} />}
      </Animated.View>
      <View testID="pinyin" style={placedAt(rectAround(foot, 140 * zoom, 40 * zoom))}>
        <Writing size={(24 * zoom) / unit} script="latin">
          {pinyin}
        </Writing>
      </View>
    </>
  );
}

const animations = css.create({
  melt: {
    animationName: css.keyframes({ to: { opacity: 0.08 } }),
    animationDelay: PICTURE_ALONE_MS,
    animationDuration: GROWING_MS,
    animationFillMode: 'forwards',
  },
  appear: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ scale: 2 }] } }),
    animationDuration: 400,
  },
});
