import type { ReactElement } from 'react';

import { Question } from '@/components/common/Question';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useApp } from '@/store/store';

/** Hand-picked toys never change by themselves, so a corrected birth date has to ask. */
export function NewAgeOffer(): ReactElement | null {
  const t = useAdultText();
  const profile = useApp(
    ({ children, resetOfferedTo }) =>
      children.find((child) => child.profile.id === resetOfferedTo)?.profile,
  );
  const { resetSelection, declineReset } = useApp.getState();
  if (!profile) return null;
  return (
    <Question
      title={t('profiles.offerTitle')}
      detail={t('profiles.offerDetail', { name: profile.name })}
      confirmLook="primary"
      confirmLabel={t('profiles.offerAccept')}
      cancelLabel={t('profiles.offerDecline')}
      onConfirm={() => resetSelection(profile.id)}
      onCancel={declineReset}
    />
  );
}
