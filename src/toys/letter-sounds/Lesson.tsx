import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { centreOf, type Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { Board } from './Board';
import { CardFace } from './CardFace';
import { formsOf, type Laid, type Reader } from './cards';
import { Choice } from './Choice';
import type { Intent } from './Intent';
import { layoutFor, otherFormBox, picturePlaces } from './layout';
import { RIDE_MS, RidingPicture } from './RidingPicture';
import { cardLines } from './speech';
import { Tray } from './Tray';
import type { Arrival, Ways } from './useWays';

interface Ride {
  laid: Laid;
  picture: number;
  slide: Point[];
}

interface LessonProps {
  reader: Reader;
  intent: Intent;
  laid: Laid;
  arrival?: Arrival;
  ways: Ways;
}

/** The board with its pictures, and the tray. */
export function Lesson({ reader, intent, laid, arrival, ways }: LessonProps): ReactElement {
  const stage = useStage();
  const { voice } = usePlay();
  const timers = useTimers();
  const { card, written } = laid;
  const layout = useMemo(() => layoutFor(stage), [stage]);
  const count = card.pictures.length;
  const places = useMemo(() => picturePlaces(layout, count, stage.wide), [layout, count, stage]);
  const otherForm = formsOf(reader, card).find((form) => form !== written);
  const corner = otherFormBox(layout);

  const [ride, setRide] = useState<Ride>();
  const onRide = useCallback(
    (picture: number, slide: Point[]) => {
      setRide({ laid, picture, slide });
      timers.after(RIDE_MS, () => setRide(undefined), 'ride');
    },
    [laid, timers],
  );

  return (
    <>
      <Board
        hasFoot={!!(otherForm ?? card.pinyin)}
        {...{ laid, arrival, layout, intent, onRide }}
      />
      {otherForm && (
        <Choice
          name="other-form"
          label={otherForm}
          box={corner}
          tilt={4}
          intent={intent}
          onTouch={() => voice.say(...cardLines({ card, written: otherForm }))}
          onChoose={() => ways.lay({ card, written: otherForm }, centreOf(corner))}
        >
          <CardFace kind="plain" forms={[otherForm]} width={corner.width} />
        </Choice>
      )}
      {places.map((place, index) => {
        const picture = card.pictures[index];
        const slide = ride?.laid === laid && ride.picture === index ? ride.slide : undefined;
        return (
          picture && (
            <RidingPicture key={index} {...{ picture, index, place, slide }} cue={arrival?.turn} />
          )
        );
      })}
      <Tray
        box={layout.tray}
        chosen={card}
        onLay={ways.lay}
        onBaskets={ways.toBaskets}
        {...{ reader, intent }}
      />
    </>
  );
}
