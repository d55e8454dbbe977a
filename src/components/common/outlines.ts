import type { ViewStyle } from 'react-native';

import { colours, radius, size, tints } from '@/constants/theme';

/** A cream card with a thick lower edge. */
export const CARD_FRAME: ViewStyle = {
  backgroundColor: colours.card,
  borderColor: tints.outline,
  borderWidth: size.outline,
  borderBottomWidth: size.outline + size.edge,
  borderRadius: radius.card,
};

/** A button's outline and lower edge. The edge is a shadow, so sinking into it moves nothing else. */
export function chunky(edge: string, pressed: boolean): ViewStyle {
  return {
    marginBottom: size.edge,
    borderWidth: size.outline,
    borderColor: edge,
    ...(pressed
      ? { transform: [{ translateY: size.edge }] }
      : { boxShadow: `0 ${size.edge}px 0 ${edge}` }),
  };
}
