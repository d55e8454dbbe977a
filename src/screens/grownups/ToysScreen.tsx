import { useState, type ReactElement } from 'react';

import { avatarsArt } from '@/assets/art/avatars';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { recommendedToys } from '@/rules/age';
import { AGE_BANDS } from '@/rules/catalogue';
import { SHELF_SIZE } from '@/rules/rotation';
import { TOY_LOOKS } from '@/screens/shelf/toyLooks';
import { activeChild } from '@/state/appState';
import { useApp } from '@/state/store';
import { Button } from '@/ui/Button';
import { RowCard, Section } from '@/ui/Card';
import { Chip, Chips } from '@/ui/Chips';
import { Copy } from '@/ui/Copy';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';

import { AdultPage } from './AdultPage';

export function ToysScreen(): ReactElement | null {
  const t = useAdultText();
  const toyText = useMenuText();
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
        <Chips label={t('selection.whose')}>
          {children.map(({ profile: { id, name, avatarId } }, place) => (
            <Chip
              key={id}
              testID={`toys-for-${place}`}
              label={name}
              art={avatarsArt[avatarId]}
              checked={id === shownId}
              onPress={() => setShownId(id)}
            />
          ))}
        </Chips>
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
        <Section key={fromYears} title={t(`selection.from${fromYears}`)}>
          <RowCard>
            {toys.map(({ id, nameKey }) => (
              <Row
                key={id}
                testID={`select-${id}`}
                role="switch"
                art={TOY_LOOKS[id].picture}
                title={toyText(nameKey)}
                badge={
                  recommended.includes(id)
                    ? { text: t('selection.recommended'), testID: `recommended-${id}` }
                    : undefined
                }
                checked={selection.toyIds.includes(id)}
                onPress={() => toggleToy(profile.id, id)}
              />
            ))}
          </RowCard>
        </Section>
      ))}
    </AdultPage>
  );
}
