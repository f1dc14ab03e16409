import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { useLiveCommands } from '../../hooks/live/useLiveCommands';
import { useCanUndo, useUndoTarget, type FixtureOutline } from '../../hooks/live/useLiveFixture';
import { playHaptic } from '../../services/haptics';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { AppText, Icon, Row, Touchable } from '../ui';
import { ActionWeight } from './ActionWeight';
import { LatestActionsSheet } from './LatestActionsSheet';
import { MAX_CHROME_FONT_SCALE } from './layoutLimits';
import { useActionLabel } from './useActionLabel';

const TEXT_PROPS = { variant: 'bodyStrong', numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE } as const;

interface LastActionProps {
  fixture: FixtureOutline;
}

function LastAction({ fixture }: LastActionProps): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const getActionLabel = useActionLabel(fixture);
  const action = useUndoTarget(fixture.id);
  if (!action) {
    return (
      <AppText {...TEXT_PROPS} color="muted" style={styles.shrink}>
        {t('log.noActions')}
      </AppText>
    );
  }
  const { minute, type } = action;
  return (
    <>
      <AppText {...TEXT_PROPS} color="muted">
        {t('minute', { minute })}
      </AppText>
      <AppText {...TEXT_PROPS} style={styles.shrink}>
        {getActionLabel(action)}
      </AppText>
      <ActionWeight type={type} variant="body" />
    </>
  );
}

interface UndoBarProps {
  fixture: FixtureOutline;
  /** Receives the name of the removed action. */
  onUndo: (actionLabel: string) => void;
}

function UndoButton({ fixture, onUndo }: UndoBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getActionLabel = useActionLabel(fixture);
  const { undoAction } = useLiveCommands(fixture.id);
  const canUndo = useCanUndo(fixture.id);

  function undoLastAction(): void {
    const action = undoAction();
    if (!action) return;
    playHaptic('undo');
    onUndo(getActionLabel(action));
  }

  return (
    <Touchable aria-label={t('actions.undo')} disabled={!canUndo} onPress={undoLastAction} style={styles.undoButton}>
      <Icon name="arrow-undo" />
      <AppText {...TEXT_PROPS}>{t('actions.undo')}</AppText>
    </Touchable>
  );
}

/** Names the action that Undo would remove. Pressing that name opens the latest actions. */
export function UndoBar({ fixture, onUndo }: UndoBarProps): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <View style={styles.bar}>
      <View style={styles.summary}>
        <Row gap="xs">
          <LastAction fixture={fixture} />
          <Icon name="chevron-up" size="sm" color="muted" />
        </Row>
        <SyncStatusLine />
        {/* An overlay and not a parent, so that screen readers still reach both lines. */}
        <Touchable
          aria-label={t('latest.title')}
          onPress={() => setIsListOpen(true)}
          style={styles.listButton}
          pressedStyle={styles.pressedListButton}
        />
      </View>
      <UndoButton fixture={fixture} onUndo={onUndo} />
      {isListOpen && <LatestActionsSheet fixture={fixture} onClose={() => setIsListOpen(false)} />}
    </View>
  );
}

const useStyles = createStyles(({ borders, colors, radii, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.sm,
    borderTopWidth: borders.thin,
    borderTopColor: colors.line,
  },
  summary: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  shrink: { flexShrink: 1 },
  listButton: { position: 'absolute', inset: 0, borderRadius: radii.control },
  pressedListButton: { backgroundColor: colors.line },
  undoButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
