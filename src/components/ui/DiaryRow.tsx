import type { ReactElement, ReactNode } from 'react';
import { createStyles } from '../../hooks/createStyles';
import { DayCell } from './DayCell';
import { Touchable, type TouchableProps } from './Touchable';

interface DiaryRowProps extends TouchableProps {
  /** `YYYY-MM-DD` */
  date: string;
  /** Laid out in a row, after the day cell. */
  children: ReactNode;
}

export function DiaryRow({ date, style, children, ...touchableProps }: DiaryRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      <DayCell date={date} />
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.smd, paddingVertical: spacing.smd },
}));
