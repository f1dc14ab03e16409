import { useTranslation } from 'react-i18next';
import { getFormatters, type Formatters } from '../utils/format';

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return getFormatters(i18n.language);
}
