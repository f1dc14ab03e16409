import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { Screen } from '../../components/ui';
import { createStyles } from '../../hooks/createStyles';

interface MissingSettingsScreenProps {
  names: readonly string[];
}

export function MissingSettingsScreen({ names }: MissingSettingsScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <Screen contentStyle={styles.content}>
      <AuthHeading
        icon="construct-outline"
        title={t('missingSettings.title')}
        message={t('missingSettings.message', { count: names.length })}
        detail={names.join('\n')}
      />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ content: { justifyContent: 'center' } }));
