export interface AppSettings {
  readonly apiKey: string;
  readonly projectId: string;
  readonly appId: string;
  /** The continue URL of an e-mail sign-in link. */
  readonly signInLinkUrl: string;
}

interface SettingsResult {
  readonly settings: AppSettings;
  /** Environment variables that were unset or blank at build time. `settings` is usable only when this is empty. */
  readonly missingNames: readonly string[];
}

export function readSettings(): SettingsResult {
  const missingNames: string[] = [];

  function readSetting(name: string, value: string | undefined): string {
    const trimmedValue = value?.trim() ?? '';
    if (!trimmedValue) missingNames.push(name);
    return trimmedValue;
  }

  // Expo inlines a variable only where it is written out as `process.env.NAME`.
  const settings: AppSettings = {
    apiKey: readSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: readSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    appId: readSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    signInLinkUrl: readSetting('EXPO_PUBLIC_SIGN_IN_LINK_URL', process.env.EXPO_PUBLIC_SIGN_IN_LINK_URL),
  };
  return { settings, missingNames };
}
