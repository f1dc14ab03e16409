import AsyncStorage from '@react-native-async-storage/async-storage';

import { readLegalLinks, type LegalLinks } from '../config/legalLinks';
import type { AppSettings } from '../config/settings';
import type { AuthService } from './auth/authService';
import { createSessionServices } from './auth/createSessionServices';
import { createLinkSettings } from './auth/linkSettings';
import type { BillingService } from './billing/billingService';
import type { CallFunction } from './callFunction';
import { initializeFirebase, type FirebaseClients } from './firebase';
import type { MediaStore } from './media/mediaStore';

export interface AppServices {
  readonly auth: AuthService;
  readonly callFunction: CallFunction;
  /** Without it, the app says that purchases are not available. */
  readonly billing?: BillingService;
  /** Without it, the app says that uploads are not available. */
  readonly mediaStore?: MediaStore;
  readonly legalLinks?: LegalLinks;
}

export function createAppServices(
  settings: AppSettings,
  firebase: FirebaseClients = initializeFirebase(settings),
): AppServices {
  return {
    ...createSessionServices(firebase, AsyncStorage, createLinkSettings(settings.signInLinkUrl)),
    legalLinks: readLegalLinks(),
  };
}
