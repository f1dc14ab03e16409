import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExternalLinks } from '../../hooks/account/useExternalLinks';
import { SettingsGroup, SettingsRow } from '../ui';

export function AboutGroup(): ReactElement {
  const { t } = useTranslation(['about', 'account']);
  const navigation = useAppNavigation();
  const { openTerms, openPrivacy } = useExternalLinks();

  return (
    <SettingsGroup label={t('title')}>
      <SettingsRow
        icon="calculator-outline"
        label={t('points.title')}
        onPress={() => navigation.navigate('AboutPoints')}
      />
      <SettingsRow
        icon="lock-closed-outline"
        label={t('data.title')}
        onPress={() => navigation.navigate('AboutData')}
      />
      {openTerms && <SettingsRow icon="reader-outline" label={t('account:links.terms')} onPress={openTerms} />}
      {openPrivacy && (
        <SettingsRow icon="shield-checkmark-outline" label={t('account:links.privacy')} onPress={openPrivacy} />
      )}
    </SettingsGroup>
  );
}
