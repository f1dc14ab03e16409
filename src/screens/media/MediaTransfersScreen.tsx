import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectMediaItems } from '../../../domain/media/mediaQuery';
import { TransferRow } from '../../components/media/TransferRow';
import { AppText, Button, Divider, EmptyState, FormHeader, Screen, ScreenList } from '../../components/ui';
import { createStyles } from '../../hooks/createStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMediaActions } from '../../hooks/media/useMediaActions';
import { useMediaText } from '../../hooks/media/useMediaText';
import { useMediaItems } from '../../hooks/data/useRecords';
import { useWaitingFiles } from '../../hooks/media/useUploads';
import type { ScreenProps } from '../../types/navigation';
import { joinFacts } from '../../utils/format';

export function MediaTransfersScreen({ navigation }: ScreenProps<'MediaTransfers'>): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { getItemName } = useMediaText();
  const { retryUpload } = useMediaActions();
  const styles = useStyles();
  const waitingFiles = useWaitingFiles();

  // A file keeps its row after its upload, for as long as the screen is open.
  const [namesById, setNamesById] = useState<ReadonlyMap<string, string | null>>(new Map());
  if (waitingFiles.some((file) => !namesById.has(file.id))) {
    setNamesById(new Map([...namesById, ...waitingFiles.map((file) => [file.id, file.name] as const)]));
  }

  const items = selectMediaItems(useMediaItems(), { mediaIds: [...namesById.keys()].join(',') });
  const completedCount = items.filter((item) => item.status === 'ready').length;
  const failedFiles = waitingFiles.filter((file) => file.failure);
  const summary = joinFacts([
    t('upload.completedCount', { completed: completedCount, total: items.length }),
    failedFiles.length > 0 ? t('upload.failedCount', { count: failedFiles.length }) : null,
  ]);
  useAnnouncement(items.length > 0 ? summary : undefined);

  const listHeader = (
    <View style={styles.summary}>
      <AppText variant="heading" aria-live="polite">
        {summary}
      </AppText>
      <AppText variant="caption" color="muted">
        {t(completedCount < items.length ? 'upload.backgroundHint' : 'upload.completedHint')}
      </AppText>
    </View>
  );

  const footer = (
    <>
      {failedFiles.length > 1 && (
        <Button
          variant="secondary"
          label={t('upload.retryAll')}
          onPress={() => failedFiles.forEach((file) => retryUpload(file))}
        />
      )}
      {failedFiles.some((file) => file.failure === 'storageFull') && (
        <Button
          variant="secondary"
          label={t('common:actions.upgrade')}
          onPress={() => navigation.navigate('Upgrade', { reason: 'storage' })}
        />
      )}
      <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen scroll={false} header={<FormHeader title={t('upload.title')} />} footer={footer}>
      {items.length === 0 ? (
        <EmptyState icon="cloud-done-outline" title={t('upload.empty.title')} message={t('upload.empty.message')} />
      ) : (
        <ScreenList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <TransferRow item={item} name={namesById.get(item.id) ?? getItemName(item)} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={listHeader}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { padding: spacing.md },
  summary: { gap: spacing.xxs, paddingBottom: spacing.sm },
}));
