import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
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
import { TURNING_MS } from './GrowingStrokes';
import { GuideDot } from './GuideDot';
import { FACE, type Layout } from './layout';
import { Letter } from './Letter';
import { Origin, Turning } from './Origin';
import { BOARD } from './strokes/glyph';
import { FINGER_WIDTH } from './tracing';
import { useTracer, type Surroundings } from './useTracer';
import type { Arrival } from './useWays';

const LAYING_MS = 320;
const DANCE_MS = 520;
const FIRST_HINT_MS = 900;
/** A letter makes room under itself for its pinyin or its other form. */
const OVER_A_FOOT = { size: 0.88, rise: 24 };
/** Only its size tells such a letter from its capital. */
const SMALL_TWIN = { size: 0.7, rise: 12 };
const TWINS = /^[cçoösuüvwxz]$/;
const ALONE = { size: 1, rise: 0 };

interface BoardProps extends Omit<Surroundings, 'toStage'> {
  laid: Laid;
  arrival?: Arrival;
  layout: Layout;
  hasFoot: boolean;
}

function flyingIn({ from, turn }: Arrival, to: Point, unit: number): CSSAnimationProperties {
  const [translateX, translateY] = [(from.x - to.x) * unit, (from.y - to.y) * unit];
  // It leans each way in turn, as the same keyframes twice would not play again.
  const rotate = turn % 2 ? '8deg' : '-8deg';
  return {
    animationName: {
      from: { transform: [{ translateX }, { translateY }, { rotate }, { scale: 0.22 }] },
    },
    animationDuration: LAYING_MS,
    animationTimingFunction: 'ease-out',
  };
}

/** The card laid large, to be traced. */
export const Board = memo(function Board(props: BoardProps): ReactElement {
  const { laid, arrival, layout, hasFoot, intent, onRide } = props;
  const { card, written } = laid;
  const { toWindow, unit } = useStage();
  const timers = useTimers();
  const { size, rise } = hasFoot ? (TWINS.test(written) ? SMALL_TWIN : OVER_A_FOOT) : ALONE;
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
  const [turned, setTurned] = useState<Laid>();
  const isTurning = card.origin !== undefined && turned !== laid;
  const flight = useMemo(
    () => arrival && flyingIn(arrival, centreOf(layout.board), unit),
    [arrival, layout, unit],
  );
  useEffect(() => {
    const turningMs = laid.card.origin ? TURNING_MS : 0;
    if (turningMs) timers.after(turningMs, () => setTurned(laid), 'turning');
    tracer.hintAfter(turningMs + FIRST_HINT_MS);
  }, [laid, timers, tracer]);

  useStageTarget({
    box: () => layout.board,
    shared: true,
    layer: orderOf('back'),
    press: (finger) => {
      if (isTurning) afterFrame(() => setTurned(laid));
      const grip = tracer.press(toBoard(finger), FINGER_WIDTH / (scale * unit));
      return { ...grip, move: (point) => grip.move?.(toBoard(point)) };
    },
  });
  const activate = (): void => {
    setTurned(laid);
    tracer.traceNextStroke();
  };

  const cardZoom = layout.scale * unit;
  const zoom = scale * unit;
  const face = rectAround(centre, FACE.width * layout.scale, FACE.height * layout.scale);
  const down = FACE.height / 2 - rise;
  const letter = rectAround({ x: (FACE.width / 2) * cardZoom, y: down * cardZoom }, BOARD * zoom);
  const dance = dances > 0 && (dances % 2 ? SQUASH : WIGGLE);
  return (
    <>
      <View
        testID="piece-board"
        style={placedAt(toWindow(layout.board))}
        {...assistiveButton(written, activate)}
      >
        <Picture art={lettersArt.frame} width={layout.board.width * unit} />
      </View>
      <Animated.View style={[placedAt(toWindow(face)), styles.face, flight]} aria-hidden>
        <Picture art={lettersArt[`face_${card.kind}`]} width={FACE.width * cardZoom} />
        {card.origin && <Origin card={card} zoom={cardZoom} />}
        <Animated.View
          testID="letter"
          style={[placedAt(letter), dance, isTurning && styles.unseen]}
        >
          <Letter tracer={tracer} />
          {isAwake && <Face glyph={tracer.glyph} {...{ zoom, isSpeaking }} />}
          <GuideDot tracer={tracer} zoom={zoom} />
        </Animated.View>
        {isTurning && card.origin && (
          <Turning key={written} picture={card.origin} glyph={tracer.glyph} box={letter} />
        )}
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create({ face: { pointerEvents: 'none' }, unseen: { opacity: 0 } });

const SQUASH: CSSAnimationProperties = {
  animationName: {
    '25%': { transform: [{ scaleX: 1.1 }, { scaleY: 0.88 }] },
    '60%': { transform: [{ scaleX: 0.96 }, { scaleY: 1.06 }] },
  },
  animationDuration: DANCE_MS,
};
const WIGGLE: CSSAnimationProperties = {
  animationName: {
    '25%': { transform: [{ rotate: '7deg' }] },
    '60%': { transform: [{ rotate: '-5deg' }] },
  },
  animationDuration: DANCE_MS,
};
