import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useApp } from '@/store/store';

const CAUSES = { unread: 'storage.unread', newer: 'storage.newer' } as const;

/** What could not be read, why, and what the app did about it. */
export function StorageNotice(): ReactElement | null {
  const t = useAdultText();
  const readFaults = useApp((state) => state.readFaults);
  const damageFound = useApp((state) => state.damageFound);
  const limitGuessed = useApp(({ playTime }) => playTime.guessed && playTime.timeLimitOn);
  const lines = [
    ...readFaults.map((fault) => t(CAUSES[fault])),
    ...(damageFound ? [t('storage.setAside')] : []),
    ...(limitGuessed ? [t('storage.limitGuessed', { page: t('playtime.title') })] : []),
  ];
  return lines.length > 0 ? <Notice testID="read-failed" text={lines.join('\n')} /> : null;
}
