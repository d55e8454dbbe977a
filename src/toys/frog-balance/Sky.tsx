import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { colours } from '@/constants/theme';
import { Ground } from '@/toykit/pieces/Ground';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery, Sprite, stackingOf } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import type { Gaze } from './useGaze';

const DUSK_MS = 1400;
const SHOWER_MS = 1100;
const STARS = [
  [0.12, 0.24],
  [0.3, 0.34],
  [0.44, 0.14],
  [0.62, 0.3],
  [0.9, 0.33],
] as const;

function Cloud(): ReactElement {
  const stage = useStage();
  const timers = useTimers();
  const [raining, setRaining] = useState(false);
  const at = { x: stage.pick(84, 70), y: stage.pick(stage.height * 0.2, 140) };
  return (
    <>
      {raining &&
        [-26, 0, 26].map((across) => (
          <Sprite
            key={across}
            testID="raindrop"
            art={things.water}
            from={offset(at, across, 10)}
            at={offset(at, across, across ? 120 : 160)}
            size={18}
            gait="fall"
            travelMs={SHOWER_MS}
            layer={-1}
          />
        ))}
      <Piece
        name="cloud"
        word="cloud"
        sound="sprinkle"
        art={things.cloud}
        at={at}
        size={96}
        height={76}
        idle="float"
        reaction="squash"
        onTouch={() => {
          setRaining(true);
          timers.after(SHOWER_MS, () => setRaining(false), 'shower');
        }}
      />
    </>
  );
}

interface SkyProps {
  night: boolean;
  onNight: (night: boolean) => void;
  gaze: Gaze;
}

/** The sun sets at a touch and the moon comes up. A touch on the moon brings the morning. */
export const Sky = memo(function Sky({ night, onNight, gaze }: SkyProps): ReactElement {
  const stage = useStage();
  const { voice, sparks, pack } = usePlay();
  const high = { x: stage.width - 54, y: Math.max(52, stage.height * stage.pick(0.5, 0.1) - 268) };
  const zIndex = stackingOf({ at: high, size: 0, layer: -6 });

  return (
    <>
      <Ground
        name="sky"
        label={pack.text('cloud')}
        box={stage.bleed}
        layer={-1}
        onPress={(finger) => {
          voice.sound('tap');
          sparks.ripple(finger);
          gaze.watch(finger);
          return { move: gaze.watch };
        }}
      />
      <Animated.View
        style={[
          styles.night,
          {
            zIndex,
            opacity: night ? 0.62 : 0,
            transitionProperty: 'opacity',
            transitionDuration: DUSK_MS,
          },
        ]}
      />
      {night &&
        STARS.map(([across, down]) => (
          <Scenery
            key={across}
            art={things.star}
            at={stage.at(across, down)}
            size={24}
            idle="twinkle"
            layer={-5}
          />
        ))}
      {(['sun', 'moon'] as const).map((light) => {
        const up = night === (light === 'moon');
        return (
          <Piece
            key={light}
            name={light}
            label={pack.text(light)}
            art={things[light]}
            at={up ? high : offset(high, 0, 170)}
            size={88}
            opacity={up ? 1 : 0}
            easeMs={DUSK_MS}
            gait="drift"
            travelMs={DUSK_MS}
            layer={-5}
            reaction="swell"
            disabled={!up}
            onTouch={() => {
              voice.call(night ? 'bird' : 'owl', night ? 'sun' : 'good_night');
              onNight(!night);
            }}
          />
        );
      })}
      <Cloud />
    </>
  );
});

const styles = StyleSheet.create({
  night: { ...StyleSheet.absoluteFillObject, backgroundColor: colours.night },
});
