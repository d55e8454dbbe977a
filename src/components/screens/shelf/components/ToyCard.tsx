import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shellArt } from '@/assets/art/shell';
import { Picture } from '@/components/common/Picture';
import { Sheet } from '@/components/screens/shared/Sheet';
import { toyBacking, toyPicture } from '@/components/screens/shared/toyLooks';
import type { ToyId } from '@/rules/catalogue';
import type { Language } from '@/rules/language';
import { centreOf, rectAround, type Rect } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

interface ToyCardProps {
  toyId: ToyId;
  language: Language;
  box: Rect;
  locked: boolean;
}

/** A toy's picture on its coloured card. */
export function ToyCard({ toyId, language, box, locked }: ToyCardProps): ReactElement {
  const { x, y, width, height } = box;
  const lock = rectAround({ x: x + width - height * 0.19, y: y + height * 0.8 }, height * 0.3);
  return (
    <>
      <Sheet art={toyBacking(toyId)} box={box} />
      <Sheet
        art={toyPicture(toyId, language)}
        box={rectAround(centreOf(box), height * 0.82)}
        opacity={locked ? 0.6 : 1}
      />
      {locked && (
        <View testID={`lock-${toyId}`} style={placedAt(lock)}>
          <Picture art={shellArt.lock} width={lock.width} />
        </View>
      )}
    </>
  );
}
