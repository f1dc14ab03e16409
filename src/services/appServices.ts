import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppSettings } from '../config/settings';
import type { AuthService } from './auth/authService';
import { createSessionServices } from './auth/createSessionServices';
import { createLinkSettings } from './auth/linkSettings';
import type { CallFunction } from './callFunction';
import { initializeFirebase, type FirebaseClients } from './firebase';

export interface AppServices {
  readonly auth: AuthService;
  readonly callFunction: CallFunction;
}

export function createAppServices(
  settings: AppSettings,
  firebase: FirebaseClients = initializeFirebase(settings),
): AppServices {
  return createSessionServices(firebase, AsyncStorage, createLinkSettings(settings.signInLinkUrl));
}
