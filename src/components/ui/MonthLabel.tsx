import type { ReactElement } from 'react';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { SectionLabel } from './SectionLabel';

interface MonthLabelProps {
  /** Any `YYYY-MM-DD` date in the month. */
  date: string;
}

export function MonthLabel({ date }: MonthLabelProps): ReactElement {
  const { formatMonthLabel } = useFormatters();
  const styles = useStyles();
  return <SectionLabel label={formatMonthLabel(date)} style={styles.label} />;
}

const useStyles = createStyles(({ spacing }) => ({
  label: { paddingTop: spacing.md, paddingBottom: spacing.xs },
}));
