import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText, Icon, Row } from '../ui';
import { MAX_CHROME_FONT_SCALE } from './layoutLimits';

const DISPLAY_DURATION_MS = 2500;

/** Each Undo passes a new object, which restarts the timeout even for the same label. */
export interface UndoneAction {
  readonly label: string;
}

interface UndoNoticeProps {
  action: UndoneAction | null;
  onDismiss: () => void;
}

/** Drawn over the header's title: a toast would cover action buttons just when the right one is needed. */
export function UndoNotice({ action, onDismiss }: UndoNoticeProps): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const message = action ? t('log.removed', { action: action.label }) : undefined;
  useAnnouncement(message);

  useEffect(() => {
    if (!action) return undefined;
    const timeout = setTimeout(onDismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [action, onDismiss]);

  return (
    <View aria-live="polite" style={styles.region}>
      {message !== undefined && (
        <Row justify="center" style={styles.notice}>
          <Icon name="arrow-undo" size="sm" />
          <AppText
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.message}
          >
            {message}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  region: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    pointerEvents: 'none',
  },
  notice: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.fill },
  message: { flexShrink: 1 },
}));
