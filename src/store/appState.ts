import type { StoreApi } from 'zustand';

import type { Child } from '@/rules/child';

import type { GateSlice } from './gateSlice';
import type { LifecycleSlice } from './lifecycleSlice';
import type { NavigationSlice } from './navigationSlice';
import type { PlanSlice } from './planSlice';
import type { ProfilesSlice } from './profilesSlice';
import type { SettingsSlice } from './settingsSlice';

export type AppState = GateSlice &
  LifecycleSlice &
  NavigationSlice &
  PlanSlice &
  ProfilesSlice &
  SettingsSlice;

export type AppStore = StoreApi<AppState>;

/** The chosen child, or the first if that one is gone. Undefined only before setup. */
export function activeChild({ children, settings }: AppState): Child | undefined {
  return children.find(({ profile }) => profile.id === settings.activeProfileId) ?? children[0];
}
