import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Tap, type TapProps } from './Tap';
import { colours, radius, size, space, tints } from './tokens';

const LOOKS = {
  primary: { fill: colours.pine, edge: colours.pine, text: colours.card },
  secondary: { fill: colours.card, edge: tints.outline, text: colours.ink },
  danger: { fill: tints.brick, edge: tints.brick, text: colours.card },
  quiet: { fill: 'transparent', edge: 'transparent', text: colours.pine },
} as const;

type ActionProps = Pick<TapProps, 'label' | 'onPress' | 'disabled' | 'testID'>;

interface ButtonProps extends ActionProps {
  look?: keyof typeof LOOKS;
  /** Spoken after the label, where several buttons read alike. */
  context?: string;
}

export function Button({ look = 'primary', context, ...action }: ButtonProps): ReactElement {
  const { fill, edge, text } = LOOKS[look];
  return (
    <Tap
      {...action}
      label={context ? `${action.label}, ${context}` : action.label}
      style={[styles.pill, { backgroundColor: fill, borderColor: edge }]}
    >
      <Copy kind="strong" colour={text} centred>
        {action.label}
      </Copy>
    </Tap>
  );
}

export function RoundButton({
  glyph,
  ...action
}: ActionProps & { glyph: GlyphName }): ReactElement {
  return (
    <Tap {...action} style={styles.round}>
      <Glyph name={glyph} />
    </Tap>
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
