import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ToastOptions } from '../../context/FeedbackContext';
import { createStyles } from '../../hooks/createStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';
import { TONES } from './tones';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

interface ToastProps extends ToastOptions {
  message: string;
  onDismiss: () => void;
}

export function Toast({ message, tone = 'success', action, onDismiss }: ToastProps): ReactElement {
  const styles = useStyles();
  const durationMs = action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timeout = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs, onDismiss]);

  return (
    <SlideIn style={styles.toast}>
      <View style={styles.body}>
        <Icon name={TONES[tone].icon} color={TONES[tone].color} />
        <AppText style={styles.message}>{message}</AppText>
      </View>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </SlideIn>
  );
}

// Touches pass through all but the action, so a toast never intercepts a tap meant for the screen.
const useStyles = createStyles(({ borders, colors, radii, spacing }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: borders.thin,
    borderColor: colors.lineStrong,
    backgroundColor: colors.fill,
    pointerEvents: 'box-none',
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.smd,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
