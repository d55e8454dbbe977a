import { useState, type ReactElement } from 'react';

import { effectsArt } from '@/assets/art/effects';
import { familyHomeArt } from '@/assets/art/family_home';
import { Piece } from '@/toykit/pieces/Piece';
import { Shade } from '@/toykit/pieces/Shade';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset } from '@/utils/geometry';

import type { Person } from './household';
import { fittingAt, roomBox } from './layout';

/** The lamp darkens this room alone, and whoever is in the bed snores. */
export function Bedroom({ sleeper }: { sleeper?: Person }): ReactElement {
  const stage = useStage();
  const { voice } = usePlay();
  const [dark, setDark] = useState(false);
  const bed = fittingAt(stage, 'bed');
  const lamp = fittingAt(stage, 'lamp');

  const flick = (): void => {
    setDark((before) => !before);
    if (!dark && sleeper)
      voice.say('lamp', { word: 'good_night', onStart: () => voice.sound('snore') });
  };

  return (
    <>
      <Scenery art={things.window} at={fittingAt(stage, 'window')} size={54} layer={-2} />
      <Scenery
        art={effectsArt.glow}
        at={offset(lamp, 0, -12)}
        size={84}
        layer={-2}
        opacity={dark ? 0 : 1}
      />
      <Scenery art={familyHomeArt.stand} at={offset(lamp, 0, 46)} size={50} layer={-2} />
      <Piece
        name="bed"
        word="bed"
        sound="boing"
        art={familyHomeArt.bed}
        at={bed}
        size={118}
        layer={-1}
        reaction="squash"
      />
      <Scenery art={familyHomeArt.quilt} at={offset(bed, 0, 28)} size={118} />
      <Piece
        name="lamp"
        word="lamp"
        sound="click"
        art={things.lamp}
        at={lamp}
        size={58}
        reaction="wiggle"
        onTouch={flick}
      />
      <Shade box={roomBox(stage, 'bedroom')} dark={dark} layer={1} />
    </>
  );
}
