import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { lettersArt } from '@/assets/art/letters';
import { Picture } from '@/components/common/Picture';
import { clamp, rectAround } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { crownOf } from './route';
import type { Glyph } from './strokes/glyph';

interface FaceProps {
  glyph: Glyph;
  /** Points to a board unit. */
  zoom: number;
  isSpeaking: boolean;
}

/** The eyes that open, and the mouth that speaks, on a letter that has woken. */
export function Face({ glyph, zoom, isSpeaking }: FaceProps): ReactElement {
  const { x, y } = crownOf(glyph);
  const size = clamp(glyph.pen * 2.1, 64, 96) * zoom;
  const box = rectAround({ x: x * zoom, y: y * zoom - size * 0.06 }, size);
  return (
    <Animated.View testID="letter-awake" style={[placedAt(box), animations.pop]}>
      <Picture art={isSpeaking ? lettersArt.mouth : lettersArt.smile} width={size} />
      <Animated.View style={[StyleSheet.absoluteFill, animations.blink]}>
        <Picture art={lettersArt.eyes} width={size} />
      </Animated.View>
    </Animated.View>
  );
}

const OPEN = { transform: [{ scaleY: 1 }] };
const SHUT = { transform: [{ scaleY: 0.1 }] };

const animations = css.create({
  pop: {
    animationName: css.keyframes({
      from: { transform: [{ scale: 0 }] },
      '65%': { transform: [{ scale: 1.2 }] },
    }),
    animationDuration: 320,
  },
  blink: {
    transformOrigin: '50% 30%',
    animationName: css.keyframes({
      from: SHUT,
      '6%': SHUT,
      '12%': OPEN,
      '56%': OPEN,
      '59%': SHUT,
      '62%': OPEN,
      to: OPEN,
    }),
    animationDuration: 3200,
  },
});
