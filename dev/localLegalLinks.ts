import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import type { LegalLinks } from '../src/config/legalLinks';

/** Links to dev/public/legal.html on the server that served this bundle. */
export function getLocalLegalLinks(): LegalLinks {
  const metroHost = Constants.expoConfig?.hostUri;
  const pageUrl = metroHost ? `http://${metroHost}/legal.html` : createURL('/legal.html');
  return { termsUrl: `${pageUrl}#terms`, privacyUrl: `${pageUrl}#privacy` };
}
