import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { TextField } from '@/components/common/TextField';
import { AdultPage, type AdultPageProps } from '@/components/screens/shared/AdultPage';
import { space } from '@/constants/theme';
import { useAdultText } from '@/i18n/menus/useAdultText';
import type { Child } from '@/rules/child';
import {
  AVATAR_IDS,
  MAX_NAME_LENGTH,
  MAX_PROFILES,
  type ProfileDraft,
  type ProfileProblem,
} from '@/rules/profile';

import { AvatarChoices, BirthChoices } from './components/ProfileChoices';

type Field = 'name' | 'birth';

const FIELD_OF: Record<ProfileProblem, Field> = {
  nameEmpty: 'name',
  nameTooLong: 'name',
  tooManyProfiles: 'name',
  birthMissing: 'birth',
  birthInFuture: 'birth',
  tooOld: 'birth',
};

/** It starts on a picture that no brother or sister has, since children find their shelf by it. */
export function blankDraft(children: Child[]): ProfileDraft {
  const unused = AVATAR_IDS.find((id) => children.every(({ profile }) => profile.avatarId !== id));
  return { name: '', birthYear: null, birthMonth: null, avatarId: unused ?? AVATAR_IDS[0] };
}

/** Draws the form's buttons. `saveThen` runs `next` only if the profile was saved. */
type Buttons = (saveThen: (next: () => void) => void) => ReactNode;

interface ProfileFormProps extends Pick<AdultPageProps, 'testID' | 'title' | 'onBack'> {
  draft: ProfileDraft;
  onChange: (draft: ProfileDraft) => void;
  save: (draft: ProfileDraft) => ProfileProblem[];
  /** Buttons after the last field. */
  ending?: Buttons;
  /** Buttons that stay in view. */
  pinned?: Buttons;
}

export function ProfileForm(props: ProfileFormProps): ReactElement {
  const { draft, onChange, save, ending, pinned, ...page } = props;
  const t = useAdultText();
  const [problems, setProblems] = useState<ProfileProblem[]>([]);
  const scroll = useRef<ScrollView>(null);

  const change = (field: Field | null, changes: Partial<ProfileDraft>): void => {
    if (field !== 'name') Keyboard.dismiss();
    setProblems(problems.filter((problem) => FIELD_OF[problem] !== field));
    onChange({ ...draft, ...changes });
  };

  const saveThen = (next: () => void): void => {
    const found = save(draft);
    setProblems(found);
    Keyboard.dismiss();
    // Both messages sit near the top: one under the name, one over the years.
    if (found.length > 0) scroll.current?.scrollTo({ y: 0, animated: false });
    else next();
  };

  const messageFor = (field: Field): ReactNode => {
    const problem = problems.find((found) => FIELD_OF[found] === field);
    if (!problem) return null;
    const text =
      problem === 'tooManyProfiles'
        ? t('profiles.full', { most: MAX_PROFILES })
        : t(`form.${problem}`, { most: MAX_NAME_LENGTH });
    const testID = problem === problems[0] ? 'form-error' : 'form-error-next';
    return <Notice tone="problem" testID={testID} text={text} />;
  };

  return (
    <AdultPage {...page} scrollRef={scroll} footer={pinned?.(saveThen)}>
      <Panel title={t('form.name')}>
        <TextField
          testID="profile-name"
          label={t('form.name')}
          invalid={problems.some((problem) => FIELD_OF[problem] === 'name')}
          value={draft.name}
          onChangeText={(name) => change('name', { name })}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {messageFor('name')}
      </Panel>
      <BirthChoices
        draft={draft}
        message={messageFor('birth')}
        onChoose={(changes) => change('birth', changes)}
      />
      <AvatarChoices draft={draft} onChoose={(changes) => change(null, changes)} />
      {ending && <View style={styles.ending}>{ending(saveThen)}</View>}
    </AdultPage>
  );
}

const styles = StyleSheet.create({ ending: { gap: space.medium } });
