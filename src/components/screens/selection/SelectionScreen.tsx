import { useState, type ReactElement } from 'react';

import { avatarsArt } from '@/assets/art/avatars';
import { Button } from '@/components/common/Button';
import { Choice, Choices } from '@/components/common/Choices';
import { Copy } from '@/components/common/Copy';
import { Notice } from '@/components/common/Notice';
import { RowPanel } from '@/components/common/Panel';
import { Row } from '@/components/common/Row';
import { AdultPage } from '@/components/screens/shared/AdultPage';
import { toyPicture } from '@/components/screens/shared/toyLooks';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useToyName } from '@/i18n/menus/useToyName';
import { recommendedToys } from '@/rules/age';
import { AGE_BANDS } from '@/rules/catalogue';
import { SHELF_SIZE } from '@/rules/rotation';
import { activeChild } from '@/store/appState';
import { useApp } from '@/store/store';

export function SelectionScreen(): ReactElement | null {
  const t = useAdultText();
  const toyText = useToyName();
  const children = useApp((state) => state.children);
  const { toggleToy, resetSelection } = useApp.getState();
  const [shownId, setShownId] = useState(() => activeChild(useApp.getState())?.profile.id);
  const child = children.find(({ profile }) => profile.id === shownId);
  if (!child) return null;

  const { profile, selection } = child;
  const recommended = recommendedToys(profile, new Date());
  const chosen = selection.toyIds.length;
  const tally = (
    <>
      {chosen === 0 && <Notice text={t('selection.none')} />}
      {chosen > SHELF_SIZE && (
        <Notice testID="rotation-note" text={t('selection.rotation', { most: SHELF_SIZE })} />
      )}
      <Copy testID="selected-count" kind="strong" centred aria-live="polite">
        {t('selection.count', { chosen })}
      </Copy>
    </>
  );

  return (
    <AdultPage testID="screen-toys" title={t('selection.title')} footer={tally}>
      {children.length > 1 && (
        <Choices label={t('selection.whose')}>
          {children.map(({ profile: { id, name, avatarId } }, place) => (
            <Choice
              key={id}
              testID={`toys-for-${place}`}
              label={name}
              art={avatarsArt[avatarId]}
              checked={id === shownId}
              onPress={() => setShownId(id)}
            />
          ))}
        </Choices>
      )}
      <Copy kind="note">
        {t(selection.customized ? 'selection.customised' : 'selection.following', {
          name: profile.name,
        })}
      </Copy>
      <Button
        testID="reset-selection"
        look="secondary"
        label={t('selection.reset')}
        onPress={() => resetSelection(profile.id)}
      />
      {AGE_BANDS.map(({ fromYears, toys }) => (
        <RowPanel key={fromYears} title={t(`selection.from${fromYears}`)}>
          {toys.map(({ id }) => (
            <Row
              key={id}
              testID={`select-${id}`}
              role="switch"
              art={toyPicture(id, 'en')}
              title={toyText(id)}
              badge={
                recommended.includes(id)
                  ? { text: t('selection.recommended'), testID: `recommended-${id}` }
                  : undefined
              }
              checked={selection.toyIds.includes(id)}
              onPress={() => toggleToy(profile.id, id)}
            />
          ))}
        </RowPanel>
      ))}
    </AdultPage>
  );
}
