import { memo, useLayoutEffect, useState, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import { createStore, type StoreApi } from 'zustand';

import { readsWouldWait } from './threads';

const AnimatedPath = Animated.createAnimatedComponent(Path);
/** A path that draws nothing. An empty one is taken for no change. */
const NO_PATH = 'M0 0';

/** The data of an SVG path, as it is now. */
export type PathStore = StoreApi<string>;

export function createPathStore(path = ''): PathStore {
  return createStore(() => path);
}

interface LivePathProps extends Omit<PathProps, 'd'> {
  path: PathStore;
}

/** A path that changes with no render. */
export const LivePath = memo(function LivePath({ path, ...look }: LivePathProps): ReactElement {
  const [first] = useState(() => path.getState() || NO_PATH);
  const data = useSharedValue(first);
  const drawn = useAnimatedProps(() => ({ d: readsWouldWait() ? first : data.get() }));
  useLayoutEffect(() => {
    const draw = (now: string): void => data.set(now || NO_PATH);
    draw(path.getState());
    return path.subscribe(draw);
  }, [path, data]);
  return <AnimatedPath animatedProps={drawn} {...look} />;
});
