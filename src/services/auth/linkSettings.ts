import Constants from 'expo-constants';
import type { ActionCodeSettings } from 'firebase/auth';

/** Naming the phone apps makes Firebase send a link on its own domain, which app.config.js associates with them. */
export function createLinkSettings(continueUrl: string): ActionCodeSettings {
  const bundleId = Constants.expoConfig?.ios?.bundleIdentifier;
  const packageName = Constants.expoConfig?.android?.package;
  return {
    url: continueUrl,
    handleCodeInApp: true,
    iOS: bundleId ? { bundleId } : undefined,
    android: packageName ? { packageName } : undefined,
  };
}
