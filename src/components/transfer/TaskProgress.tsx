import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Button, ProgressBar, Row, RowLabel, type LabelledAction } from '../ui';

interface TaskProgressProps {
  label: string;
  hint?: string;
  progress: number;
  cancelAction: LabelledAction;
}

export function TaskProgress({ label, hint, progress, cancelAction }: TaskProgressProps): ReactElement {
  const { formatPercent } = useFormatters();
  // A locked phone suspends the timers that drive the task.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(label);
  return (
    <>
      <Row>
        <RowLabel strong label={label} hint={hint} />
        <AppText variant="figureMd" color="primary">
          {formatPercent(progress)}
        </AppText>
      </Row>
      <ProgressBar label={label} progress={progress} />
      <Button variant="secondary" {...cancelAction} />
    </>
  );
}
