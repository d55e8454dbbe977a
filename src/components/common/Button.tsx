import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colours, radius, size, space, tints } from '@/constants/theme';

import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { fill: colours.pine, edge: tints.outline, text: colours.card },
  secondary: { fill: colours.card, edge: tints.outline, text: tints.outline },
  danger: { fill: tints.brick, edge: tints.brickEdge, text: colours.card },
  quiet: { fill: 'transparent', edge: undefined, text: tints.forest },
} as const;

type ActionProps = Pick<TouchableProps, 'label' | 'onPress' | 'disabled' | 'testID'>;

interface ButtonProps extends ActionProps {
  look?: keyof typeof LOOKS;
  /** Spoken after the label, where several buttons read alike. */
  context?: string;
}

export function Button({ look = 'primary', context, ...action }: ButtonProps): ReactElement {
  const { fill, edge, text } = LOOKS[look];
  return (
    <Touchable
      {...action}
      label={context ? `${action.label}, ${context}` : action.label}
      edge={edge}
      style={[styles.wide, { backgroundColor: fill }]}
    >
      <Copy kind="action" colour={text} centred>
        {action.label}
      </Copy>
    </Touchable>
  );
}

interface RoundButtonProps extends ActionProps {
  glyph: GlyphName;
  /** Makes it a switch, which is yellow while on. */
  checked?: boolean;
}

export function RoundButton({ glyph, ...action }: RoundButtonProps): ReactElement {
  return (
    <Touchable
      {...action}
      role={action.checked === undefined ? 'button' : 'switch'}
      edge={tints.outline}
      style={[styles.round, action.checked && styles.on]}
    >
      <Glyph name={glyph} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  wide: {
    minHeight: size.button,
    borderRadius: radius.row + 2,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
  },
  round: { alignItems: 'center', borderRadius: radius.pill, backgroundColor: colours.paper },
  on: { backgroundColor: colours.yellow },
});
