import { useSyncExternalStore } from 'react';
import { i18n } from '../i18n';
import { getFormatters, type Formatters } from '../utils/format';

function subscribeToLanguage(notify: () => void): () => void {
  i18n.on('languageChanged', notify);
  return () => i18n.off('languageChanged', notify);
}

/** Every figure calls this, so it avoids `useTranslation`, which copies the i18next instance for each component. */
export function useFormatters(): Formatters {
  return getFormatters(useSyncExternalStore(subscribeToLanguage, () => i18n.language));
}
