import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { ConfirmOptions } from '../../context/FeedbackContext';
import { createStyles } from '../../hooks/createStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Scrim } from './Scrim';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(title);

  function cancelDialog(): void {
    onAnswer(false);
  }

  return (
    <Overlay label={title} onRequestClose={cancelDialog}>
      <View onAccessibilityEscape={cancelDialog} style={styles.container}>
        <Scrim onPress={cancelDialog} />
        <View style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" aria-level={2} variant="heading">
              {title}
            </AppText>
            {message ? <AppText color="muted">{message}</AppText> : null}
            <Row wrap style={styles.buttons}>
              {cancelLabel !== null && (
                <Button
                  variant="secondary"
                  label={cancelLabel ?? t('actions.cancel')}
                  onPress={cancelDialog}
                  style={styles.button}
                />
              )}
              <Button
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => onAnswer(true)}
                style={styles.button}
              />
            </Row>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ borders, colors, radii, sizes, spacing }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    borderRadius: radii.sheet,
    borderWidth: borders.thin,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.lg },
  buttons: { marginTop: spacing.md },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
}));
