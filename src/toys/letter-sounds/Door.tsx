import { memo, type ReactElement } from 'react';

import { lettersArt } from '@/assets/art/letters';
import { Picture } from '@/components/common/Picture';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { useStage } from '@/toykit/stage/stage';

import { Choice, type ChoiceProps } from './Choice';

const DOORS = {
  alphabet: { art: 'to_alphabet', label: 'letters.alphabet' },
  baskets: { art: 'to_baskets', label: 'letters.baskets' },
  back: { art: 'to_board', label: 'letters.board' },
  next: { art: 'arrow', label: 'letters.next' },
} as const;

interface DoorProps extends Pick<ChoiceProps, 'box' | 'intent' | 'onChoose' | 'onSwipe'> {
  name: keyof typeof DOORS;
}

/** A round button. */
export const Door = memo(function Door(props: DoorProps): ReactElement {
  const { art, label } = DOORS[props.name];
  const t = useMenuText();
  return (
    <Choice {...props} label={t(label)}>
      <Picture art={lettersArt[art]} width={props.box.width * useStage().unit} />
    </Choice>
  );
});
