import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Theme } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';

interface RowProps extends ViewProps {
  gap?: keyof Theme['spacing'];
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  const gapStyles = useGapStyles();
  const layout = [
    styles.row,
    wrap && styles.wrap,
    gapStyles[gap],
    alignStyles[align],
    justify && justifyStyles[justify],
  ];
  return <View style={[layout, style]} {...viewProps} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });

const alignStyles = StyleSheet.create({
  center: { alignItems: 'center' },
  'flex-start': { alignItems: 'flex-start' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

const useGapStyles = createStyles(({ spacing }) =>
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);
