import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTION_DEFINITIONS } from '../../../domain/games/actionTypes';
import type { ActionGroupItem, ClipItem, TimedActionItem, TimelineItem } from '../../../domain/games/timelineItems';
import type { ColorName } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../utils/format';
import { getCategoryColor } from '../../utils/scoreColors';
import { AppText, Row, Touchable } from '../ui';
import { TimelineClip } from './TimelineClip';

const BADGE_WIDTH = 40;

type EditableTimelineItem = TimedActionItem | ActionGroupItem;

interface BadgeProps {
  text: string;
  color: ColorName;
}

function Badge({ text, color }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="figureSm" color={color}>
        {text}
      </AppText>
    </View>
  );
}

interface ActionRowProps {
  item: EditableTimelineItem;
  onEdit: (item: EditableTimelineItem) => void;
}

function ActionRow({ item, onEdit }: ActionRowProps): ReactElement {
  const { t } = useTranslation('games');
  const { formatSigned, formatSignedPoints } = useFormatters();
  const styles = useStyles();
  const { type } = item.action;
  const action = t(`action.${type}`);
  const isGroup = item.kind === 'group';
  const points = ACTION_DEFINITIONS[type].weight * (isGroup ? item.actionCount : 1);
  const description = isGroup
    ? t('timeline.groupName', { action, total: item.actionCount })
    : t('timeline.actionName', { action, minute: item.minute });
  // A button cannot hold another, so a clip ends the row's button and the Points follow it, still in their column.
  const clipButton = !isGroup && item.clip && <TimelineClip clip={item.clip} minute={item.minute} />;
  const pointsText = (
    <AppText
      aria-hidden
      variant="bodyStrong"
      color={points < 0 ? 'error' : 'muted'}
      align="right"
      style={styles.points}
    >
      {formatSigned(points)}
    </AppText>
  );

  return (
    <Row gap="smd">
      <Touchable
        aria-label={joinFacts([description, formatSignedPoints(points)])}
        accessibilityHint={t('timeline.editHint')}
        onPress={() => onEdit(item)}
        style={styles.row}
      >
        <Badge
          text={isGroup ? t('timeline.total', { total: item.actionCount }) : t('minuteMark', { minute: item.minute })}
          color={getCategoryColor(type)}
        />
        <AppText variant={type === 'goal' ? 'bodyStrong' : 'body'} style={styles.label}>
          {action}
        </AppText>
        {!clipButton && pointsText}
      </Touchable>
      {clipButton}
      {clipButton && pointsText}
    </Row>
  );
}

interface ClipRowProps {
  item: ClipItem;
}

function ClipRow({ item: { clip, minute } }: ClipRowProps): ReactElement {
  const { t } = useTranslation('games');
  const styles = useStyles();
  return (
    <Row gap="smd">
      <Badge text={t('minuteMark', { minute })} color="muted" />
      <AppText color="muted" numberOfLines={1} style={styles.label}>
        {clip.caption ?? t(`timeline.${clip.kind}`)}
      </AppText>
      <TimelineClip clip={clip} minute={minute} />
      <View style={styles.points} />
    </Row>
  );
}

interface TimelineRowProps {
  item: TimelineItem;
  onEdit: (item: EditableTimelineItem) => void;
}

export function TimelineRow({ item, onEdit }: TimelineRowProps): ReactElement {
  const { t } = useTranslation('games');
  const styles = useStyles();
  if (item.kind === 'clip') return <ClipRow item={item} />;
  if (item.kind !== 'groupHeading') return <ActionRow item={item} onEdit={onEdit} />;
  return (
    <AppText variant="caption" color="muted" style={styles.groupHeading}>
      {t('timeline.groupHeading')}
    </AppText>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.smd },
  badge: {
    minWidth: BADGE_WIDTH,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  label: { flex: 1 },
  points: { minWidth: spacing.lg },
  groupHeading: { paddingVertical: spacing.sm },
}));
