import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LanguagePreference } from '../i18n/languages';

export type Appearance = 'dark' | 'light' | 'system';

interface PreferencesState {
  appearance: Appearance;
  language: LanguagePreference;
  setAppearance: (appearance: Appearance) => void;
  setLanguage: (language: LanguagePreference) => void;
}

/** Device preferences. They belong to no account, so they outlive a sign-out. `useStartup` hydrates them. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set): PreferencesState => ({
      appearance: 'dark',
      language: 'system',
      setAppearance: (appearance) => set({ appearance }),
      setLanguage: (language) => set({ language }),
    }),
    { name: 'preferences', version: 1, storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
