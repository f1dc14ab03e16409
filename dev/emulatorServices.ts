import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { AppSettings } from '../src/config/settings';
import { createAppServices, type AppServices } from '../src/services/appServices';
import { initializeFirebase } from '../src/services/firebase';
import { getPortsForApp, PROJECT_ID } from './ports';

/** The app's services, connected to the emulators beside the server that served this bundle. */
export function createEmulatorServices(): AppServices {
  const appUrl = createURL('/');
  const metroHost = Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(metroHost ? `http://${metroHost}` : appUrl);
  const ports = getPortsForApp(Number(port));

  const settings: AppSettings = { apiKey: 'demo-key', projectId: PROJECT_ID, appId: 'demo-app', signInLinkUrl: appUrl };
  const firebase = initializeFirebase(settings);
  connectAuthEmulator(firebase.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(firebase.functions, hostname, ports.functions);
  return createAppServices(settings, firebase);
}
