import type { ReactElement } from 'react';

import { type Art, Picture } from '@/components/common/Picture';
import { HoldButton } from '@/touch/HoldButton';
import type { Rect } from '@/utils/geometry';

const MENU_HOLD_MS = 2000;

interface CornerHoldProps {
  box: Rect;
  art: Art;
  label: string;
  testID: string;
  onHeld: () => void;
}

/** A round menu button on a child's screen. */
export function CornerHold({ art, ...hold }: CornerHoldProps): ReactElement {
  return (
    <HoldButton ms={MENU_HOLD_MS} {...hold}>
      <Picture art={art} width={hold.box.width} />
    </HoldButton>
  );
}
