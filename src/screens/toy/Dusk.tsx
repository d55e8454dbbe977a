import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';

import { mixer } from '@/audio/mixer';
import { FADE_SECONDS, fadeLevel } from '@/rules/playTime';
import { useApp } from '@/state/store';
import { colours } from '@/ui/tokens';

function Nightfall({ level }: { level: number }): ReactElement {
  const [darkness] = useState(() => new Animated.Value(0));

  useEffect(() => {
    mixer.setFade(level);
    // The level steps once a second, so the light heads for where the next step will be.
    const toValue = 1 - level + 1 / FADE_SECONDS;
    const dimming = Animated.timing(darkness, {
      toValue,
      duration: 1000,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    dimming.start();
    return () => dimming.stop();
  }, [darkness, level]);
  useEffect(() => () => mixer.setFade(1), []);

  return <Animated.View testID="dusk" style={[styles.night, { opacity: darkness }]} />;
}

/** Light and sound sink into Rest's night as the allowance ends, with no countdown. */
export function Dusk(): ReactElement | null {
  const level = useApp((state) => fadeLevel(state.playTime));
  return level < 1 ? <Nightfall level={level} /> : null;
}

const styles = StyleSheet.create({
  night: { ...StyleSheet.absoluteFillObject, backgroundColor: colours.night },
});
