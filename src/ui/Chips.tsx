import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from './Copy';
import { Tap, type TapProps } from './Tap';
import { colours, radius, space, tints } from './tokens';

/** A wrapping group of choices, one of which is picked. */
export function Chips({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View accessibilityRole="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

interface ChipProps extends Pick<TapProps, 'label' | 'onPress' | 'checked' | 'testID'> {
  /** The least share of the line it takes. Large text widens it. */
  share?: `${number}%`;
  children: ReactNode;
}

export function Chip({ children, share = '21%', ...tap }: ChipProps): ReactElement {
  return (
    <Tap {...tap} role="radio" style={[styles.chip, { minWidth: share }, tap.checked && styles.on]}>
      {typeof children === 'string' ? (
        <Copy kind="strong" colour={tap.checked ? colours.card : colours.ink}>
          {children}
        </Copy>
      ) : (
        children
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    padding: 5,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: tints.line,
    backgroundColor: colours.card,
  },
  on: { backgroundColor: colours.pine, borderColor: colours.pine },
});
