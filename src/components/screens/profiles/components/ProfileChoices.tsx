import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarsArt } from '@/assets/art/avatars';
import { Choice, Choices } from '@/components/common/Choices';
import { Copy } from '@/components/common/Copy';
import { Panel } from '@/components/common/Panel';
import { Picture } from '@/components/common/Picture';
import { Touchable } from '@/components/common/Touchable';
import { colours, size } from '@/constants/theme';
import { useViewport } from '@/hooks/useViewport';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useDates } from '@/i18n/menus/useDates';
import { birthYears } from '@/rules/age';
import { AVATAR_IDS, type ProfileDraft } from '@/rules/profile';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface ChoicesProps {
  draft: ProfileDraft;
  onChoose: (change: Partial<ProfileDraft>) => void;
}

export function BirthChoices({
  draft,
  onChoose,
  message,
}: ChoicesProps & { message: ReactNode }): ReactElement {
  const t = useAdultText();
  const dates = useDates();
  // A child who has grown past the oldest year on offer keeps their own.
  const years = [...new Set([...birthYears(new Date()), draft.birthYear])].filter(
    (year) => year !== null,
  );

  return (
    <>
      <Panel title={t('form.year')}>
        <Copy kind="note">{t('form.birthHint')}</Copy>
        {message}
        <Choices label={t('form.year')}>
          {years.map((birthYear) => (
            <Choice
              key={birthYear}
              testID={`birth-year-${birthYear}`}
              label={String(birthYear)}
              share="25%"
              checked={draft.birthYear === birthYear}
              onPress={() => onChoose({ birthYear })}
            />
          ))}
        </Choices>
      </Panel>
      <Panel title={t('form.month')}>
        <Choices label={t('form.month')}>
          {MONTHS.map((birthMonth) => (
            <Choice
              key={birthMonth}
              testID={`birth-month-${birthMonth}`}
              label={dates.month(new Date(2000, birthMonth - 1, 15))}
              share="25%"
              checked={draft.birthMonth === birthMonth}
              onPress={() => onChoose({ birthMonth })}
            />
          ))}
        </Choices>
      </Panel>
    </>
  );
}

export function AvatarChoices({ draft, onChoose }: ChoicesProps): ReactElement {
  const t = useAdultText();
  const columns = useViewport().width < size.column ? 4 : 6;
  return (
    <Panel title={t('form.avatar')}>
      <View accessibilityRole="radiogroup" aria-label={t('form.avatar')} style={styles.avatars}>
        {AVATAR_IDS.map((avatarId, place) => (
          <Touchable
            key={avatarId}
            testID={`avatar-${place}`}
            role="radio"
            label={t(`avatars.${avatarId}`)}
            checked={draft.avatarId === avatarId}
            onPress={() => onChoose({ avatarId })}
            style={[styles.avatar, { width: `${Math.floor(1000 / columns) / 10}%` }]}
          >
            <View style={[styles.ring, draft.avatarId === avatarId && styles.chosen]}>
              <Picture art={avatarsArt[avatarId]} width={66} />
            </View>
          </Touchable>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  avatar: { alignItems: 'center' },
  ring: { borderRadius: 40, borderWidth: 4, borderColor: 'transparent' },
  chosen: { borderColor: colours.pine },
});
