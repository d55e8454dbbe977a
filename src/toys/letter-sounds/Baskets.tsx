import { useMemo, type ReactElement } from 'react';

import { Spot } from '@/toykit/pieces/Spot';
import { useStage } from '@/toykit/stage/stage';
import type { Point } from '@/utils/geometry';

import { basketLayoutFor, perchOver, seatIn } from './basketLayout';
import { BasketPiece, FindPiece } from './BasketPieces';
import type { Reader } from './cards';
import { Door } from './Door';
import type { Intent } from './Intent';
import { trayEnds } from './layout';
import { isSorted, type Find, type Round } from './sorting';
import { useSorting } from './useSorting';

interface BasketsProps {
  reader: Reader;
  intent: Intent;
  dealt: Round;
  onChange: (round: Round) => void;
  onDeal: () => void;
  onBack: (at: Point) => void;
}

/** Letters that stand as baskets, and the pictures to put in them. Give each deal its own key. */
export function Baskets(props: BasketsProps): ReactElement {
  const { reader, intent, dealt, onChange, onDeal, onBack } = props;
  const stage = useStage();
  const { baskets, finds } = dealt;
  const layout = useMemo(
    () => basketLayoutFor(stage, baskets.length, finds.length),
    [stage, baskets, finds],
  );
  const [left, right] = useMemo(() => trayEnds(layout.tray), [layout]);
  const { round, visits, cues, acts } = useSorting(dealt, layout.baskets, onChange);

  const insideOf = (basket: number): number[] =>
    round.sorted.filter((index) => finds[index]?.basket === basket);
  const whereIs = ({ basket }: Find, index: number): Point | undefined => {
    const own = layout.baskets[basket];
    const inside = insideOf(basket);
    if (own && inside.includes(index)) return seatIn(own, inside.indexOf(index), inside.length);
    const host = visits[index] ?? -1;
    const visited = layout.baskets[host];
    return visited ? perchOver(visited, insideOf(host).length === 0) : layout.homes[index];
  };

  return (
    <>
      {finds.map((find, index) => {
        const at = whereIs(find, index);
        const outside = visits[index] === undefined ? 'waiting' : 'visiting';
        const stay = round.sorted.includes(index) ? 'inside' : outside;
        const cue = cues[`find-${index}`];
        return (
          at && <FindPiece key={index} {...at} {...{ find, index, layout, stay, acts, cue }} />
        );
      })}
      {baskets.map((card, index) => {
        const [box, cue] = [layout.baskets[index], cues[`basket-${index}`]];
        return box && <BasketPiece key={index} {...{ card, index, box, reader, acts, cue }} />;
      })}
      {layout.spots.map((box, index) => (
        <Spot key={index} name={`basket-${index}`} label={baskets[index]?.text} box={box} />
      ))}
      <Door name="back" box={left} intent={intent} onChoose={onBack} />
      {isSorted(round) && <Door name="next" box={right} intent={intent} onChoose={onDeal} />}
    </>
  );
}
