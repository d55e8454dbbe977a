import type { ReactElement } from 'react';

import { Bitmap } from '@/components/common/Bitmap';
import type { Art } from '@/components/common/Picture';
import type { Rect } from '@/utils/geometry';

interface SheetProps {
  art: Art;
  /** Within its parent. */
  box: Rect;
  opacity?: number;
}

/** A piece of paper stretched over a box. It has no view round it, as the shelf shows dozens at once. */
export function Sheet({ art, box: { x, y, width, height }, opacity }: SheetProps): ReactElement {
  const placing = { position: 'absolute', left: x, top: y, opacity } as const;
  return <Bitmap source={art.source} width={width} height={height} fit="fill" placing={placing} />;
}
