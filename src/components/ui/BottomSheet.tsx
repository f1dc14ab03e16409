import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorToastContext } from '../../context/FeedbackContext';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Scrim } from './Scrim';
import { SlideIn } from './SlideIn';

interface BottomSheetProps extends Pick<OverlayProps, 'isCovered'> {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Pass false when `children` is a list. The content is then unpadded. */
  scroll?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  visible,
  title,
  onClose,
  scroll = true,
  footer,
  isCovered,
  children,
}: BottomSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const errorMessage = use(ErrorToastContext);
  if (!visible) return null;

  return (
    <Overlay label={title} isCovered={isCovered} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top }]}>
        <Scrim onPress={onClose} />
        <SlideIn onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" color="muted" label={t('actions.close')} onPress={onClose} />
          </View>
          {errorMessage !== null && (
            <AppText role="alert" color="error" style={styles.error}>
              {errorMessage}
            </AppText>
          )}
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SlideIn>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles(({ borders, colors, radii, sizes, spacing }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    marginTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderBottomWidth: borders.thin,
    borderBottomColor: colors.line,
  },
  title: { flex: 1 },
  error: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  content: { gap: spacing.md, padding: spacing.md },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
}));
