import { useEffect, useState, type ReactElement } from 'react';

import { bedtimeArt } from '@/assets/art/bedtime';
import { Piece, type PieceProps } from '@/toykit/pieces/Piece';
import { Spot, spotAt } from '@/toykit/pieces/Spot';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset, rectAround } from '@/utils/geometry';

import { nursery, positionOf } from './layout';
import { Night } from './Night';

type Bedding = keyof typeof ON_THE_BED;

const ON_THE_BED = { doll: [-26, -6], teddy: [50, -2], blanket: [0, 46] } as const;
const NODS_OFF_AFTER_MS = 1300;

export function Bedtime(): ReactElement {
  const stage = useStage();
  const { voice, sparks } = usePlay();
  const [inBed, setInBed] = useState({ doll: false, teddy: false, blanket: false });
  const [dark, setDark] = useState(false);
  const bed = positionOf(stage, 'bed');
  const mattress = rectAround(bed, 190);
  const drawers = positionOf(stage, 'drawers');
  const lamp = offset(drawers, 0, -88);
  const pane = positionOf(stage, 'window');
  const asleep = inBed.doll && (inBed.blanket || dark);

  useEffect(() => {
    if (!dark) return;
    voice.sound('lullaby');
    return () => voice.stopSound('lullaby');
  }, [dark, voice]);

  useEffect(() => {
    if (!asleep) return;
    const timer = setTimeout(() => voice.say('good_night'), NODS_OFF_AFTER_MS);
    return () => clearTimeout(timer);
  }, [asleep, voice]);

  const put = (name: Bedding, onBed: boolean): void => {
    setInBed((before) => ({ ...before, [name]: onBed }));
    const cuddle = onBed && (name === 'doll' ? inBed.teddy : inBed.doll);
    if (cuddle)
      sparks.burst(offset(bed, 0, -50), { art: things.heart, size: 26, count: 3, spread: 80 });
  };

  const bedding = (name: Bedding): PieceProps => ({
    name,
    word: name,
    at: inBed[name]
      ? offset(bed, ON_THE_BED[name][0], ON_THE_BED[name][1])
      : positionOf(stage, name),
    size: 96,
    gait: 'leap',
    onDrop: (point) => put(name, spotAt({ mattress }, point) !== undefined),
    onTap: () => put(name, !inBed[name]),
  });

  return (
    <>
      <Backdrop colour="#E1D7ED" sheets={nursery} />
      <Scenery art={bedtimeArt.window} at={pane} size={164} layer={-2} />
      <Scenery art={bedtimeArt.bunting} at={positionOf(stage, 'bunting')} size={160} layer={-2} />
      <Scenery art={bedtimeArt.drawers} at={drawers} size={96} layer={-2} />
      <Spot name="bed" box={mattress} />
      <Piece
        name="bed"
        word="bed"
        sound="boing"
        art={bedtimeArt.bed}
        at={bed}
        size={230}
        layer={-1}
        reaction="squash"
      />
      <Scenery
        art={bedtimeArt.footboard}
        at={offset(bed, 0, 90)}
        size={230}
        layer={1}
        depth={bed.y + 100}
      />
      <Piece
        name="moon"
        word="moon"
        sound="owl"
        art={things.moon}
        at={offset(pane, 2, -6)}
        size={66}
        layer={4}
        reaction="nod"
      />
      <Piece
        name="book"
        word="book"
        sound="paper"
        art={things.book}
        at={positionOf(stage, 'book')}
        size={76}
        onTouch={(finger) =>
          sparks.burst(finger, { art: things.sheep, size: 44, count: 3, spread: 90 })
        }
      />
      <Piece
        {...bedding('doll')}
        sound={asleep ? 'snore' : 'giggle'}
        art={asleep ? bedtimeArt.doll_asleep : things.doll}
        size={134}
        layer={inBed.doll ? 0 : 2}
        idle="breathe"
      />
      <Piece
        {...bedding('teddy')}
        sound="pick"
        art={things.teddy}
        size={88}
        layer={inBed.teddy ? 0 : 2}
      />
      <Piece
        {...bedding('blanket')}
        sound="swish"
        art={inBed.blanket ? bedtimeArt.blanket_spread : bedtimeArt.blanket_folded}
        size={inBed.blanket ? 196 : 100}
        layer={1}
        reaction="squash"
      />
      <Piece
        name="lamp"
        word="lamp"
        sound="click"
        art={things.lamp}
        at={lamp}
        size={100}
        layer={2}
        reaction="wiggle"
        onTouch={() => setDark((before) => !before)}
      />
      <Night dark={dark} lamp={lamp} />
    </>
  );
}
