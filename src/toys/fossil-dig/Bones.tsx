import { memo, useCallback, type ReactElement } from 'react';
import type { StoreApi } from 'zustand';

import { fossilDigArt as art } from '@/assets/art/fossil_dig';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery } from '@/toykit/pieces/Sprite';
import { centreOf, offset, type Rect } from '@/utils/geometry';
import { useDeferredStore } from '@/utils/useDeferredStore';

import { coverOf, graveOf, isJoined, skeletonOf, type Dig } from './dig';

interface BoneProps {
  dig: StoreApi<Dig>;
  pit: Rect;
  burials: number;
  index: number;
}

/** It renders when it is first uncovered, found or joined, and for no other stroke. */
const Bone = memo(function Bone({ dig, pit, burials, index }: BoneProps): ReactElement {
  const cover = useDeferredStore(
    dig,
    useCallback((now: Dig) => (isJoined(now) ? 'joined' : coverOf(now, pit, index)), [pit, index]),
  );
  const { bones, word, sound } = skeletonOf(burials);
  const [bone, x, y] = bones[index] ?? bones[0];
  const at = graveOf(burials, pit, index);
  const [joined, found] = [cover === 'joined', cover === 'joined' || cover === 'none'];
  return (
    <>
      <Piece
        name={`bone-${index}`}
        word={joined ? word : 'bone'}
        sound={joined ? sound : 'brush'}
        art={art[bone]}
        at={joined ? offset(centreOf(pit), x, y) : at}
        size={art[bone].width}
        gait="leap"
        layer={found ? 'ground' : 'far'}
        disabled={!found}
      />
      {cover === 'middle' && (
        <Scenery testID={`tip-${index}`} art={art.bone_tip} at={at} size={56} />
      )}
    </>
  );
});

const burialsOf = ({ burials }: Dig): number => burials;

export function Bones({ dig, pit }: Pick<BoneProps, 'dig' | 'pit'>): ReactElement[] {
  const burials = useDeferredStore(dig, burialsOf);
  return skeletonOf(burials).bones.map((_, index) => (
    <Bone key={`${burials} ${index}`} {...{ dig, pit, burials, index }} />
  ));
}
