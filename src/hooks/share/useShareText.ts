import { useTranslation } from 'react-i18next';
import { SHARE_NAMESPACES, type ShareText } from '../../utils/shareText';
import { useFormatters } from '../useFormatters';

export function useShareText(): ShareText {
  const { t, i18n } = useTranslation(SHARE_NAMESPACES);
  return { t, formatters: useFormatters(), language: i18n.language };
}
