import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';

import { openStoreLink } from '@/billing/storeLinks';
import { Notice } from '@/components/common/Notice';
import { RowPanel } from '@/components/common/Panel';
import { Row } from '@/components/common/Row';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useApp } from '@/store/store';

// The gate replaces the page that asked, so the outcome has to outlive that page.
const useLinkFailed = create(() => false);

/** The only way out of the app. `open` runs after a right answer, and says whether it worked. */
function leaveThroughGate(open: () => Promise<boolean>): void {
  useApp
    .getState()
    .openGate(async () => useLinkFailed.setState(!(await open().catch(() => false))));
}

export function LinkFailure(): ReactElement | null {
  const t = useAdultText();
  useEffect(() => () => useLinkFailed.setState(false), []);
  return useLinkFailed() ? (
    <Notice testID="link-failed" tone="problem" text={t('links.failed')} />
  ) : null;
}

interface OutsideLinksProps {
  withManage?: boolean;
  /** Shows the app's own privacy policy, which heads About. */
  onPrivacy?: () => void;
}

/** The small print: our privacy policy, and the store's own pages. */
export function OutsideLinks({ withManage, onPrivacy }: OutsideLinksProps): ReactElement {
  const t = useAdultText();
  const { manageSubscription, openPage } = useApp.getState();
  return (
    <RowPanel>
      {withManage && (
        <Row
          testID="manage"
          role="link"
          title={t('plans.manage')}
          detail={t('links.outside')}
          onPress={() => leaveThroughGate(manageSubscription)}
        />
      )}
      <Row
        testID="link-terms"
        role="link"
        title={t('links.terms')}
        detail={t('links.outside')}
        onPress={() => leaveThroughGate(() => openStoreLink('terms').then(() => true))}
      />
      <Row
        testID="link-privacy"
        title={t('about.privacy')}
        onPress={onPrivacy ?? (() => openPage('about'))}
      />
    </RowPanel>
  );
}
