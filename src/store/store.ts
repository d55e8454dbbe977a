import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type UseBoundStore } from 'zustand';

import { connectBilling } from '@/billing/connectBilling';

import type { AppState, AppStore } from './appState';
import { gateSlice } from './gateSlice';
import { idleSlice } from './idleSlice';
import { lifecycleSlice } from './lifecycleSlice';
import { navigationSlice } from './navigationSlice';
import { type ConnectBilling, planSlice } from './planSlice';
import { profilesSlice } from './profilesSlice';
import { settingsSlice } from './settingsSlice';
import type { Disk } from './vault';

export function createAppStore(disk: Disk, connect: ConnectBilling): UseBoundStore<AppStore> {
  return create<AppState>((_set, _get, store) => ({
    ...lifecycleSlice(store, disk),
    ...navigationSlice(store),
    ...profilesSlice(store),
    ...settingsSlice(store),
    ...gateSlice(store),
    ...idleSlice(store),
    ...planSlice(store, connect),
  }));
}

export const useApp = createAppStore(AsyncStorage, connectBilling);
