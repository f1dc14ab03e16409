import { useTranslation } from 'react-i18next';
import { SHARE_NAMESPACES, type ShareText } from '../../utils/shareText';
import { useFormat } from '../useFormat';

export function useShareText(): ShareText {
  const { t, i18n } = useTranslation(SHARE_NAMESPACES);
  return { t, format: useFormat(), language: i18n.language };
}
