import { useMemo, useRef, useState, type ReactElement } from 'react';

import type { Grip } from '@/touch/fingers';
import { createPathStore, type PathStore } from '@/toykit/motion/LivePath';
import { Ground } from '@/toykit/pieces/Ground';
import { usePlay } from '@/toykit/stage/toy';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { centreOf, distance, gapTo, inset, nearestPointIn, rectAround } from '@/utils/geometry';
import type { Point, Rect } from '@/utils/geometry';

import { extended, pathOf, scaleToFit, type Drawing, type Mark } from './drawing';
import { Ink, THICKNESS, WetInk } from './Ink';

const SMALLEST_STEP = 5;
const MOVES_IN_A_MARK = 40;
/** A growing mark renders only when it outgrows this much room round it. */
const ROOM_TO_GROW = 90;

interface Growing {
  id: number;
  crayon: number;
  path: PathStore;
  room: Rect;
}

interface DrawingSheetProps {
  box: Rect;
  drawing: Drawing;
  crayon: number;
  onMark: (mark: Mark) => void;
}

function roomAround(points: Point[]): Rect {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return inset({ x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y }, -ROOM_TO_GROW);
}

/** Android redraws a changed SVG whole, so the top stretch and each growing mark have their own. */
export function DrawingSheet({ box, drawing, crayon, onMark }: DrawingSheetProps): ReactElement {
  const { voice, pack } = usePlay();
  const [growing, setGrowing] = useState<Growing[]>([]);
  const marksBegun = useRef(0);
  const [middle, inside] = [centreOf(box), inset(box, THICKNESS / 2)];
  const scale = scaleToFit(drawing, inside);
  const finished = useMemo(() => {
    const part = rectAround({ x: 0, y: 0 }, box.width / scale, box.height / scale);
    return [drawing.stretches.slice(0, -1), drawing.stretches.slice(-1)].map((stretches, tier) => (
      <Ink key={tier} stretches={stretches} part={part} scale={scale} />
    ));
  }, [drawing, box.width, box.height, scale]);

  const onPaper = (finger: Point): Point => {
    const { x, y } = nearestPointIn(inside, finger);
    return { x: (x - middle.x) / scale, y: (y - middle.y) / scale };
  };

  const press = (start: Point): Grip => {
    let [last, moves] = [start, 0];
    let points: Point[] = [];
    let shown: Growing | undefined;
    const show = (next?: Growing): void => {
      const old = shown;
      shown = next;
      setGrowing((marks) => marks.filter((other) => other !== old).concat(next ?? []));
    };
    const growTo = (point: Point): void => {
      points = extended(points, point);
      const path = shown?.path ?? createPathStore();
      path.setState(pathOf(points), true);
      if (shown && gapTo(inset(shown.room, THICKNESS), point) === 0) return;
      show({ id: shown?.id ?? marksBegun.current++, crayon, path, room: roomAround(points) });
    };
    const finish = (): void => {
      if (shown) onMark({ crayon, points });
      points = [];
      show();
    };
    const move = (finger: Point): void => {
      if (distance(last, finger) < SMALLEST_STEP) return;
      if (++moves % MOVES_IN_A_MARK === 0) {
        finish();
        growTo(onPaper(last));
      }
      growTo(onPaper(finger));
      last = finger;
      voice.rub('scribble');
    };
    growTo(onPaper(start));
    voice.sound('scribble');
    return { move, lift: finish, cancel: finish };
  };
  // Unlike other grounds, the paper keeps a touch at its edge from the pieces beside it.
  useStageTarget({ box: () => box, press, shared: true });

  return (
    <Ground name="paper" label={pack.text('paper')} box={box} onPress={press}>
      {finished}
      {growing.map(({ id, crayon: held, path, room }) => (
        <WetInk key={id} crayon={held} path={path} part={room} scale={scale} />
      ))}
    </Ground>
  );
}
