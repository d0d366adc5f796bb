import { createStore, type StoreApi } from 'zustand/vanilla';

import { settingsSchema, validateValue } from '@/storage/schemas';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';

import type { RecordStoreContext } from './recordStoreContext';

export interface SettingsState {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function createSettingsStore({
  repository,
  enqueueTask,
}: RecordStoreContext): StoreApi<SettingsState> {
  return createStore<SettingsState>()((set, get) => ({
    settings: DEFAULT_SETTINGS,

    updateSettings: (changes) =>
      enqueueTask(async () => {
        const settings = validateValue(settingsSchema, { ...get().settings, ...changes });
        await repository.saveSection('settings', settings);
        set({ settings });
      }),
  }));
}
