import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';

import { mixer } from '@/audio/mixer';
import { colours } from '@/constants/theme';
import { FADE_SECONDS } from '@/rules/playTime';

export function Nightfall({ level }: { level: number }): ReactElement {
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

const styles = StyleSheet.create({
  night: { ...StyleSheet.absoluteFillObject, backgroundColor: colours.night },
});
