import { useState, type ReactElement } from 'react';

import { avatarsArt } from '@/assets/art/avatars';
import { Button } from '@/components/common/Button';
import { Choice, Choices } from '@/components/common/Choices';
import { Copy } from '@/components/common/Copy';
import { Notice } from '@/components/common/Notice';
import { RowPanel } from '@/components/common/Panel';
import { Question } from '@/components/common/Question';
import { AdultPage } from '@/components/screens/shared/AdultPage';
import { useLargeText } from '@/hooks/useLargeText';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { recommendedToys } from '@/rules/age';
import { AGE_BANDS } from '@/rules/catalogue';
import { SHELF_SIZE } from '@/rules/rotation';
import { activeChild } from '@/store/appState';
import { useApp } from '@/store/store';

import { ToyChoice } from './components/ToyChoice';

export function SelectionScreen(): ReactElement | null {
  const t = useAdultText();
  // Large notes would leave the list no room, so they go after it.
  const largeText = useLargeText();
  const children = useApp((state) => state.children);
  const { toggleToy, resetSelection } = useApp.getState();
  const [shownId, setShownId] = useState(() => activeChild(useApp.getState())?.profile.id);
  const [asking, setAsking] = useState(false);
  const child = children.find(({ profile }) => profile.id === shownId);
  if (!child) return null;

  const { profile, selection } = child;
  const recommended = recommendedToys(profile, new Date());
  const chosen = selection.toyIds.length;
  const notes = (
    <>
      {chosen === 0 && <Notice text={t('selection.none')} />}
      {chosen > SHELF_SIZE && (
        <Notice testID="rotation-note" text={t('selection.rotation', { most: SHELF_SIZE })} />
      )}
    </>
  );
  const tally = (
    <>
      {!largeText && notes}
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
      {AGE_BANDS.map(({ fromYears, toys }) => (
        <RowPanel key={fromYears} title={t(`selection.from${fromYears}`)}>
          {toys.map(({ id }) => (
            <ToyChoice
              key={id}
              id={id}
              recommended={recommended.includes(id)}
              chosen={selection.toyIds.includes(id)}
              onToggle={() => toggleToy(profile.id, id)}
            />
          ))}
        </RowPanel>
      ))}
      {largeText && notes}
      <Button
        testID="reset-selection"
        look="secondary"
        label={t('selection.reset')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Question
          title={t('selection.resetTitle')}
          detail={t('selection.resetDetail', { name: profile.name })}
          confirmLabel={t('selection.reset')}
          cancelLabel={t('common.cancel')}
          onConfirm={() => {
            resetSelection(profile.id);
            setAsking(false);
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </AdultPage>
  );
}
