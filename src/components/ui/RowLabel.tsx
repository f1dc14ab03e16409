import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../config/theme';
import { AppText } from './AppText';

interface RowLabelProps {
  label: string;
  hint?: string;
  /** For a control's `aria-describedby`. The hint is then excluded from the control's name. */
  hintId?: string;
  color?: ColorName;
  strong?: boolean;
}

/** A label over a grey hint, which takes the free width of its row. */
export function RowLabel({ label, hint, hintId, color, strong = false }: RowLabelProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant={strong ? 'bodyStrong' : 'body'} color={color}>
        {label}
      </AppText>
      {hint ? (
        <AppText id={hintId} aria-hidden={hintId !== undefined} variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
