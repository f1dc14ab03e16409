import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AboutGroup } from '../../components/account/AboutGroup';
import { OpenPurchaseNotice } from '../../components/account/OpenPurchaseNotice';
import { OverLimitNotice } from '../../components/account/OverLimitNotice';
import { PlanCard } from '../../components/account/PlanCard';
import { PreferencesGroup } from '../../components/account/PreferencesGroup';
import { RestoreGate } from '../../components/sync/RestoreGate';
import { Button, Screen, SettingsGroup, SettingsRow, TabHeader } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useExternalLinks } from '../../hooks/account/useExternalLinks';
import { useMembership } from '../../hooks/account/useMembership';
import { usePurchases, usePurchaseToast } from '../../hooks/account/usePurchases';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useRefresh, useSyncStatus } from '../../hooks/data/useSyncStatus';
import type { ScreenProps } from '../../types/navigation';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { email } = useSession();
  const membership = useMembership();
  const syncStatus = useSyncStatus();
  const refresh = useRefresh();
  const { activeAction, openPurchase, restorePurchase } = usePurchases();
  const showOutcome = usePurchaseToast();
  const { openSubscriptions } = useExternalLinks();
  const { requestSignOut, isSending } = useSignOut();

  return (
    <Screen header={<TabHeader title={t('common:tabs.account')} />} onRefresh={refresh}>
      {/* Only the plan waits for the first pull, so that signing out never needs a connection. */}
      <RestoreGate>
        {membership && <PlanCard membership={membership} />}
        {membership && <OverLimitNotice plan={membership.plan} usage={membership} />}
      </RestoreGate>
      <OpenPurchaseNotice purchase={openPurchase} />
      <PreferencesGroup />
      <SettingsGroup label={t('data.title')}>
        <SettingsRow
          icon="cloud-outline"
          label={t('data.sync')}
          value={syncStatus.label}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <SettingsRow icon="download-outline" label={t('data.export')} onPress={() => navigation.navigate('Export')} />
        <SettingsRow
          icon="document-text-outline"
          label={t('data.import')}
          onPress={() => navigation.navigate('ImportGames')}
        />
        <SettingsRow
          icon="refresh-outline"
          label={t('purchase.restore')}
          loading={activeAction === 'restore'}
          onPress={() => void restorePurchase().then(showOutcome)}
        />
        {membership && membership.plan !== 'bronze' && openSubscriptions && (
          <SettingsRow icon="card-outline" label={t('links.subscriptions')} onPress={openSubscriptions} />
        )}
      </SettingsGroup>
      <AboutGroup />
      <SettingsGroup>
        <SettingsRow
          destructive
          icon="log-out-outline"
          label={t('signOut.label')}
          hint={email ?? undefined}
          loading={isSending}
          onPress={requestSignOut}
        />
      </SettingsGroup>
      <Button
        variant="text"
        color="muted"
        label={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
