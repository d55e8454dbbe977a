import { useMemo, useState, type ReactElement } from 'react';

import type { Grip } from '@/touch/fingers';
import { Ground } from '@/toykit/pieces/Ground';
import { usePlay } from '@/toykit/stage/toy';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { centreOf, distance, inset, nearestPointIn, rectAround } from '@/utils/geometry';
import type { Point, Rect } from '@/utils/geometry';

import { extended, pathOf, scaleToFit, type Drawing, type Mark } from './drawing';
import { Ink, THICKNESS } from './Ink';

const SMALLEST_STEP = 5;
const MOVES_IN_A_MARK = 40;

interface DrawingSheetProps {
  box: Rect;
  drawing: Drawing;
  crayon: number;
  onMark: (mark: Mark) => void;
}

function boxAround(points: Point[]): Rect {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return inset({ x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y }, -THICKNESS);
}

/** Android redraws a changed SVG whole, so the top stretch and each growing mark have their own. */
export function DrawingSheet({ box, drawing, crayon, onMark }: DrawingSheetProps): ReactElement {
  const { voice, pack } = usePlay();
  const [growing, setGrowing] = useState<Mark[]>([]);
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
    let mark: Mark | undefined;
    const show = (points?: Point[]): void => {
      const [old, next] = [mark, points && { crayon, points }];
      mark = next;
      setGrowing((marks) => marks.filter((other) => other !== old).concat(next ?? []));
    };
    const finish = (): void => {
      if (mark) onMark(mark);
      show();
    };
    const move = (finger: Point): void => {
      if (distance(last, finger) < SMALLEST_STEP) return;
      if (++moves % MOVES_IN_A_MARK === 0) finish();
      show(extended(mark?.points ?? [onPaper(last)], onPaper(finger)));
      last = finger;
      voice.rub('scribble');
    };
    show([onPaper(start)]);
    voice.sound('scribble');
    return { move, lift: finish, cancel: finish };
  };
  // Unlike other grounds, the paper keeps a touch at its edge from the pieces beside it.
  useStageTarget({ box: () => box, press, shared: true });

  return (
    <Ground name="paper" label={pack.text('paper')} box={box} onPress={press}>
      {finished}
      {growing.map(({ crayon: held, points }, index) => (
        <Ink
          key={index}
          stretches={[{ crayon: held, path: pathOf(points) }]}
          part={boxAround(points)}
          scale={scale}
        />
      ))}
    </Ground>
  );
}
