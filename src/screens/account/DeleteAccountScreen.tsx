import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { emailSchema } from '../../../domain/account/signIn';
import { DeletionSummary } from '../../components/account/DeletionSummary';
import { RestoreGate } from '../../components/sync/RestoreGate';
import { AppText, BackHeader, Button, Notice, Screen } from '../../components/ui';
import { FormTextField } from '../../components/ui/FormFields';
import { useSession } from '../../context/SessionContext';
import { useDeleteAccount, type DeletionOutcome } from '../../hooks/account/useDeleteAccount';
import { useExternalLinks } from '../../hooks/account/useExternalLinks';
import type { ScreenProps } from '../../types/navigation';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('account');
  const { email } = useSession();
  const { openSubscriptions } = useExternalLinks();
  const deleteAccount = useDeleteAccount();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { typedEmail: '' } });
  const { isSubmitting } = useFormState({ control });
  const [outcome, setOutcome] = useState<DeletionOutcome | null>(null);

  const submitForm = handleSubmit(async ({ typedEmail }) => {
    setOutcome(null);
    if (emailSchema.safeParse(typedEmail).data === email) setOutcome(await deleteAccount());
    else setError('typedEmail', { message: t('deletion.mismatch', { email }) }, { shouldFocus: true });
  });

  return (
    <Screen header={<BackHeader title={t('deletion.title')} />}>
      <RestoreGate>
        <AppText role="heading" aria-level={2} variant="title">
          {t('deletion.headline')}
        </AppText>
        <AppText color="muted">{t('deletion.message')}</AppText>
        <DeletionSummary />
        <Notice
          icon="download-outline"
          title={t('deletion.exportTitle')}
          message={t('deletion.exportMessage')}
          action={{ label: t('data.export'), onPress: () => navigation.navigate('Export') }}
        />
        <Notice
          tone="warning"
          icon="card-outline"
          title={t('deletion.billingTitle')}
          message={t('deletion.billingMessage')}
        >
          {openSubscriptions && (
            <Button variant="secondary" label={t('links.subscriptions')} onPress={openSubscriptions} />
          )}
        </Notice>
        <FormTextField
          control={control}
          name="typedEmail"
          label={t('deletion.confirmLabel')}
          hint={email ?? undefined}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        {outcome && outcome !== 'deleted' && <Notice tone="error" message={t(`deletion.${outcome}`)} />}
        <Button variant="danger" label={t('deletion.submit')} loading={isSubmitting} onPress={submitForm} />
      </RestoreGate>
    </Screen>
  );
}
