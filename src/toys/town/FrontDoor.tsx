import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { townArt } from '@/assets/art/town';
import { Picture, type Art } from '@/components/common/Picture';
import { useStage } from '@/toykit/stage/stage';
import type { Item } from '@/toykit/world/world';

export const BUILDING_WIDTH = 116;

/** A building's door, or whoever lives behind it. */
export function frontDoor(resident: Art): ComponentType<{ item: Item }> {
  return function FrontDoor({ item }): ReactElement {
    const scale = (BUILDING_WIDTH / townArt.house.width) * useStage().unit;
    const [art, width] = item.pose ? [resident, 56] : [townArt.door, townArt.door.width];
    return (
      <View style={{ position: 'absolute', bottom: 2 * scale }}>
        <Picture art={art} width={width * scale} />
      </View>
    );
  };
}
