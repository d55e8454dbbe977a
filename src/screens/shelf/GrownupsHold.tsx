import type { ReactElement } from 'react';

import { shellArt } from '@/assets/art/shell';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { CornerHold } from '@/screens/CornerHold';
import type { Errand } from '@/state/gateSlice';
import { useApp } from '@/state/store';
import { useViewport } from '@/ui/useViewport';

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
