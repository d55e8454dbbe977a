import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, radius, tints } from '@/constants/theme';

import { Copy } from './Copy';
import { Picture, type Art } from './Picture';
import { Touchable, type TouchableProps } from './Touchable';

/** A wrapping group of choices, one of which is picked. */
export function Choices({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View accessibilityRole="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

interface ChoiceProps extends Pick<TouchableProps, 'label' | 'onPress' | 'checked' | 'testID'> {
  /** The least share of the line it takes, to line choices up in columns. Large text widens it. */
  share?: `${number}%`;
  art?: Art;
}

export function Choice({ share, art, ...tap }: ChoiceProps): ReactElement {
  return (
    <View style={[styles.cell, { minWidth: share }]}>
      <Touchable
        {...tap}
        role="radio"
        edge={tints.outline}
        style={[styles.choice, tap.checked && styles.on]}
      >
        {art && <Picture art={art} width={34} />}
        <Copy kind="action" colour={tap.checked ? colours.card : undefined} style={styles.words}>
          {tap.label}
        </Copy>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { maxWidth: '100%', padding: 3 },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.row,
    backgroundColor: colours.card,
  },
  words: { flexShrink: 1, padding: 3 },
  on: { backgroundColor: colours.pine },
});
