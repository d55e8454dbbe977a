import { Platform, StyleSheet, type ViewStyle } from 'react-native';

/** A browser paints a moving view afresh on every frame unless told. Phones never do. */
export const { OWN_LAYER } = StyleSheet.create({
  OWN_LAYER: Platform.OS === 'web' ? ({ willChange: 'transform' } as ViewStyle) : {},
});
