import type { ReactElement } from 'react';

import { effectsArt } from '@/assets/art/effects';
import { Shade } from '@/toykit/pieces/Shade';
import { Scenery } from '@/toykit/pieces/Sprite';
import type { Survey } from '@/toykit/world/Survey';
import { offset } from '@/utils/geometry';

/** Lamplight, or the dark and its far stars. */
export function Night({ seen }: { seen: Survey }): ReactElement {
  const { stage } = seen;
  const dark = seen.item('lamp').pose === 'off';
  const lamp = offset(seen.pointOf('lamp'), 0, -20);
  return (
    <>
      <Scenery art={effectsArt.glow} at={lamp} size={170} layer="sky" opacity={dark ? 0 : 1} />
      <Shade box={stage.bleed} dark={dark} layer="over" />
      <Scenery
        art={effectsArt.starfield}
        at={stage.at(0.5, 0.22)}
        size={360}
        depth={0}
        layer="air"
        opacity={dark ? 1 : 0}
        easeMs={1600}
      />
    </>
  );
}
