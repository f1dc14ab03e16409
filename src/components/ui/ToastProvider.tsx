import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorToastContext, ToastContext, type ToastOptions } from '../../context/FeedbackContext';
import { createStyles } from '../../hooks/createStyles';
import { Toast } from './Toast';

interface ActiveToast {
  id: number;
  message: string;
  options?: ToastOptions;
}

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<ActiveToast | null>(null);

  function showToast(message: string, options?: ToastOptions): void {
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, options }));
  }

  return (
    <ToastContext value={showToast}>
      <ErrorToastContext value={toast?.options?.tone === 'error' ? toast.message : null}>{children}</ErrorToastContext>
      {/* A live region is announced only if it exists before its content does. */}
      <View aria-live="polite" style={[styles.region, { marginBottom: bottom }]}>
        {toast && <Toast key={toast.id} message={toast.message} {...toast.options} onDismiss={() => setToast(null)} />}
      </View>
    </ToastContext>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  region: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: sizes.tabBar + spacing.xxl,
    pointerEvents: 'box-none',
  },
}));
