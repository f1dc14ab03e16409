import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExternalLinks } from '../../hooks/account/useExternalLinks';
import { AppText, InlineAction, Row } from '../ui';

/** The renewal terms and legal links that the stores require beside a subscription's price. */
export function SubscriptionTerms(): ReactElement {
  const { t } = useTranslation('account');
  const { openTerms, openPrivacy } = useExternalLinks();
  return (
    <View>
      <AppText variant="caption" color="muted">
        {t('upgrade.terms')}
      </AppText>
      <Row gap="lg" wrap>
        {openTerms && <InlineAction role="link" label={t('links.terms')} onPress={openTerms} />}
        {openPrivacy && <InlineAction role="link" label={t('links.privacy')} onPress={openPrivacy} />}
      </Row>
    </View>
  );
}
