import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarsArt } from '@/assets/art/avatars';
import { Button, RoundButton } from '@/components/common/Button';
import { Copy } from '@/components/common/Copy';
import { Notice } from '@/components/common/Notice';
import { RowPanel } from '@/components/common/Panel';
import { Question } from '@/components/common/Question';
import { Row } from '@/components/common/Row';
import { AdultPage } from '@/components/screens/shared/AdultPage';
import { space } from '@/constants/theme';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useDates } from '@/i18n/menus/useDates';
import { MAX_PROFILES, type Profile } from '@/rules/profile';
import { activeChild } from '@/store/appState';
import { useApp } from '@/store/store';

import { NewAgeOffer } from './components/NewAgeOffer';
import { beginEdit, ProfileEditor, useOpenEdit } from './components/ProfileEditor';
import { blankDraft } from './ProfileForm';

export function ProfilesScreen(): ReactElement {
  const edit = useOpenEdit((state) => state.edit);
  return edit ? <ProfileEditor edit={edit} /> : <ProfileList />;
}

function ProfileList(): ReactElement {
  const t = useAdultText();
  const dates = useDates();
  const children = useApp((state) => state.children);
  const activeId = useApp((state) => activeChild(state)?.profile.id);
  const [deleting, setDeleting] = useState<Profile | null>(null);
  const several = children.length > 1;

  const footer =
    children.length < MAX_PROFILES ? (
      <Button
        testID="profile-add"
        label={t('profiles.add')}
        onPress={() => beginEdit(null, blankDraft(children))}
      />
    ) : (
      <Notice testID="profiles-full" text={t('profiles.full', { most: MAX_PROFILES })} />
    );

  return (
    <AdultPage testID="screen-profiles" title={t('profiles.title')} footer={footer}>
      <RowPanel>
        {children.map(({ profile }, place) => (
          <View key={profile.id} style={styles.entry}>
            <View style={styles.details}>
              <Row
                testID={`profile-edit-${place}`}
                art={avatarsArt[profile.avatarId]}
                title={profile.name}
                detail={t('profiles.born', {
                  date: dates.monthAndYear(new Date(profile.birthYear, profile.birthMonth - 1, 15)),
                })}
                badge={
                  several && profile.id === activeId ? { text: t('profiles.playing') } : undefined
                }
                onPress={() => beginEdit(profile.id, profile)}
              />
            </View>
            {several && (
              <View style={styles.bin}>
                <RoundButton
                  testID={`profile-delete-${place}`}
                  glyph="bin"
                  label={t('profiles.deleteNamed', { name: profile.name })}
                  onPress={() => setDeleting(profile)}
                />
              </View>
            )}
          </View>
        ))}
      </RowPanel>
      <Copy kind="note">{several ? t('profiles.switchHint') : t('profiles.lastHint')}</Copy>
      {deleting && (
        <Question
          title={t('profiles.deleteTitle', { name: deleting.name })}
          detail={t('profiles.deleteDetail')}
          confirmLabel={t('profiles.delete')}
          cancelLabel={t('common.cancel')}
          onConfirm={() => {
            useApp.getState().deleteProfile(deleting.id);
            setDeleting(null);
          }}
          onCancel={() => setDeleting(null)}
        />
      )}
      <NewAgeOffer />
    </AdultPage>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  bin: { paddingRight: space.medium },
});
