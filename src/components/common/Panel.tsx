import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colours, radius, space, tints } from '@/constants/theme';

import { Copy } from './Copy';

export function Panel({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.sheet, styles.padded, style]} {...rest} />;
}

/** A card of rows with a line between each. */
export function RowPanel({ children, ...rest }: ViewProps): ReactElement {
  return (
    <View style={styles.sheet} {...rest}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.ruled}>
            {row}
          </View>
        ))}
    </View>
  );
}

interface TitledGroupProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function TitledGroup({ title, hint, children }: TitledGroupProps): ReactElement {
  return (
    <View style={styles.section}>
      <View>
        <Copy kind="heading">{title}</Copy>
        {hint ? <Copy kind="note">{hint}</Copy> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colours.card,
    borderColor: tints.line,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: space.large, gap: space.small },
  ruled: { borderTopWidth: 1, borderTopColor: tints.line },
  section: { gap: space.small },
});
