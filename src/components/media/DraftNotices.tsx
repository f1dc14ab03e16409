import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { MediaDrafts } from '../../hooks/media/useMediaDrafts';
import { AppText, Button, Row } from '../ui';
import { RefusalNotice } from './RefusalNotice';

interface DraftNoticesProps {
  drafts: MediaDrafts;
}

/** How many picked files are still being prepared, and each one that was refused. */
export function DraftNotices({ drafts }: DraftNoticesProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const upgradeButton = (
    <Button
      variant="secondary"
      label={t('common:actions.upgrade')}
      onPress={() => navigation.navigate('Upgrade', { reason: 'storage' })}
    />
  );
  const firstStorageRefusal = drafts.refusedFiles.find(({ refusal }) => refusal.reason === 'storageFull');

  return (
    <>
      {drafts.isPreparing && (
        <Row role="status" aria-live="polite">
          <ActivityIndicator color={colors.muted} aria-hidden />
          <AppText color="muted">
            {drafts.preparingCount > 0
              ? t('source.preparingCount', { count: drafts.preparingCount })
              : t('source.preparing')}
          </AppText>
        </Row>
      )}
      {drafts.refusedFiles.map((file) => (
        <RefusalNotice
          key={`${file.position}/${file.name}`}
          fileName={file.name ?? t('refusal.unnamedFile', { position: file.position })}
          refusal={file.refusal}
          storageActions={file === firstStorageRefusal && upgradeButton}
        />
      ))}
    </>
  );
}
