import { useState, type Dispatch, type ReactElement } from 'react';
import { View } from 'react-native';

import { rocketArt } from '@/assets/art/rocket';
import { Picture } from '@/components/common/Picture';
import type { Grip } from '@/touch/fingers';
import { Idle } from '@/toykit/motion/Idle';
import { Face } from '@/toykit/pieces/Face';
import { Ground } from '@/toykit/pieces/Ground';
import { Piece } from '@/toykit/pieces/Piece';
import { things } from '@/toykit/pieces/things';
import { usePlaces } from '@/toykit/pieces/usePlaces';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { clamp, distance, nearestPointIn, offset, type Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { airspace, orbitOf, padAt, SCENE_CHANGE_MS, SHIP_WIDTH } from './layout';
import { CREW, isGrounded, type Step, type Voyage } from './voyage';

const PORTHOLES = {
  astronaut: { y: 72, size: 42 },
  dog: { y: 119, size: 34 },
  alien: { y: 157, size: 26 },
};
const LANDS_WITHIN = 84;
const STEERS_EVERY = 36;
const MOST_LEAN = 55;
const SCALE = SHIP_WIDTH / rocketArt.ship.width;

/** On the ground a tap launches it. In space it follows a finger, and a tap flies it onward. */
export function Ship({ voyage, take }: { voyage: Voyage; take: Dispatch<Step> }): ReactElement {
  const stage = useStage();
  const { voice, sparks, pack } = usePlay();
  const timers = useTimers();
  const aloft = stage.at(0.5, 0.42);
  const course = usePlaces<'ship'>(() => aloft);
  const [lean, setLean] = useState(0);
  const { phase, world, crew } = voyage;
  const grounded = isGrounded(voyage);
  const inSpace = phase === 'flying' ? course.of('ship') : orbitOf(stage, world);
  const shrink = grounded ? 1 : 0.7;
  const unit = SCALE * stage.unit;

  const steer = (to: Point, from: Point): void => {
    course.move('ship', to, airspace(stage));
    setLean(clamp((to.x - from.x) / 1.5, -MOST_LEAN, MOST_LEAN));
    timers.after(700, () => setLean(0), 'lean');
  };
  const letGo = (point: Point): void => {
    const at = nearestPointIn(airspace(stage), point);
    const near = (['moon', 'earth'] as const).find(
      (one) => distance(orbitOf(stage, one), at) < LANDS_WITHIN,
    );
    course.move('ship', at, airspace(stage));
    if (near) take({ type: 'approach', world: near });
  };
  const follow = (start: Point): Grip => {
    let last = start;
    voice.sound('swish');
    sparks.ripple(start);
    steer(start, inSpace);
    const move = (finger: Point): void => {
      if (distance(last, finger) < STEERS_EVERY) return;
      steer(finger, last);
      last = finger;
    };
    return { move, lift: letGo };
  };

  return (
    <>
      {phase === 'flying' && (
        <Ground name="space" label={pack.text('rocket')} box={stage.bleed} onPress={follow} />
      )}
      <Piece
        name="rocket"
        word="rocket"
        sound="click"
        at={grounded ? offset(padAt(stage), 0, -112) : inSpace}
        size={SHIP_WIDTH * shrink}
        height={rocketArt.ship.height * SCALE * shrink}
        layer={1}
        travelMs={SCENE_CHANGE_MS}
        turn={phase === 'flying' ? lean : 0}
        scale={phase === 'landing' ? 0.25 : shrink}
        easeMs={600}
        reaction={grounded ? 'wiggle' : 'swell'}
        cue={phase}
        onTouch={() => grounded && course.move('ship', aloft, airspace(stage))}
        onDrop={(point) => (grounded ? take({ type: 'liftOff' }) : letGo(point))}
        onTap={() =>
          take(
            grounded
              ? { type: 'countDown' }
              : { type: 'approach', world: world === 'earth' ? 'moon' : 'earth' },
          )
        }
      >
        <View style={{ width: SHIP_WIDTH * stage.unit, alignItems: 'center' }}>
          {phase !== 'landed' && (
            <View testID="flame" style={{ position: 'absolute', top: 186 * unit }}>
              <Idle kind="breathe">
                <Picture art={rocketArt.flame} width={(grounded ? 30 : 56) * unit} />
              </Idle>
            </View>
          )}
          <Picture art={rocketArt.ship} width={SHIP_WIDTH * stage.unit} />
          {CREW.filter((member) => crew[member] === 'aboard').map((member) => (
            <Face
              key={member}
              testID={`aboard-${member}`}
              art={things[member]}
              at={{ x: SHIP_WIDTH / 2, y: PORTHOLES[member].y * SCALE }}
              size={PORTHOLES[member].size * SCALE}
            />
          ))}
        </View>
      </Piece>
    </>
  );
}
