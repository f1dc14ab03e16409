import { Platform } from 'react-native';

/** Where the platform's store lists and cancels subscriptions. A browser has no store. */
export const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});
