import type { ReactElement } from 'react';

import { effectsArt } from '@/assets/art/effects';
import { familyHomeArt } from '@/assets/art/family_home';
import { Shade } from '@/toykit/pieces/Shade';
import { Scenery } from '@/toykit/pieces/Sprite';
import type { Survey } from '@/toykit/world/Survey';
import { offset } from '@/utils/geometry';

import { roomBox } from './house';

/** The bedroom's lamplight or dusk, and foam for whoever is in the bath. */
export function Comforts({ seen }: { seen: Survey }): ReactElement | null {
  if (seen.world.place !== 'house') return null;
  const dark = seen.item('lamp').pose === 'off';
  return (
    <>
      {!dark && (
        <Scenery
          art={effectsArt.glow}
          at={offset(seen.pointOf('lamp'), 0, -12)}
          size={76}
          layer="sky"
        />
      )}
      <Shade box={roomBox(seen.stage, 'bedroom')} dark={dark} layer="over" />
      {seen.guestsOf('bath').length > 0 && (
        <Scenery
          testID="foam"
          art={familyHomeArt.foam}
          at={offset(seen.pointOf('bath'), 0, -30)}
          size={126}
          depth={seen.stackOf('bath').depth + 1}
        />
      )}
    </>
  );
}
