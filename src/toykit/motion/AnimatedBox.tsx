import type { ReactElement, Ref } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

interface BoxProps extends Pick<ViewProps, 'style' | 'children' | 'testID' | 'collapsable'> {
  ref?: Ref<View>;
  /** The styles that are never animated. */
  still?: StyleProp<ViewStyle>;
  /** What it is to a screen reader. */
  assistive?: ViewProps;
}

function Box(props: BoxProps): ReactElement {
  const { ref, style, still, assistive, collapsable, testID, children } = props;
  return (
    <View ref={ref} style={[still, style]} collapsable={collapsable} testID={testID} {...assistive}>
      {children}
    </View>
  );
}

/** Reanimated goes through every prop and style several times, so it is shown only what moves. */
export const AnimatedBox = Animated.createAnimatedComponent(Box);
