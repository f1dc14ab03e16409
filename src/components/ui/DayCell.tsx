import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from './AppText';

interface DayCellProps {
  /** `YYYY-MM-DD` */
  date: string;
}

export function DayCell({ date }: DayCellProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <AppText variant="figureMd">{format.day(date)}</AppText>
      <AppText variant="small" color="muted" style={styles.weekday}>
        {format.weekday(date)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  cell: { minWidth: sizes.dayCell, alignItems: 'center' },
  weekday: { textTransform: 'uppercase' },
}));
