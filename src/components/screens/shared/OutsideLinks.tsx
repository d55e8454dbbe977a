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

export function OutsideLinks({ withManage = false }: { withManage?: boolean }): ReactElement {
  const t = useAdultText();
  return (
    <RowPanel>
      {withManage && (
        <Row
          testID="manage"
          role="link"
          title={t('plans.manage')}
          onPress={() => leaveThroughGate(useApp.getState().manageSubscription)}
        />
      )}
      {(['terms', 'privacy'] as const).map((link) => (
        <Row
          key={link}
          testID={`link-${link}`}
          role="link"
          title={t(`links.${link}`)}
          onPress={() => leaveThroughGate(() => openStoreLink(link).then(() => true))}
        />
      ))}
    </RowPanel>
  );
}
