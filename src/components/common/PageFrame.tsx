import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colours, size, space, tints } from '@/constants/theme';
import { useDeviceLanguage } from '@/i18n/useDeviceLanguage';

import { RoundButton } from './Button';
import { Copy } from './Copy';

export interface PageFrameProps {
  testID: string;
  title: string;
  back?: { label: string; onPress: () => void };
  /** Stays in view under the scrolling part, and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A centred, scrolling column under a title. */
export function PageFrame({
  testID,
  title,
  back,
  footer,
  scrollRef,
  children,
}: PageFrameProps): ReactElement {
  // A browser picks a screen reader's voice, and Chinese or Japanese glyph shapes, by `lang`.
  const spoken = { lang: useDeviceLanguage() };
  return (
    <SafeAreaView testID={testID} role="main" style={styles.page} {...spoken}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.column, styles.header]}>
          {back && <RoundButton glyph="back" testID="back" {...back} />}
          <Copy kind="title" centred maxFontSizeMultiplier={1.5} style={styles.fill}>
            {title}
          </Copy>
          {back && <View style={styles.counterweight} />}
        </View>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
        {footer && (
          <View style={styles.footer}>
            <View style={[styles.column, styles.stack]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.paper },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: 68,
    paddingVertical: 10,
  },
  stack: { gap: space.small },
  counterweight: { width: size.target },
  content: { flexGrow: 1, gap: space.large, paddingTop: 4, paddingBottom: space.gutter },
  footer: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: tints.line },
});
