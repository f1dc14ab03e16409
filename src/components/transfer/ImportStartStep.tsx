import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/createStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenInTabs } from '../../hooks/useAppNavigation';
import type { Importer, ImportRun } from '../../hooks/transfer/useImport';
import { describeFileError } from '../../utils/importText';
import { RestoreGate } from '../sync/RestoreGate';
import { BackHeader, Button, EmptyState, Notice, Screen } from '../ui';
import { PastImports } from './PastImports';

interface RunNoticeProps {
  run: ImportRun;
}

function RunNotice({ run: { kind, playerId, committedCount, totalCount } }: RunNoticeProps): ReactElement {
  const { t } = useTranslation('transfer');
  const openInTabs = useOpenInTabs();
  const isComplete = committedCount === totalCount;
  const title = t(`run.${kind}.title`, { count: committedCount });
  const viewAction = { label: t('run.viewGames'), onPress: () => openInTabs('PlayerGames', { playerId }) };
  useAnnouncement(title);
  return (
    <Notice
      tone={isComplete ? 'success' : 'warning'}
      title={title}
      message={t(`run.${kind}.${isComplete ? 'complete' : 'stopped'}`)}
      action={kind === 'import' ? viewAction : undefined}
    />
  );
}

interface ImportStartStepProps {
  importer: Importer;
}

export function ImportStartStep({ importer }: ImportStartStepProps): ReactElement {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  const { latestRun, pickError, isPicking, pickFile, deleteGames } = importer;
  return (
    <Screen header={<BackHeader title={t('import.title')} />}>
      <RestoreGate>
        {latestRun && <RunNotice run={latestRun} />}
        {pickError && (
          <Notice tone="error" title={t('import.fileErrorTitle')} message={describeFileError(t, pickError)} />
        )}
        <EmptyState icon="document-text-outline" title={t('import.intro.title')} message={t('import.intro.message')}>
          <Button
            icon="folder-open-outline"
            label={t('import.chooseFile')}
            loading={isPicking}
            onPress={pickFile}
            style={styles.button}
          />
        </EmptyState>
        <PastImports onDelete={deleteGames} />
      </RestoreGate>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  button: { marginTop: spacing.smd },
}));
