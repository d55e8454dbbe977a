import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, radius, space, tints } from '@/constants/theme';

import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { Picture, type Art } from './Picture';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Pick<TouchableProps, 'onPress' | 'role' | 'checked' | 'testID'> {
  title: string;
  detail?: string;
  badge?: { text: string; testID?: string };
  art?: Art;
}

/** A whole-width choice. Its role decides what it ends with: an arrow, a switch or a tick. */
export function Row({ title, detail, badge, art, ...tap }: RowProps): ReactElement {
  const label = [title, detail, badge?.text].filter(Boolean).join(', ');
  return (
    <Touchable {...tap} label={label} style={styles.row}>
      {art && <Picture art={art} width={48} height={48} />}
      <View style={styles.words}>
        <Copy kind="strong">{title}</Copy>
        {detail ? <Copy kind="note">{detail}</Copy> : null}
        {badge && <Badge testID={badge.testID}>{badge.text}</Badge>}
      </View>
      <Ending role={tap.role} checked={tap.checked} />
    </Touchable>
  );
}

export function Badge({
  children,
  testID,
}: {
  children: ReactNode;
  testID?: string;
}): ReactElement {
  return (
    <View testID={testID} style={styles.badge}>
      <Copy kind="label" colour={colours.pine}>
        {children}
      </Copy>
    </View>
  );
}

function Ending({ role, checked }: Pick<TouchableProps, 'role' | 'checked'>): ReactElement {
  const tick = checked && <Glyph name="tick" size={16} colour={colours.card} />;
  switch (role) {
    case 'switch':
      return (
        <View style={[styles.track, checked && styles.on, checked && styles.slid]}>
          <View style={[styles.knob, checked && styles.knobOn]} />
        </View>
      );
    case 'radio':
      return <View style={[styles.ring, checked && styles.on]}>{tick}</View>;
    default:
      return <Glyph name={role === 'link' ? 'outside' : 'forward'} colour={colours.muted} />;
  }
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: 1 },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    backgroundColor: tints.pineWash,
    borderRadius: radius.row,
    paddingHorizontal: space.small,
    paddingVertical: 1,
  },
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    borderRadius: 15,
    borderWidth: 2,
    borderColor: tints.outline,
  },
  on: { backgroundColor: colours.pine, borderColor: colours.pine },
  slid: { alignItems: 'flex-end' },
  knob: { width: 18, height: 18, margin: 4, borderRadius: 11, backgroundColor: tints.outline },
  knobOn: { width: 22, height: 22, margin: 2, backgroundColor: colours.card },
  ring: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 2,
    borderColor: tints.outline,
  },
});
