import { memo, useState, type ReactElement } from 'react';

import { Piece } from '@/toykit/pieces/Piece';
import { usePlay } from '@/toykit/stage/toy';
import { centreOf, type Rect } from '@/utils/geometry';

import { Theatre } from './Theatre';
import { useShow } from './useShow';

interface ShowProps {
  word: string;
  box: Rect;
  alive: boolean;
  hushed: boolean;
  curtained: boolean;
  onTouch: () => void;
}

/** The picture in its theatre. It says its word when touched, and performs once that is built. */
export const Show = memo(function Show({
  word,
  box,
  alive,
  hushed,
  curtained,
  onTouch,
}: ShowProps): ReactElement {
  const { voice, pack } = usePlay();
  const [nudges, setNudges] = useState(0);
  const show = useShow(word, alive, box);

  const touch = (): void => {
    if (alive) show.encore();
    if (hushed) voice.sound('tap');
    else voice.say(word);
    setNudges((count) => count + 1);
    onTouch();
  };

  return (
    <Piece
      name="picture-0"
      label={pack.text(word)}
      at={centreOf(box)}
      size={box.width}
      height={box.height}
      layer="back"
      gait="instant"
      reaction="none"
      onTouch={touch}
    >
      <Theatre shows={show.count} width={box.width} {...{ word, curtained, nudges }} />
    </Piece>
  );
});
