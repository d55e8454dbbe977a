import { randomUUID } from 'expo-crypto';

import {
  atOpening,
  type Child,
  deservesResetOffer,
  withDepartedToys,
  withDetails,
  withNewsRead,
  withRecommendedToys,
  withToyToggled,
} from '@/rules/child';
import { checkDraft, MAX_PROFILES } from '@/rules/profile';

import { activeChild, type AppStore, type ProfilesSlice } from './appState';

/** Later than every other profile whatever the clock says, since profiles are listed by it. */
function creationTime(children: Child[]): string {
  const taken = children.map(({ profile }) => Date.parse(profile.createdAt) + 1);
  return new Date(Math.max(Date.now(), ...taken)).toISOString();
}

export function profilesSlice({ getState: get, setState: set }: AppStore): ProfilesSlice {
  function change(profileId: string, update: (child: Child) => Child): void {
    set({
      children: get().children.map((child) =>
        child.profile.id === profileId ? update(child) : child,
      ),
    });
  }

  function reshelve(profileId: string, update: (child: Child) => Child): void {
    change(profileId, update);
    set({ shelvedIds: [...new Set([...get().shelvedIds, profileId])] });
  }

  return {
    children: [],
    shelvedIds: [],
    resetOfferedTo: null,

    addProfile(draft) {
      const { children, settings, setupExit } = get();
      // A second tap on Save, while the first is still being stored.
      if (setupExit) return [];
      if (children.length >= MAX_PROFILES) return ['tooManyProfiles'];
      const check = checkDraft(draft, new Date());
      if ('problems' in check) return check.problems;
      const profile = { id: randomUUID(), ...check.details, createdAt: creationTime(children) };
      const activeProfileId = activeChild(get())?.profile.id ?? profile.id;
      const holdTipDue = settings.holdTipDue || children.length === 0;
      set({
        children: [...children, withRecommendedToys(profile, new Date())],
        settings: { ...settings, activeProfileId, setupDone: true, holdTipDue },
      });
      return [];
    },

    editProfile(profileId, draft) {
      const saved = get().children.find(({ profile }) => profile.id === profileId);
      const check = checkDraft(draft, new Date(), saved?.profile);
      if ('problems' in check) return check.problems;
      if (saved && deservesResetOffer(saved, check.details, new Date()))
        set({ resetOfferedTo: profileId });
      change(profileId, (child) => withDetails(child, check.details, new Date()));
      return [];
    },

    deleteProfile(profileId) {
      const children = get().children.filter(({ profile }) => profile.id !== profileId);
      const [first] = children;
      if (!first) return;
      set({ children });
      if (get().settings.activeProfileId === profileId) get().setActiveProfile(first.profile.id);
    },

    setActiveProfile: (activeProfileId) =>
      set({ settings: { ...get().settings, activeProfileId } }),

    toggleToy: (profileId, toyId) => reshelve(profileId, (child) => withToyToggled(child, toyId)),

    resetSelection(profileId) {
      reshelve(profileId, ({ profile }) => withRecommendedToys(profile, new Date()));
      set({ resetOfferedTo: null });
    },

    declineReset: () => set({ resetOfferedTo: null }),

    keepDepartedToys: (profileId) => reshelve(profileId, withDepartedToys),

    markShelfNewsRead: () => set({ children: get().children.map(withNewsRead) }),

    layOutShelf() {
      const profileId = activeChild(get())?.profile.id;
      if (profileId === undefined || get().shelvedIds.includes(profileId)) return;
      reshelve(profileId, (child) => atOpening(child, new Date()));
    },
  };
}
