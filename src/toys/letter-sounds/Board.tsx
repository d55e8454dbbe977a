import { memo, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { css, type CSSAnimationProperties } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { lettersArt } from '@/assets/art/letters';
import { Picture } from '@/components/common/Picture';
import { assistiveButton } from '@/touch/assistive';
import { orderOf } from '@/toykit/stage/layers';
import { useStage } from '@/toykit/stage/stage';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { afterFrame } from '@/utils/afterFrame';
import { centreOf, offset, rectAround, type Point } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';
import { useTimers } from '@/utils/timers';

import type { Laid } from './cards';
import { Face } from './Face';
import { GrowingStrokes, TURNING_MS } from './GrowingStrokes';
import { GuideDot } from './GuideDot';
import { FACE, type Layout } from './layout';
import { Letter } from './Letter';
import { Origin } from './Origin';
import { BOARD } from './strokes/glyph';
import { FINGER_WIDTH } from './tracing';
import { useTracer, type Surroundings } from './useTracer';

const LAYING_MS = 320;
const FIRST_HINT_MS = 900;
/** A letter makes room under itself for its pinyin or its other form. */
const OVER_A_FOOT = { size: 0.88, rise: 24 };
const ALONE = { size: 1, rise: 0 };

interface BoardProps extends Omit<Surroundings, 'toStage'> {
  laid: Laid;
  /** Where the small card was. */
  from?: Point;
  layout: Layout;
  hasFoot: boolean;
}

function flyingIn(translateX: number, translateY: number): CSSAnimationProperties {
  return {
    animationName: { from: { transform: [{ translateX }, { translateY }, { scale: 0.22 }] } },
    animationDuration: LAYING_MS,
    animationTimingFunction: 'ease-out',
  };
}

/** The card laid large, to be traced. Give each letter its own key. */
export const Board = memo(function Board(props: BoardProps): ReactElement {
  const { laid, from, layout, hasFoot, intent, onRide } = props;
  const { card, written } = laid;
  const { toWindow, unit } = useStage();
  const timers = useTimers();
  const { size, rise } = hasFoot ? OVER_A_FOOT : ALONE;
  const centre = centreOf(layout.board);
  const middle = offset(centre, 0, -rise * layout.scale);
  const scale = layout.scale * size;
  const toStage = ({ x, y }: Point): Point =>
    offset(middle, (x - BOARD / 2) * scale, (y - BOARD / 2) * scale);
  const toBoard = ({ x, y }: Point): Point => ({
    x: BOARD / 2 + (x - middle.x) / scale,
    y: BOARD / 2 + (y - middle.y) / scale,
  });

  const { tracer, dances, isSpeaking } = useTracer(laid, { intent, toStage, onRide });
  const isAwake = useStore(tracer.state, (state) => state.isAwake);
  const [isTurning, setTurning] = useState(card.origin !== undefined);
  const [arrival] = useState(
    () => from && flyingIn((from.x - centre.x) * unit, (from.y - centre.y) * unit),
  );
  useEffect(() => {
    const turningMs = card.origin ? TURNING_MS : 0;
    if (card.origin) timers.after(turningMs, () => setTurning(false));
    tracer.hintAfter(turningMs + FIRST_HINT_MS);
  }, [card, timers, tracer]);

  useStageTarget({
    box: () => layout.board,
    shared: true,
    layer: orderOf('back'),
    press: (finger) => {
      if (isTurning) afterFrame(() => setTurning(false));
      const grip = tracer.press(toBoard(finger), FINGER_WIDTH / (scale * unit));
      return { ...grip, move: (point) => grip.move?.(toBoard(point)) };
    },
  });
  const activate = (): void => {
    setTurning(false);
    tracer.traceNextStroke();
  };

  const cardZoom = layout.scale * unit;
  const zoom = scale * unit;
  const face = rectAround(centre, FACE.width * layout.scale, FACE.height * layout.scale);
  const down = FACE.height / 2 - rise;
  const letter = rectAround({ x: (FACE.width / 2) * cardZoom, y: down * cardZoom }, BOARD * zoom);
  const dance = dances > 0 && (dances % 2 ? animations.squash : animations.wiggle);
  return (
    <>
      <View
        testID="piece-board"
        style={placedAt(toWindow(layout.board))}
        {...assistiveButton(written, activate)}
      >
        <Picture art={lettersArt.frame} width={layout.board.width * unit} />
      </View>
      <Animated.View style={[placedAt(toWindow(face)), arrival]} aria-hidden>
        <Picture art={lettersArt[`face_${card.kind}`]} width={FACE.width * cardZoom} />
        {card.origin && (
          <Origin
            picture={card.origin}
            pinyin={card.pinyin}
            zoom={cardZoom}
            middle={down}
            isLarge={isTurning}
          />
        )}
        <Animated.View testID="letter" style={[placedAt(letter), dance]}>
          {isTurning ? <GrowingStrokes glyph={tracer.glyph} /> : <Letter tracer={tracer} />}
          {isAwake && <Face glyph={tracer.glyph} {...{ zoom, isSpeaking }} />}
          {!isTurning && <GuideDot tracer={tracer} zoom={zoom} />}
        </Animated.View>
      </Animated.View>
    </>
  );
});

const animations = css.create({
  squash: {
    transformOrigin: '50% 90%',
    animationName: css.keyframes({
      '25%': { transform: [{ scaleX: 1.1 }, { scaleY: 0.88 }] },
      '60%': { transform: [{ scaleX: 0.96 }, { scaleY: 1.06 }] },
    }),
    animationDuration: 520,
  },
  wiggle: {
    animationName: css.keyframes({
      '25%': { transform: [{ rotate: '7deg' }] },
      '60%': { transform: [{ rotate: '-5deg' }] },
    }),
    animationDuration: 520,
  },
});
