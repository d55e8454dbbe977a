import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { townArt } from '@/assets/art/town';
import { Picture } from '@/components/common/Picture';
import { Piece } from '@/toykit/pieces/Piece';
import { things } from '@/toykit/pieces/things';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset, type Point } from '@/utils/geometry';

const RESIDENTS = { house: 'cat', shop: 'dog', school: 'owl' } as const;

interface BuildingProps {
  kind: keyof typeof RESIDENTS;
  doorstep: Point;
  size: number;
}

/** Its door swings open on whoever is inside, and shut again. */
export function Building({ kind, doorstep, size }: BuildingProps): ReactElement {
  const { voice } = usePlay();
  const [open, setOpen] = useState(false);
  const art = townArt[kind];
  const scale = (size / art.width) * useStage().unit;
  const resident = RESIDENTS[kind];

  const swing = (): void => {
    setOpen((before) => !before);
    if (!open) voice.say(kind, { ms: 700, onStart: () => voice.sound(resident) }, resident);
  };

  return (
    <Piece
      name={kind}
      word={kind}
      sound="door"
      art={art}
      at={offset(doorstep, 0, -size * 0.6)}
      size={size}
      layer={-1}
      reaction="squash"
      onTouch={swing}
    >
      <View style={{ position: 'absolute', bottom: 2 * scale }}>
        {open && <Picture art={things[resident]} width={54 * scale} />}
      </View>
      <Animated.View
        testID={`${kind}-${open ? 'open' : 'shut'}`}
        style={{
          position: 'absolute',
          bottom: 2 * scale,
          transformOrigin: 'left',
          transform: [{ scaleX: open ? -0.4 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: 350,
        }}
      >
        <Picture art={townArt.door} width={townArt.door.width * scale} />
      </Animated.View>
    </Piece>
  );
}
