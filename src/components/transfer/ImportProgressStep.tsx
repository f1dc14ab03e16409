import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportRun } from '../../hooks/transfer/useImport';
import { Screen } from '../ui';
import { StepHeader } from './StepHeader';
import { TaskProgress } from './TaskProgress';

interface ImportProgressStepProps {
  run: ImportRun;
  progress: number;
  onStop: () => void;
}

export function ImportProgressStep({ run, progress, onStop }: ImportProgressStepProps): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <Screen header={<StepHeader title={t('import.title')} onBack={onStop} />} contentStyle={styles.content}>
      <TaskProgress
        label={t(`run.${run.kind}.running`)}
        hint={t('run.position', { done: run.committedCount, total: run.totalCount })}
        progress={progress}
        cancelAction={{ label: t('run.stop'), onPress: onStop }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
