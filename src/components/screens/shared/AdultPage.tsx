import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { PageFrame, type PageFrameProps } from '@/components/common/PageFrame';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useApp } from '@/store/store';

export interface AdultPageProps extends Omit<PageFrameProps, 'back'> {
  /** One level up unless told otherwise. Setup has no way back. */
  onBack?: () => void;
}

/** A page that also tells the grown-up of any trouble with storage. */
export function AdultPage({ onBack, footer, children, ...page }: AdultPageProps): ReactElement {
  const t = useAdultText();
  const screen = useApp((state) => state.screen);
  const saveFailed = useApp((state) => state.saveFailed);
  const readFailed = useApp((state) => state.readFailed);
  const back = {
    label: screen === 'grownups' ? t('menu.toShelf') : t('common.back'),
    onPress: onBack ?? useApp.getState().back,
  };

  return (
    <PageFrame
      {...page}
      back={screen === 'setup' ? undefined : back}
      footer={
        // In the footer, since the change that failed may be far down the page.
        (saveFailed || footer) && (
          <>
            {saveFailed && (
              <Notice testID="save-failed" tone="problem" text={t('storage.failed')} />
            )}
            {footer}
          </>
        )
      }
    >
      {readFailed && (screen === 'grownups' || screen === 'setup') && (
        <Notice testID="read-failed" text={t('storage.setAside')} />
      )}
      {children}
    </PageFrame>
  );
}
