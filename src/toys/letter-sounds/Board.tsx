import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { lettersArt } from '@/assets/art/letters';
import { Picture } from '@/components/common/Picture';
import type { LetterCard } from '@/i18n/alphabets/alphabet';
import { assistiveButton } from '@/touch/assistive';
import { Sprite } from '@/toykit/pieces/Sprite';
import { useStage } from '@/toykit/stage/stage';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { centreOf, offset, type Point } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';
import { useTimers } from '@/utils/timers';

import { Face } from './Face';
import { GrowingStrokes, TURNING_MS } from './GrowingStrokes';
import { GuideDot } from './GuideDot';
import { FACE, type Layout } from './layout';
import { Letter } from './Letter';
import { Origin } from './Origin';
import { BOARD } from './strokes/glyph';
import { FINGER_WIDTH } from './tracing';
import { useTracer } from './useTracer';

const LAYING_MS = 320;
const FIRST_HINT_MS = 650;
const ROOM_FOR_PINYIN = 18;

interface BoardProps {
  card: LetterCard;
  /** Its place in the tray. */
  from?: Point;
  layout: Layout;
  onWake: () => void;
}

/** The card laid large, to be traced. Give each laying its own key. */
export function Board({ card, from, layout, onWake }: BoardProps): ReactElement {
  const stage = useStage();
  const timers = useTimers();
  const { board, scale } = layout;
  const zoom = scale * stage.unit;
  const middle = offset(centreOf(board), 0, card.pinyin ? -ROOM_FOR_PINYIN * scale : 0);
  const { tracer, dances, isSpeaking } = useTracer(card, middle, onWake);
  const isAwake = useStore(tracer.state, (state) => state.isAwake);
  const [isTurning, setTurning] = useState(card.origin !== undefined);

  useEffect(() => {
    const turningMs = card.origin ? TURNING_MS : 0;
    timers.after(turningMs, () => setTurning(false));
    tracer.hintAfter(turningMs + FIRST_HINT_MS);
  }, [card, timers, tracer]);

  const onBoard = ({ x, y }: Point): Point => ({
    x: BOARD / 2 + (x - middle.x) / scale,
    y: BOARD / 2 + (y - middle.y) / scale,
  });
  useStageTarget({
    box: () => board,
    shared: true,
    // Pictures hide behind the board, and must not be touched through it.
    layer: 1,
    press: (finger) => {
      setTurning(false);
      const grip = tracer.press(onBoard(finger), FINGER_WIDTH / zoom);
      return { move: (point) => grip.move?.(onBoard(point)) };
    },
  });

  const arrival = { from, travelMs: LAYING_MS };
  const growth = from && animations.grow;
  return (
    <>
      <View
        testID="piece-board"
        style={placedAt(stage.toWindow(board))}
        {...assistiveButton(card.text, () => tracer.traceNextStroke())}
      />
      <Sprite
        {...arrival}
        at={centreOf(board)}
        size={FACE.width * scale}
        height={FACE.height * scale}
        layer={2}
      >
        <Animated.View style={growth}>
          <Picture art={lettersArt[`face_${card.kind}`]} width={FACE.width * zoom} />
        </Animated.View>
      </Sprite>
      {card.origin && (
        <Origin
          picture={card.origin}
          pinyin={card.pinyin}
          {...{ layout, middle }}
          isLarge={isTurning}
          cue={dances}
        />
      )}
      <Sprite
        {...arrival}
        at={middle}
        size={BOARD * scale}
        layer={4}
        reaction={dances % 2 ? 'squash' : 'wiggle'}
        cue={dances}
      >
        <Animated.View testID="letter" style={[StyleSheet.absoluteFill, growth]} aria-hidden>
          {isTurning ? <GrowingStrokes glyph={tracer.glyph} /> : <Letter tracer={tracer} />}
          {isAwake && <Face glyph={tracer.glyph} {...{ zoom, isSpeaking }} />}
          <GuideDot tracer={tracer} zoom={zoom} />
        </Animated.View>
      </Sprite>
    </>
  );
}

const animations = css.create({
  grow: {
    animationName: css.keyframes({ from: { transform: [{ scale: 0.22 }] } }),
    animationDuration: LAYING_MS,
    animationTimingFunction: 'ease-out',
  },
});
