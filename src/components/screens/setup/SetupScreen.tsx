import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Copy } from '@/components/common/Copy';
import { blankDraft, ProfileForm } from '@/components/screens/profiles/ProfileForm';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useApp } from '@/store/store';

import { Welcome } from './components/Welcome';

export function SetupScreen(): ReactElement {
  const t = useAdultText();
  const [welcomed, setWelcomed] = useState(false);
  const [draft, setDraft] = useState(() => blankDraft([]));
  const { addProfile, finishSetup } = useApp.getState();

  if (!welcomed) return <Welcome onHeld={() => setWelcomed(true)} />;
  return (
    <ProfileForm
      testID="screen-setup"
      title={t('setup.formTitle')}
      draft={draft}
      onChange={setDraft}
      save={addProfile}
      ending={(saveThen) => (
        <>
          <Copy kind="note">{t('setup.planNote')}</Copy>
          <Button
            testID="setup-plans"
            label={t('setup.plans')}
            onPress={() => saveThen(() => finishSetup('plans'))}
          />
          <Button
            testID="profile-save"
            look="secondary"
            label={t('form.save')}
            onPress={() => saveThen(() => finishSetup('home'))}
          />
        </>
      )}
    />
  );
}
