import { Platform, type ViewStyle } from 'react-native';

/** A browser paints a moving view afresh on every frame unless told. Phones never do. */
export const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } as ViewStyle });
