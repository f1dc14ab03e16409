import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReplicaContext } from '../../context/ReplicaContext';
import { useReplicaLifecycle } from '../../hooks/data/useReplicaLifecycle';
import { LaunchScreen } from '../app/LaunchScreen';
import { EmptyState, ErrorState, Screen } from '../ui';

interface ReplicaProviderProps {
  uid: string;
  children: ReactNode;
}

/** Renders `children` once the account's data is read from the device. It never waits for the network. */
export function ReplicaProvider({ uid, children }: ReplicaProviderProps): ReactElement {
  const { t } = useTranslation('sync');
  const { state, reopenReplica } = useReplicaLifecycle(uid);

  switch (state.status) {
    case 'opening':
      return <LaunchScreen />;
    case 'failed':
      return (
        <Screen>
          <ErrorState message={t('storage.readFailed')} onRetry={reopenReplica} />
        </Screen>
      );
    case 'lockLost':
      return (
        <Screen>
          <EmptyState
            icon="browsers-outline"
            title={t('otherTab.title')}
            message={t('otherTab.message')}
            action={{ label: t('otherTab.action'), onPress: reopenReplica }}
          />
        </Screen>
      );
    case 'open':
      return (
        <QueryClientProvider client={state.queryClient}>
          <ReplicaContext value={state.session}>{children}</ReplicaContext>
        </QueryClientProvider>
      );
  }
}
