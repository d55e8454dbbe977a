import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, radius, size, space, tints } from '@/constants/theme';
import { useDeviceLanguage } from '@/i18n/useDeviceLanguage';

import { RoundButton } from './Button';
import { Copy } from './Copy';
import { Grain } from './Grain';

export interface PageFrameProps {
  testID: string;
  title: string;
  back?: { label: string; onPress: () => void };
  /** Round buttons at the right of the band. */
  actions?: ReactNode;
  /** Stays in view under the scrolling part, and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A green band with the title, over a centred column that scrolls beneath it. */
export function PageFrame(props: PageFrameProps): ReactElement {
  const { testID, title, back, actions, footer, scrollRef, children } = props;
  // A browser picks a screen reader's voice, and Chinese or Japanese glyph shapes, by `lang`.
  const spoken = { lang: useDeviceLanguage() };
  const { top, left, right, bottom } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <View testID={testID} role="main" style={styles.page} {...spoken}>
      <StatusBar style="light" />
      <Grain />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.band, sides, { paddingTop: top }]}>
          <View style={[styles.column, styles.header]}>
            {back && <RoundButton glyph="back" testID="back" {...back} />}
            <Copy
              kind="title"
              colour={colours.paper}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Copy>
            {actions}
          </View>
        </View>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.underBand}
          contentContainerStyle={[styles.grow, sides, { paddingBottom: footer ? 0 : bottom }]}
        >
          <View style={[styles.column, styles.grow, styles.content]}>{children}</View>
        </ScrollView>
        {footer && (
          <View style={[styles.footer, sides, { paddingBottom: bottom }]}>
            <View style={[styles.column, styles.pinned]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: tints.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  band: {
    zIndex: 1,
    borderBottomLeftRadius: radius.band,
    borderBottomRightRadius: radius.band,
    backgroundColor: colours.pine,
    boxShadow: `0 3px 0 ${tints.outline}, 0 8px 0 ${tints.outline}26`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 74,
    paddingTop: space.medium,
    paddingBottom: 10,
  },
  title: { flex: 1, marginBottom: size.edge },
  underBand: { marginTop: -radius.band },
  content: { gap: 14, paddingTop: radius.band + 20, paddingBottom: space.gutter },
  footer: {
    borderTopWidth: size.outline,
    borderColor: tints.outline,
    backgroundColor: colours.paper,
  },
  pinned: { gap: space.small, paddingVertical: 10 },
});
