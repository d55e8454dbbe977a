import { useState, type ReactElement } from 'react';

import { townArt } from '@/assets/art/town';
import { Face } from '@/toykit/pieces/Face';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import type { Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { callAt, PEOPLE, stopBeside, WAITING, type Stop } from './busRoute';
import { laneOf, levelsOf } from './layout';
import { DRIVE_MS, Vehicle } from './Vehicle';

const LENGTH = 150;
const SCALE = LENGTH / townArt.bus.width;
const STOPS = ['left', 'right'] as const;

/** The bus, its two stops and the people who ride between them. Touching one calls the bus. */
export function BusLine(): ReactElement {
  const stage = useStage();
  const { voice } = usePlay();
  const timers = useTimers();
  const [along, setAlong] = useState(0.5);
  const [travellers, setTravellers] = useState(WAITING);
  const lane = laneOf(stage, 0, LENGTH, 42);
  const { kerb } = levelsOf(stage);
  const onPavement = (stop: Stop, fromEnd: number, up: number): Point => ({
    x: stop === 'left' ? fromEnd : stage.width - fromEnd,
    y: kerb - up,
  });

  const drive = (to: number, pushed: boolean): void => {
    setAlong(to);
    const stop = stopBeside(to);
    if (!stop) return timers.cancel('arrival');
    const arrive = (): void => {
      voice.sound('ding');
      setTravellers((before) => callAt(before, stop));
    };
    timers.after(pushed || to === along ? 150 : DRIVE_MS, arrive, 'arrival');
  };

  return (
    <>
      {STOPS.map((stop) => (
        <Scenery key={stop} art={townArt.stop} at={onPavement(stop, 20, 52)} size={36} />
      ))}
      {PEOPLE.map((person, index) => {
        const stop = STOPS.find((one) => travellers[one].includes(person));
        const size = person === 'baby' ? 54 : 76;
        return (
          <Piece
            key={person}
            name={person}
            word={person}
            sound={person === 'baby' ? 'giggle' : 'pick'}
            art={things[person]}
            at={stop ? onPavement(stop, 66 + 68 * (index % 2), 8 + size / 2) : lane.at(along)}
            size={size}
            depth={kerb}
            gait="leap"
            opacity={stop ? 1 : 0}
            easeMs={stop ? 100 : 700}
            disabled={!stop}
            onTouch={() => drive(stop === 'left' ? 0 : 1, false)}
          />
        );
      })}
      <Vehicle
        word="bus"
        sound="horn"
        art={townArt.bus}
        size={LENGTH}
        lane={lane}
        along={along}
        onDrive={drive}
      >
        {(['dad', ...travellers.bus] as const).map((rider, seat) => (
          <Face
            key={rider}
            testID={`rider-${rider}`}
            art={things[rider]}
            at={{ x: (35 + 51 * seat) * SCALE, y: 34 * SCALE }}
            size={42 * SCALE}
            radius={8}
          />
        ))}
      </Vehicle>
    </>
  );
}
