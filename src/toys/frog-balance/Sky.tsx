import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { frogBalanceArt } from '@/assets/art/frog_balance';
import { colours } from '@/constants/theme';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery, Sprite } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { orderOf } from '@/toykit/stage/layers';
import { TOP_BAR, useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { useAfter } from './useAfter';

const DUSK_MS = 1400;
/** The sun spins first, so the touch does not wait for the dark. */
const SETS_MS = 100;
const GATHERS_MS = 150;
const SHOWER_MS = 1100;
const SUN_SIZE = 76;
/** Clear of the caption, however long it is. No pile stands in front of it either. */
const SUN_LEVEL = TOP_BAR + SUN_SIZE / 2 + 2;

export const Cloud = memo(function Cloud(): ReactElement {
  const stage = useStage();
  const timers = useTimers();
  const [squeezed, setSqueezed] = useState(false);
  const raining = useAfter(GATHERS_MS, squeezed);
  const at = { x: stage.pick(58, 48), y: SUN_LEVEL };
  return (
    <>
      {raining && (
        <Sprite
          testID="shower"
          art={frogBalanceArt.shower}
          from={offset(at, 0, 10)}
          at={offset(at, 0, 150)}
          size={64}
          gait="fall"
          travelMs={SHOWER_MS}
          layer="far"
          depth={0}
        />
      )}
      <Piece
        name="cloud"
        word="cloud"
        sound="sprinkle"
        art={things.cloud}
        at={at}
        size={84}
        layer="far"
        idle="float"
        reaction="squash"
        onTouch={() => {
          setSqueezed(true);
          timers.after(GATHERS_MS + SHOWER_MS, () => setSqueezed(false), 'shower');
        }}
      />
    </>
  );
});

/** The dark and its stars. It comes clear and then darkens, since only a change is eased. */
const Night = memo(function Night({ fallen }: { fallen: boolean }): ReactElement {
  const stage = useStage();
  const dark = useAfter(SETS_MS, fallen);
  return (
    <>
      <Animated.View
        testID="night"
        style={[
          styles.night,
          { opacity: dark ? 0.62 : 0, transitionProperty: 'opacity', transitionDuration: DUSK_MS },
        ]}
      />
      {dark && (
        <Scenery
          testID="stars"
          art={frogBalanceArt.stars}
          at={{ x: stage.width / 2, y: stage.pick(SUN_LEVEL + 26, SUN_LEVEL - 20) }}
          size={stage.pick(340, 440)}
          layer="sky"
        />
      )}
    </>
  );
});

interface SunProps {
  /** Called a little after the light changes, as frogs take a moment to nod off or wake. */
  onSleepy: (sleepy: boolean) => void;
}

/** A touch on the sun turns it to the moon, and the frogs sleep. The moon brings the morning. */
export const Sun = memo(function Sun({ onSleepy }: SunProps): ReactElement {
  const stage = useStage();
  const { voice, pack } = usePlay();
  const timers = useTimers();
  const [night, setNight] = useState(false);
  const [hasSet, setHasSet] = useState(false);
  const light = night ? 'moon' : 'sun';

  return (
    <>
      {hasSet && <Night fallen={night} />}
      <Piece
        name={light}
        label={pack.text(light)}
        art={things[light]}
        at={{ x: stage.pick(stage.width / 2, stage.width - 46), y: SUN_LEVEL }}
        size={SUN_SIZE}
        layer="far"
        reaction="spin"
        onTouch={() => {
          voice.call(night ? 'bird' : 'owl', night ? 'sun' : 'good_night');
          setNight(!night);
          timers.after(SETS_MS, () => setHasSet(true));
          timers.after(DUSK_MS / 2, () => onSleepy(!night), 'sleep');
        }}
      />
    </>
  );
});

const styles = StyleSheet.create({
  night: {
    ...StyleSheet.absoluteFillObject,
    zIndex: orderOf('sky'),
    backgroundColor: colours.night,
  },
});
