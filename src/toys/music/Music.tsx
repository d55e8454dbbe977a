import { useRef, type ReactElement } from 'react';

import { musicArt } from '@/assets/art/music';
import { colours } from '@/constants/theme';
import type { Grip } from '@/touch/fingers';
import type { SpriteMotion } from '@/toykit/motion/SpriteMotion';
import { Ground } from '@/toykit/pieces/Ground';
import { Piece } from '@/toykit/pieces/Piece';
import { things } from '@/toykit/pieces/things';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { cellIn } from '@/toykit/stage/grid';
import { band, card, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { centreOf, gapTo, inset, offset, rectAround, type Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { barBox, frameOf, noteAt, NOTES, notesCrossed, type Note } from './xylophone';

const INSTRUMENTS = [
  { name: 'bell', sound: 'bell', reaction: 'wiggle' },
  { name: 'maracas', sound: 'shaker', reaction: 'wiggle' },
  { name: 'drum', sound: 'drum', reaction: 'squash' },
] as const;
const REMEMBERED = 4;
const BIRD_WAITS_MS = 1600;
const CHIRP_MS = 340;

function besideFrame(stage: Stage, index: number): Point {
  const { x, y, width, height } = frameOf(stage);
  const beside = { x: x + width + 4, y, width: stage.width - x - width - 8, height };
  return cellIn(beside, index, 4, stage.pick(1, 2));
}

function stageFloor(stage: Stage): Sheet[] {
  const frame = frameOf(stage);
  const rails = [-46, 46].map((side) =>
    stage.wide
      ? rectAround(offset(centreOf(frame), 0, side), frame.width, 16)
      : rectAround(offset(centreOf(frame), side, 0), 16, frame.height),
  );
  const perch = rectAround(offset(besideFrame(stage, 0), 0, 36), 84, 8);
  return [
    band(stage, stage.height * 0.3, colours.mint, { height: 14, phase: 0.2 }),
    card(inset(frame, -2, -4), colours.sand, 28),
    ...[...rails, perch].map((rail) => card(rail, colours.bark, 8)),
  ];
}

export function Music(): ReactElement {
  const stage = useStage();
  const { voice, sparks, pack } = usePlay();
  const timers = useTimers();
  // Bars and bird are moved directly, so that a note costs no render.
  const motions = useRef<Partial<Record<Note | 'bird', SpriteMotion | null>>>({}).current;
  const played = useRef({ tune: [] as Note[], instrument: '' });

  // A name on every beat would drown the music, so it is said when the instrument changes.
  const introduce = (instrument: string): void => {
    if (played.current.instrument !== instrument)
      voice.say({ caption: pack.text(instrument), ms: 450 }, instrument);
    played.current.instrument = instrument;
  };

  const singBack = (): void => {
    timers.clear();
    played.current.tune.forEach((note, beat) =>
      timers.after(beat * CHIRP_MS, () => {
        voice.sound(`chirp_${note}`);
        motions.bird?.react('hop');
        sparks.burst(besideFrame(stage, 0), { art: musicArt.note, count: 1, size: 28 });
      }),
    );
  };

  const play = (note: Note): void => {
    voice.sound(`note_${note}`);
    motions[note]?.react('swell');
    played.current.tune = [...played.current.tune, note].slice(-REMEMBERED);
    timers.clear();
    timers.after(BIRD_WAITS_MS, singBack);
  };

  const press = (finger: Point): Grip => {
    let last = noteAt(stage, finger);
    play(last);
    // A slap anywhere plays the bar level with it, but only the xylophone says its name.
    if (gapTo(frameOf(stage), finger) === 0) introduce('xylophone');
    return {
      move: (point) => {
        notesCrossed(last, noteAt(stage, point)).forEach(play);
        last = noteAt(stage, point);
      },
    };
  };
  useStageTarget({ box: () => stage.bleed, press, ground: true, shared: true });

  return (
    <>
      <Backdrop colour={colours.sky} sheets={stageFloor} />
      {NOTES.map((note) => (
        <Ground
          key={note}
          name={`bar-${note}`}
          label={`${pack.text('xylophone')} ${note + 1}`}
          box={barBox(stage, note)}
          onPress={press}
        />
      ))}
      {NOTES.map((note) => (
        <Piece
          key={note}
          name={`bar-${note}`}
          word="xylophone"
          art={musicArt[`bar_${note}`]}
          at={centreOf(barBox(stage, note))}
          size={musicArt[`bar_${note}`].width}
          turn={stage.pick(undefined, 90)}
          motionRef={(motion) => void (motions[note] = motion)}
          disabled
        />
      ))}
      <Piece
        name="bird"
        label={pack.text('bird')}
        art={things.bird}
        at={besideFrame(stage, 0)}
        size={80}
        idle="breathe"
        motionRef={(motion) => void (motions.bird = motion)}
        onTouch={() => (played.current.tune.length > 0 ? singBack() : voice.call('bird', 'bird'))}
      />
      {INSTRUMENTS.map(({ name, sound, reaction }, index) => (
        <Piece
          key={name}
          name={name}
          label={pack.text(name)}
          sound={sound}
          art={things[name]}
          at={besideFrame(stage, index + 1)}
          size={88}
          reaction={reaction}
          onTouch={() => introduce(name)}
        />
      ))}
    </>
  );
}
