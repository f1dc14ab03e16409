import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';

interface ScrimProps {
  onPress: () => void;
}

/** Dims the page behind an overlay. It takes no focus: keyboards and screen readers use the overlay's own buttons. */
export function Scrim({ onPress }: ScrimProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={styles.scrim}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
