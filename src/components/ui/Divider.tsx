import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.line} />;
}

const useStyles = createStyles(({ borders, colors }) => ({
  line: { height: borders.thin, backgroundColor: colors.line },
}));
