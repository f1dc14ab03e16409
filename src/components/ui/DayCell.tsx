import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from './AppText';

interface DayCellProps {
  /** `YYYY-MM-DD` */
  date: string;
}

export function DayCell({ date }: DayCellProps): ReactElement {
  const { formatDay, formatWeekday } = useFormatters();
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <AppText variant="figureMd">{formatDay(date)}</AppText>
      <AppText variant="small" color="muted" style={styles.weekday}>
        {formatWeekday(date)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  cell: { minWidth: sizes.dayCell, alignItems: 'center' },
  weekday: { textTransform: 'uppercase' },
}));
