import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { BUNDLED_FONTS } from '../config/fonts';
import { i18n } from '../i18n';
import { resolveLanguage } from '../i18n/languages';
import { usePreferencesStore } from '../stores/preferencesStore';

/**
 * Loads the fonts and device preferences, and keeps i18next on the preferred language.
 * Returns true once the first screen can render in its final theme, typeface and language.
 */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(BUNDLED_FONTS);
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);
  const [isLanguageLoaded, setLanguageLoaded] = useState(false);
  const preference = usePreferencesStore((state) => state.language);
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(preference, deviceLanguageCodes);

  useEffect(() => {
    async function loadPreferences(): Promise<void> {
      // Resolves with the defaults in place when the stored value is unreadable.
      await usePreferencesStore.persist.rehydrate();
      setArePreferencesLoaded(true);
    }
    void loadPreferences();
  }, []);

  useEffect(() => {
    // Before the preference is known, `language` is the device's, which may never be shown.
    if (arePreferencesLoaded) void i18n.changeLanguage(language).then(() => setLanguageLoaded(true));
  }, [arePreferencesLoaded, language]);

  return isLanguageLoaded && (areFontsLoaded || fontError !== null);
}
