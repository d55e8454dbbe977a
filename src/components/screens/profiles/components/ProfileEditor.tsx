import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/common/Button';
import { Question } from '@/components/common/Question';
import { ProfileForm } from '@/components/screens/profiles/ProfileForm';
import { useAdultText } from '@/i18n/menus/useAdultText';
import type { ProfileDraft } from '@/rules/profile';
import { useApp } from '@/store/store';
import { useLatest } from '@/utils/useLatest';

interface Edit {
  /** Null for a new profile. */
  profileId: string | null;
  original: ProfileDraft;
  draft: ProfileDraft;
}

/** Kept outside the screen: a phone call closes the grown-ups area, but must not lose typed text. */
export const useOpenEdit = create<{ edit: Edit | null }>(() => ({ edit: null }));

export function beginEdit(profileId: string | null, original: ProfileDraft): void {
  useOpenEdit.setState({ edit: { profileId, original, draft: original } });
}

function endEdit(): void {
  useOpenEdit.setState({ edit: null });
}

export function ProfileEditor({ edit }: { edit: Edit }): ReactElement {
  const t = useAdultText();
  const [asking, setAsking] = useState(false);
  const { addProfile, editProfile } = useApp.getState();
  const { profileId, original, draft } = edit;

  const leave = (): void => (shallow(draft, original) ? endEdit() : setAsking(true));
  const latestLeave = useLatest(leave);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      latestLeave.current();
      return true;
    });
    return () => listener.remove();
  }, [latestLeave]);

  return (
    <>
      <ProfileForm
        testID="screen-profiles"
        title={profileId ? t('profiles.edit') : t('profiles.add')}
        onBack={leave}
        draft={draft}
        onChange={(changed) => useOpenEdit.setState({ edit: { ...edit, draft: changed } })}
        save={(filled) => (profileId ? editProfile(profileId, filled) : addProfile(filled))}
        pinned={(saveThen) => (
          <Button testID="profile-save" label={t('form.save')} onPress={() => saveThen(endEdit)} />
        )}
      />
      {asking && (
        <Question
          title={t('form.discardTitle')}
          detail={t('form.discardDetail')}
          confirmLabel={t('form.discard')}
          cancelLabel={t('form.keep')}
          onConfirm={endEdit}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
