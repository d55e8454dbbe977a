import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';

import { Channels } from '@/audio/channels';
import { loadPlayer } from '@/audio/player';
import { PlayerPool } from '@/audio/playerPool';
import { colours } from '@/constants/theme';
import { TouchSurface } from '@/touch/TouchSurface';
import { Piece } from '@/toykit/pieces/Piece';
import { Sprite } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import type { LanguagePack } from '@/toykit/speech/languagePack';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { band, oval, type Sheet } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import type { Toy } from '@/toykit/stage/toy';
import { afterFrame } from '@/utils/afterFrame';

import { ToyStage } from './ToyStage';

const HERE = { x: 0, y: 0 };
const NO_KEEPSAKE = { load: () => Promise.resolve(null), save: () => undefined };

function sheets(stage: Stage): Sheet[] {
  return [band(stage, 0, colours.grass), oval(HERE, 9, 9, colours.sand)];
}

function Scene(): ReactElement {
  return (
    <>
      <Backdrop colour={colours.sky} sheets={sheets} />
      <Piece name="frog" word="frog" art={things.frog} at={HERE} size={9} idle="breathe" cue />
      <Sprite art={things.frog} from={HERE} at={{ x: 9, y: 9 }} size={9} opacity={1} />
    </>
  );
}

const SILENT_TOY: Toy = { View: Scene, sounds: [], withoutMusic: true };
/** A closing toy unloads every clip, which must not cost the shelf its own. */
const OWN_CHANNELS = new Channels(new PlayerPool(loadPlayer));
let rehearsed = false;

/** Opens and closes an unseen toy, once. Code is three times slower the first time it runs. */
export function Rehearsal({ pack }: { pack: LanguagePack }): ReactElement | null {
  const [open, setOpen] = useState(false);

  useEffect(() => afterFrame(() => setOpen(!rehearsed)), []);
  useLayoutEffect(() => {
    rehearsed ||= open;
    setOpen(false);
  }, [open]);

  if (!open) return null;
  return (
    <TouchSurface style={{ display: 'none' }}>
      <ToyStage
        toy={SILENT_TOY}
        ageMonths={0}
        language="en"
        pack={pack}
        keepsake={NO_KEEPSAKE}
        channels={OWN_CHANNELS}
      />
    </TouchSurface>
  );
}
