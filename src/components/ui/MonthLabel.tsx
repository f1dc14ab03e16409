import type { ReactElement } from 'react';
import { createStyles } from '../../hooks/createStyles';
import { useFormat } from '../../hooks/useFormat';
import { SectionLabel } from './SectionLabel';

interface MonthLabelProps {
  /** Any `YYYY-MM-DD` date in the month. */
  date: string;
}

export function MonthLabel({ date }: MonthLabelProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  return <SectionLabel label={format.monthLabel(date)} style={styles.label} />;
}

const useStyles = createStyles(({ spacing }) => ({
  label: { paddingTop: spacing.md, paddingBottom: spacing.xs },
}));
