import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

import { CARD_FRAME } from './outlines';
import { Stitches } from './Stitches';
import { TitleBoard } from './TitleBoard';

interface PanelProps extends ViewProps {
  /** Shown on a wooden board across the top. */
  title?: string;
  /** For the whole card, where `style` is for what it holds. */
  frameStyle?: ViewProps['style'];
}

/** A cream card with an outline and a thick lower edge. */
export function Panel({ title, style, frameStyle, ...rest }: PanelProps): ReactElement {
  return (
    <View style={[styles.frame, frameStyle]}>
      {title !== undefined && <TitleBoard title={title} />}
      <View style={[styles.padded, style]} {...rest} />
    </View>
  );
}

/** A card of rows with a dashed line between each. */
export function RowPanel({ children, ...rest }: Omit<PanelProps, 'style'>): ReactElement {
  return (
    <Panel {...rest} style={styles.rows}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Stitches />}
            {row}
          </Fragment>
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  frame: { ...CARD_FRAME, overflow: 'hidden' },
  padded: { flexShrink: 1, padding: 14, gap: space.small },
  rows: { padding: 2, gap: 0 },
});
