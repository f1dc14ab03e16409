import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RestoreGate } from '../sync/RestoreGate';
import { EmptyState, FormHeader, Screen } from '../ui';

interface PlayerRequiredProps {
  /** The title of the form that this screen replaces until a player exists. */
  title: string;
}

export function PlayerRequired({ title }: PlayerRequiredProps): ReactElement {
  const { t } = useTranslation('games');
  const navigation = useAppNavigation();
  return (
    <Screen header={<FormHeader title={title} />}>
      <RestoreGate>
        <EmptyState
          icon="people-outline"
          title={t('playerRequired.title')}
          message={t('playerRequired.message')}
          action={{ label: t('playerRequired.action'), onPress: () => navigation.navigate('PlayerForm') }}
        />
      </RestoreGate>
    </Screen>
  );
}
