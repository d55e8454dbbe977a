import type { ReactElement } from 'react';

import { Picture, type Art } from '@/components/common/Picture';
import { useStage } from '@/toykit/stage/stage';

import { Choice, type ChoiceProps } from './Choice';

type DoorProps = Omit<ChoiceProps, 'children'> & { art: Art };

/** A round button. */
export function Door({ art, ...choice }: DoorProps): ReactElement {
  return (
    <Choice {...choice}>
      <Picture art={art} width={choice.box.width * useStage().unit} />
    </Choice>
  );
}
