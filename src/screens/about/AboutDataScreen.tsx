import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AboutTopic } from '../../components/about/AboutTopic';
import { AppText, BackHeader, Button, Screen } from '../../components/ui';
import { useExternalLinks } from '../../hooks/account/useExternalLinks';

const TOPICS = [
  ['you', 'mail-outline'],
  ['players', 'people-outline'],
  ['media', 'images-outline'],
  ['access', 'lock-closed-outline'],
  ['phone', 'phone-portrait-outline'],
  ['never', 'eye-off-outline'],
  ['leaving', 'exit-outline'],
] as const;

export function AboutDataScreen(): ReactElement {
  const { t } = useTranslation(['about', 'account']);
  const { openPrivacy } = useExternalLinks();
  return (
    <Screen textOnly header={<BackHeader title={t('data.title')} />}>
      <AppText>{t('data.intro')}</AppText>
      {TOPICS.map(([name, icon]) => (
        <AboutTopic key={name} icon={icon} title={t(`data.${name}.title`)} text={t(`data.${name}.text`)} />
      ))}
      {openPrivacy && <Button role="link" variant="outline" label={t('account:links.privacy')} onPress={openPrivacy} />}
    </Screen>
  );
}
