import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const HALF_BREATH_MS = 3200;

/** Swings slowly between 0 and 1, as a sleeper breathes. With Reduce Motion it stays still. */
export function useBreath(): Animated.Value {
  const [breath] = useState(() => new Animated.Value(0));
  const [still, setStill] = useState(true);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setStill);
  }, []);

  useEffect(() => {
    if (still) return undefined;
    const pace = {
      duration: HALF_BREATH_MS,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: Platform.OS !== 'web',
    };
    const breathing = Animated.loop(
      Animated.sequence([1, 0].map((toValue) => Animated.timing(breath, { toValue, ...pace }))),
    );
    breathing.start();
    return () => breathing.stop();
  }, [breath, still]);

  return breath;
}
