import { memo, useState, type ReactElement } from 'react';
import Animated, { css } from 'react-native-reanimated';

import { colours } from '@/constants/theme';
import { Piece } from '@/toykit/pieces/Piece';
import { things } from '@/toykit/pieces/things';
import { orderOf } from '@/toykit/stage/layers';
import { TOP_BAR, useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { distance, least, rectAround, type Point } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';
import { useTimers } from '@/utils/timers';

const SIZE = 42;
const BUZZ_MS = 900;
const LICK_MS = 200;
const AWAY_MS = 2600;

const FLICK = css.keyframes({
  from: { transform: [{ scaleX: 0 }] },
  '50%': { transform: [{ scaleX: 1 }] },
  to: { transform: [{ scaleX: 0 }] },
});

function Tongue({ mouth, fly }: { mouth: Point; fly: Point }): ReactElement {
  const length = distance(mouth, fly);
  const box = useStage().toWindow(rectAround(mouth, 2 * length, 8));
  const rotate = `${Math.atan2(fly.y - mouth.y, fly.x - mouth.x)}rad`;
  const zIndex = orderOf('over');
  return (
    <Animated.View
      testID="tongue"
      style={[placedAt(box), { zIndex, alignItems: 'flex-end', transform: [{ rotate }] }]}
    >
      <Animated.View
        style={{
          width: '50%',
          height: '100%',
          borderRadius: box.height,
          backgroundColor: colours.coral,
          transformOrigin: 'left',
          animationName: FLICK,
          animationDuration: 2 * LICK_MS,
          animationFillMode: 'both',
        }}
      />
    </Animated.View>
  );
}

interface FlyProps {
  /** Gives the mouths of the frogs that are sitting still and awake. */
  mouths: { readonly current: () => Point[] };
}

type Flight = 'hovering' | 'buzzing' | 'licked' | 'caught' | 'away';

const NEXT: Record<Flight, [next: Flight, afterMs: number] | null> = {
  hovering: null,
  buzzing: ['licked', BUZZ_MS],
  licked: ['caught', LICK_MS],
  caught: ['away', LICK_MS],
  away: ['hovering', AWAY_MS],
};

/** Touched, it buzzes down to a frog, who catches it. Another soon flies in. */
export const Fly = memo(function Fly({ mouths }: FlyProps): ReactElement | null {
  const stage = useStage();
  const perch = { x: stage.pick(stage.width - 40, stage.width / 2), y: TOP_BAR + 32 };
  const { voice } = usePlay();
  const timers = useTimers();
  const [flight, setFlight] = useState<Flight>('hovering');
  const [mouth, setMouth] = useState<Point>();
  const within = mouth
    ? { x: (mouth.x * 2 + perch.x) / 3, y: Math.max(TOP_BAR, mouth.y - 96) }
    : perch;

  const goOn = (to: Flight): void => {
    setFlight(to);
    if (to === 'licked') voice.sound('slurp');
    const next = NEXT[to];
    if (next) timers.after(next[1], () => goOn(next[0]), 'fly');
  };

  const places: Record<Exclude<Flight, 'away'>, Point> = {
    hovering: perch,
    buzzing: within,
    licked: within,
    caught: mouth ?? perch,
  };
  if (flight === 'away') return null;
  return (
    <>
      {mouth && (flight === 'licked' || flight === 'caught') && (
        <Tongue mouth={mouth} fly={within} />
      )}
      <Piece
        name="fly"
        word="fly"
        sound="buzz"
        art={things.fly}
        at={places[flight]}
        from={mouth && { x: stage.bleed.x + stage.bleed.width + SIZE, y: perch.y }}
        size={SIZE}
        layer={flight === 'hovering' ? 'far' : 'air'}
        gait="drift"
        travelMs={flight === 'caught' ? LICK_MS : BUZZ_MS}
        idle="float"
        reaction="wiggle"
        disabled={flight !== 'hovering'}
        onTouch={() => {
          const nearest = least(mouths.current(), (point) => distance(point, perch));
          setMouth(nearest);
          if (nearest) goOn('buzzing');
        }}
      />
    </>
  );
});
