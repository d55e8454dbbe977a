import type { ReactElement } from 'react';

import { PageFrame, type PageFrameProps } from '@/components/common/PageFrame';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useApp } from '@/store/store';

import { StorageNotice } from './StorageNotice';
import { usePinnedNotices } from './usePinnedNotices';

export interface AdultPageProps extends Omit<PageFrameProps, 'back'> {
  /** One level up unless told otherwise. Setup has no way back. */
  onBack?: () => void;
}

/** A page that also tells the grown-up of any trouble with storage. */
export function AdultPage({ onBack, footer, children, ...page }: AdultPageProps): ReactElement {
  const t = useAdultText();
  const screen = useApp((state) => state.screen);
  const notices = usePinnedNotices();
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
        (notices || footer) && (
          <>
            {notices}
            {footer}
          </>
        )
      }
    >
      {(screen === 'grownups' || screen === 'setup') && <StorageNotice />}
      {children}
    </PageFrame>
  );
}
