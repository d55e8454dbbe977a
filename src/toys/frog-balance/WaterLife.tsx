import { memo, useState, type ReactElement } from 'react';

import { frogBalanceArt } from '@/assets/art/frog_balance';
import { Picture } from '@/components/common/Picture';
import { colours } from '@/constants/theme';
import { Idle } from '@/toykit/motion/Idle';
import { Ground } from '@/toykit/pieces/Ground';
import { Piece } from '@/toykit/pieces/Piece';
import { Sprite } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { orderOf } from '@/toykit/stage/layers';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { clamp, offset, rectAround, type Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import type { PondLayout } from './layout';
import { useAfter } from './useAfter';

const GROWING = [frogBalanceArt.tadpole, frogBalanceArt.tadpole_legs, things.frog];
const RIPPLES_TO_A_FISH = 3;
/** A butterfly or a fish comes a moment after the touch that calls it. */
const COMES_OUT_MS = 200;
const FISH_LEAP_MS = 700;
const REEDS_WIDTH = 54;

/** Each touch grows it a step. The froglet hops off and a new tadpole swims up. */
function Tadpole({ at }: { at: Point }): ReactElement {
  const { voice, sparks, pack } = usePlay();
  const [age, setAge] = useState(0);
  const words = ['tadpole', 'tadpole', 'frog'] as const;
  const next = (age + 1) % GROWING.length;
  return (
    <Piece
      name={words[age] === 'frog' ? 'froglet' : 'tadpole'}
      label={pack.text(words[age] ?? '')}
      art={GROWING[age]}
      at={at}
      size={[44, 52, 36][age] ?? 0}
      idle="float"
      reaction="wiggle"
      onTouch={() => {
        setAge(next);
        voice.call(words[next] === 'frog' ? 'croak_1' : 'bubble', words[next] ?? '');
        sparks.ripple(at);
      }}
    />
  );
}

function Lily({ at }: { at: Point }): ReactElement {
  const [open, setOpen] = useState(false);
  const butterfly = useAfter(COMES_OUT_MS, open);
  return (
    <>
      {butterfly && (
        <Sprite
          testID="butterfly"
          art={things.butterfly}
          from={at}
          at={offset(at, -4, -52)}
          size={34}
          gait="drift"
          idle="float"
          layer="back"
        />
      )}
      <Piece
        name="lily"
        word="flower"
        sound="sparkle"
        art={open ? frogBalanceArt.lily_open : frogBalanceArt.lily_closed}
        at={at}
        size={52}
        reaction="swell"
        onTouch={() => setOpen(!open)}
      />
    </>
  );
}

/** A touch makes a ripple and calls a picked rider home. Now and then a fish jumps out of one. */
function Water({ waterline }: { waterline: number }): ReactElement {
  const { voice, sparks, pack, picking } = usePlay();
  const { bleed, width } = useStage();
  const timers = useTimers();
  const [ripples, setRipples] = useState(0);
  const [fish, setFish] = useState<{ from: Point; at: Point } | null>(null);

  const jumpFrom = (from: Point): void => {
    const at = { x: clamp(from.x + (from.x > width / 2 ? -130 : 130), 0, width), y: from.y };
    setFish({ from, at });
    voice.say('fish');
    timers.after(FISH_LEAP_MS, () => {
      setFish(null);
      voice.sound('splash');
      sparks.burst(at, { colour: colours.sky, size: 10 });
    });
  };

  return (
    <>
      <Ground
        name="water"
        label={pack.text('water')}
        box={{ ...bleed, y: waterline, height: bleed.y + bleed.height - waterline }}
        onPress={(finger) => {
          voice.sound('plop');
          sparks.ripple(finger);
          picking.getState()?.placeAt(finger);
          setRipples(ripples + 1);
          if (!fish && (ripples + 1) % RIPPLES_TO_A_FISH === 0)
            timers.after(COMES_OUT_MS, () => jumpFrom(finger), 'fish');
        }}
      />
      {fish && (
        <Sprite
          testID="fish"
          art={things.fish}
          {...fish}
          size={48}
          gait="leap"
          travelMs={FISH_LEAP_MS}
          flipped={fish.at.x > fish.from.x}
          layer="air"
        />
      )}
    </>
  );
}

function Reeds({ at, flipped }: { at: Point; flipped: boolean }): ReactElement {
  const { reeds } = frogBalanceArt;
  const tall = (REEDS_WIDTH * reeds.height) / reeds.width;
  const { x, y, width } = useStage().toWindow(rectAround(at, REEDS_WIDTH, tall));
  const zIndex = orderOf('far', at.y + tall / 2);
  return (
    <Idle kind="sway" style={{ position: 'absolute', left: x, top: y, zIndex }}>
      <Picture art={reeds} width={width} flipped={flipped} />
    </Idle>
  );
}

export const WaterLife = memo(function WaterLife({ layout }: { layout: PondLayout }): ReactElement {
  const stage = useStage();
  const { waterline, lily, tadpole } = layout;
  return (
    <>
      <Water waterline={waterline} />
      {[14, stage.width - 14].map((x, right) => (
        <Reeds key={right} at={{ x, y: waterline - 26 }} flipped={!!right} />
      ))}
      <Lily at={lily} />
      <Tadpole at={tadpole} />
    </>
  );
});
