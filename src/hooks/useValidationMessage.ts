import { useTranslation } from 'react-i18next';
import common from '../i18n/locales/en/common.json';

function isValidationKey(key: string): key is keyof typeof common.validation {
  return key in common.validation;
}

/**
 * Returns a function that translates a schema message, `key:argument:argument`, such as `integerRange:0:99`.
 * A message that is no key of `common:validation` is taken to be translated already.
 */
export function useValidationMessage(): (message: string | undefined) => string | undefined {
  const { t } = useTranslation();
  return (message) => {
    const [key = '', first, second] = message?.split(':') ?? [];
    return isValidationKey(key) ? t(`validation.${key}`, { 0: Number(first), 1: Number(second) }) : message;
  };
}
