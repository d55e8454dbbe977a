import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colours, radius, size, space, tints } from '@/constants/theme';

import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { fill: colours.pine, edge: colours.pine, text: colours.card },
  secondary: { fill: colours.card, edge: tints.outline, text: colours.ink },
  danger: { fill: tints.brick, edge: tints.brick, text: colours.card },
  quiet: { fill: 'transparent', edge: 'transparent', text: colours.pine },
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
      style={[styles.pill, { backgroundColor: fill, borderColor: edge }]}
    >
      <Copy kind="strong" colour={text} centred>
        {action.label}
      </Copy>
    </Touchable>
  );
}

export function RoundButton({
  glyph,
  ...action
}: ActionProps & { glyph: GlyphName }): ReactElement {
  return (
    <Touchable {...action} style={styles.round}>
      <Glyph name={glyph} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.button,
    borderRadius: radius.pill,
    borderWidth: 1,
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
  },
  round: {
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: tints.line,
    backgroundColor: colours.card,
  },
});
