import type { ReactElement } from 'react';

import { shellArt } from '@/assets/art/shell';
import { useViewport } from '@/hooks/useViewport';
import { useMenuText } from '@/i18n/menus/useMenuText';
import type { Errand } from '@/store/screens';
import { useApp } from '@/store/store';

import { CornerHold } from './CornerHold';
import { roomLayout } from './shelfLayout';

export function GrownupsHold({ errand }: { errand: Errand }): ReactElement {
  const t = useMenuText();
  const openGate = useApp((state) => state.openGate);
  return (
    <CornerHold
      box={roomLayout(useViewport()).grownups}
      art={shellArt.grownups}
      label={t('hold.grownups')}
      testID="hold-grownups"
      onHeld={() => openGate(errand)}
    />
  );
}
