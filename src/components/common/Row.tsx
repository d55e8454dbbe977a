import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';

import { Badge, type BadgeProps } from './Badge';
import { Copy } from './Copy';
import { Picture, type Art } from './Picture';
import { RowEnding } from './RowEnding';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Pick<TouchableProps, 'onPress' | 'role' | 'checked' | 'testID'> {
  title: string;
  detail?: string;
  badge?: BadgeProps;
  art?: Art;
}

/** A whole-width choice. */
export function Row({ title, detail, badge, art, ...tap }: RowProps): ReactElement {
  const label = [title, detail, badge?.text].filter(Boolean).join(', ');
  return (
    <Touchable {...tap} label={label} style={styles.target}>
      <RowContent title={title} detail={detail} badge={badge} art={art}>
        <RowEnding role={tap.role} checked={tap.checked} />
      </RowContent>
    </Touchable>
  );
}

type RowContentProps = Pick<RowProps, 'title' | 'detail' | 'badge' | 'art'> & {
  children?: ReactNode;
};

/** A picture, words, and whatever ends the line. Large words go below, where they have the width. */
export function RowContent({ title, detail, badge, art, children }: RowContentProps): ReactElement {
  const stacked = useLargeText() && art !== undefined;
  const words = (
    <>
      <View style={styles.heading}>
        <Copy kind="strong">{title}</Copy>
        {badge && <Badge {...badge} />}
      </View>
      {detail ? <Copy kind="note">{detail}</Copy> : null}
    </>
  );
  return (
    <>
      <View style={styles.line}>
        {art && <Picture art={art} width={48} height={48} />}
        <View style={styles.words}>{!stacked && words}</View>
        {children}
      </View>
      {stacked && words}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: 58,
    paddingHorizontal: space.medium,
    paddingVertical: 10,
    borderRadius: radius.row,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
