import { memo, useEffect, useState, type Dispatch, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { SoundName } from '@/assets/sounds';
import { colours } from '@/constants/theme';
import { Piece } from '@/toykit/pieces/Piece';
import { things } from '@/toykit/pieces/things';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset, type Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

import { FrogLook, type Mood } from './FrogLook';
import { placeUnder, sizeOf, SWAY_SHARE, type PondLayout } from './layout';
import type { FrogWeight, Move, Swimmer } from './pond';
import { Spots } from './Spots';
import type { Gaze } from './useGaze';

const FLIGHT_MS = { leaping: 480, dropping: 200, sitting: 240, held: 0 };
const VISITOR_SOUNDS = { duck: 'duck', turtle: 'bubble', snail: 'boing' } as const;

function soundOf({ species, weight }: Swimmer): SoundName {
  return species === 'frog' ? `croak_${weight as FrogWeight}` : VISITOR_SOUNDS[species];
}

function WeightBadge({ weight, lit }: { weight: number; lit?: number }): ReactElement {
  const radius = 17 * useStage().unit;
  const round: ViewStyle = { width: 2 * radius, height: 2 * radius, borderRadius: radius };
  return (
    <View testID="visitor-weight" style={[styles.badge, round]}>
      <Spots count={weight} lit={lit} centre={{ x: radius, y: radius }} radius={radius} />
    </View>
  );
}

interface SwimmerPieceProps {
  swimmer: Swimmer;
  index: number;
  /** Its seat, as two numbers so that an unmoved swimmer is not rendered again. */
  x: number;
  y: number;
  mood: Mood;
  litSpot?: number;
  layout: PondLayout;
  sway: SharedValue<Point>;
  gaze: Gaze;
  dispatch: Dispatch<Move>;
}

/** A frog or the visitor: it is dragged or leaps, and its weight counts once it has landed. */
export const SwimmerPiece = memo(function SwimmerPiece(props: SwimmerPieceProps): ReactElement {
  const { swimmer, index, x, y, mood, litSpot, layout, sway, gaze, dispatch } = props;
  const { id, species, weight, weightShows, place, doing, turn } = swimmer;
  const { voice, sparks, pack } = usePlay();
  const timers = useTimers();
  const [landings, setLandings] = useState(0);
  const seat = { x, y };
  const size = sizeOf(swimmer, layout);
  const feet = useLatest(offset(seat, 0, size * 0.3));
  const inTheAir = doing === 'leaping' || doing === 'dropping';

  useEffect(() => {
    if (!inTheAir) return undefined;
    timers.after(FLIGHT_MS[doing], () => {
      dispatch({ type: 'land', id });
      setLandings((count) => count + 1);
      voice.sound(place === 'water' ? 'splash' : 'drop');
      if (place === 'water')
        sparks.burst(feet.current, { colour: colours.sky, count: 7, size: 11 });
    });
    return () => timers.clear();
  }, [inTheAir, doing, place, turn, id, dispatch, feet, timers, voice, sparks]);

  const isFrog = species === 'frog';
  const name = pack.text(species);
  return (
    <Piece
      name={isFrog ? id : `visitor-${species}`}
      label={weightShows ? `${name}, ${pack.text(`number_${weight}`)}` : name}
      word={isFrog ? undefined : species}
      sound={soundOf(swimmer)}
      art={isFrog ? undefined : things[species]}
      at={seat}
      size={size}
      height={size * 0.96}
      layer={inTheAir || litSpot !== undefined ? 2 : 1}
      gait={doing === 'leaping' ? 'leap' : 'glide'}
      travelMs={FLIGHT_MS[doing]}
      sway={sway}
      swayShare={SWAY_SHARE[place]}
      idle="breathe"
      reaction={mood === 'singing' ? 'hop' : 'squash'}
      cue={landings + (mood === 'singing' ? 0.5 : 0)}
      onTouch={gaze.watch}
      onDrag={gaze.watch}
      onHeld={(held) => dispatch({ type: held ? 'lift' : 'letGo', id })}
      onTap={() => dispatch({ type: 'tap', id })}
      onDrop={(point) => dispatch({ type: 'drop', id, place: placeUnder(point, layout) })}
    >
      {isFrog ? (
        <FrogLook
          {...{ index, weight, size, litSpot, ...seat }}
          mood={doing === 'held' || doing === 'leaping' ? 'dangling' : mood}
          gaze={gaze.target}
        />
      ) : (
        weightShows && <WeightBadge weight={weight} lit={litSpot} />
      )}
    </Piece>
  );
});

const styles = StyleSheet.create({
  badge: { marginTop: '14%', marginLeft: '20%', backgroundColor: colours.card },
});
