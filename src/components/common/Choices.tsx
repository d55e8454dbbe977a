import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, radius, space, tints } from '@/constants/theme';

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
  /** The least share of the line it takes, to line chips up in columns. Large text widens it. */
  share?: `${number}%`;
  art?: Art;
}

export function Choice({ share, art, ...tap }: ChoiceProps): ReactElement {
  return (
    <Touchable
      {...tap}
      role="radio"
      style={[styles.chip, share && { minWidth: share, flexGrow: 1 }, tap.checked && styles.on]}
    >
      {art && <Picture art={art} width={34} />}
      <Copy kind="strong" colour={tap.checked ? colours.card : colours.ink} style={styles.words}>
        {tap.label}
      </Copy>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  chip: {
    flexDirection: 'row',
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: tints.line,
    backgroundColor: colours.card,
  },
  words: { flexShrink: 1, padding: 4 },
  on: { backgroundColor: colours.pine, borderColor: colours.pine },
});
