import type { ReactElement } from 'react';

import { Notice, type Tone } from '@/components/common/Notice';
import { Question } from '@/components/common/Question';
import { useAdultText, type AdultKey } from '@/i18n/menus/useAdultText';
import type { StoreNews } from '@/store/appState';
import { isBehindGate } from '@/store/screens';
import { useApp } from '@/store/store';

/** A purchase that the grown-up cancelled is not remarked on. */
export const STORE_NEWS: Partial<Record<StoreNews, { key: AdultKey; tone: Tone }>> = {
  success: { key: 'plans.bought', tone: 'good' },
  restored: { key: 'plans.restored', tone: 'good' },
  failed: { key: 'plans.failed', tone: 'problem' },
  slow: { key: 'plans.slow', tone: 'problem' },
  unconfirmed: { key: 'plans.unconfirmed', tone: 'problem' },
  nothing: { key: 'plans.nothingToRestore', tone: 'problem' },
  unreachable: { key: 'plans.unreachable', tone: 'problem' },
};

/** Bad news that stays in view on whichever page the grown-up has reached, or null. */
export function usePinnedNotices(): ReactElement | null {
  const t = useAdultText();
  const saveFailed = useApp((state) => state.saveFailed);
  const setupRefused = useApp((state) => state.setupExit?.refused);
  // Plans tells its own news.
  const news = useApp(({ screen, storeNews }) =>
    storeNews && isBehindGate(screen) && screen !== 'plans' ? STORE_NEWS[storeNews] : undefined,
  );
  const { leaveSetup, retrySaving } = useApp.getState();
  const badNews = news?.tone === 'problem' ? news : undefined;
  if (!saveFailed && !badNews) return null;

  return (
    <>
      {saveFailed && <Notice testID="save-failed" tone="problem" text={t('storage.failed')} />}
      {badNews && <Notice testID="plans-message" tone="problem" text={t(badNews.key)} />}
      {setupRefused && (
        <Question
          title={t('storage.setupTitle')}
          detail={t('storage.setupDetail')}
          cancelLabel={t('common.retry')}
          confirmLabel={t('storage.setupAnyway')}
          onCancel={retrySaving}
          onConfirm={leaveSetup}
        />
      )}
    </>
  );
}
