import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Copy } from '@/components/common/Copy';
import { Notice } from '@/components/common/Notice';
import { STORE_NEWS } from '@/components/screens/shared/usePinnedNotices';
import { colours, space } from '@/constants/theme';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useApp } from '@/store/store';

/** Whether the store is being asked, and what Plans says of it in its footer. */
export function useStoreStatus(): { busy: boolean; message: ReactElement | undefined } {
  const t = useAdultText();
  const { plansStatus, storeNews, unlocked, loadPlans, markStoreNewsRead, goHome } = useApp();
  const busy = storeNews === 'waiting' || plansStatus === 'loading';
  const news = storeNews ? STORE_NEWS[storeNews] : undefined;

  function retry(): void {
    markStoreNewsRead();
    void loadPlans();
  }

  function message(): ReactElement | undefined {
    if (busy) {
      return (
        <View testID="plans-loading" role="status" style={styles.waiting}>
          <ActivityIndicator aria-hidden color={colours.pine} />
          <Copy style={styles.words}>{t('plans.loading')}</Copy>
        </View>
      );
    }
    if (storeNews === 'unreachable' || (plansStatus === 'unreachable' && !news)) {
      const text = unlocked ? t('plans.worksOffline') : t('plans.connect');
      return (
        <Notice testID="plans-message" tone="problem" text={text}>
          <Button testID="plans-retry" look="secondary" label={t('common.retry')} onPress={retry} />
        </Notice>
      );
    }
    return (
      news && (
        <Notice testID="plans-message" tone={news.tone} text={t(news.key)}>
          {news.tone === 'good' && (
            <Button testID="to-shelf" label={t('menu.toShelf')} onPress={goHome} />
          )}
        </Notice>
      )
    );
  }

  return { busy, message: message() };
}

const styles = StyleSheet.create({
  waiting: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.medium,
    paddingVertical: space.small,
  },
  words: { flexShrink: 1 },
});
