import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferences, type Appearance } from '../../hooks/usePreferences';
import { useSeasonStart } from '../../hooks/account/useSeasonStart';
import { LANGUAGE_CODES, LANGUAGES, resolveLanguage, type LanguagePreference } from '../../i18n/languages';
import { SettingsGroup } from '../ui';
import { SelectRow } from './SelectRow';

const MONTHS = Array.from({ length: 12 }, (_value, index) => index + 1);

export function PreferencesGroup(): ReactElement {
  const { t, i18n } = useTranslation('account');
  const { formatMonthName } = useFormatters();
  const { appearance, setAppearance, language, setLanguage } = usePreferences();
  const { seasonStartMonth, setSeasonStartMonth } = useSeasonStart();

  return (
    <SettingsGroup label={t('preferences.title')}>
      <SelectRow<Appearance>
        icon="contrast-outline"
        label={t('preferences.appearance')}
        options={[
          { value: 'dark', label: t('preferences.dark'), icon: 'moon-outline' },
          { value: 'light', label: t('preferences.light'), icon: 'sunny-outline' },
          {
            value: 'system',
            label: t('preferences.system'),
            description: t('preferences.systemHint'),
            icon: 'phone-portrait-outline',
          },
        ]}
        value={appearance}
        onChange={setAppearance}
      />
      <SelectRow<LanguagePreference>
        icon="language-outline"
        label={t('preferences.language')}
        valueLabel={LANGUAGES[resolveLanguage(i18n.language)].nativeName}
        options={[
          { value: 'system', label: t('preferences.system'), description: t('preferences.systemHint') },
          ...LANGUAGE_CODES.map((code) => ({ value: code, label: LANGUAGES[code].nativeName })),
        ]}
        value={language}
        onChange={setLanguage}
      />
      <SelectRow
        icon="calendar-outline"
        label={t('preferences.seasonStart')}
        options={MONTHS.map((month) => ({ value: month, label: formatMonthName(month) }))}
        value={seasonStartMonth}
        onChange={setSeasonStartMonth}
      />
    </SettingsGroup>
  );
}
