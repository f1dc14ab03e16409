import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { SUBSCRIPTIONS_URL } from '../../config/appStores';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../useToast';

/** A function is undefined when this build or platform has no such page. */
interface ExternalLinks {
  readonly openTerms?: () => void;
  readonly openPrivacy?: () => void;
  readonly openSubscriptions?: () => void;
}

export function useExternalLinks(): ExternalLinks {
  const { t } = useTranslation('account');
  const { legalLinks } = useServices();
  const showToast = useToast();

  function createOpener(url: string | undefined): (() => void) | undefined {
    if (!url) return undefined;
    return () => void Linking.openURL(url).catch(() => showToast(t('links.openFailed', { url }), { tone: 'error' }));
  }

  return {
    openTerms: createOpener(legalLinks?.termsUrl),
    openPrivacy: createOpener(legalLinks?.privacyUrl),
    openSubscriptions: createOpener(SUBSCRIPTIONS_URL),
  };
}
