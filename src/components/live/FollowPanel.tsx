import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ACTION_CATEGORIES, type ActionCategory } from '../../../domain/games/actionTypes';
import { MINUTE_MS, SECOND_MS } from '../../../domain/utils/time';
import { createStyles } from '../../hooks/createStyles';
import { useSyncedAt } from '../../hooks/data/useConfirmed';
import { useFormatters } from '../../hooks/useFormatters';
import { useCategoryCount } from '../../hooks/live/useGameFigures';
import { useLatestActions, type FixtureOutline } from '../../hooks/live/useLiveFixture';
import { useNow } from '../../hooks/useNow';
import { AppText, Button, Icon, PulsingDot, Row, SectionLabel, StatTile } from '../ui';
import { LatestActionRow } from './LatestActionRow';
import { useActionLabel } from './useActionLabel';

const MAX_FRESH_AGE_MS = 4 * SECOND_MS;

function Freshness(): ReactElement {
  const { t } = useTranslation('live');
  const { formatRelativeTime } = useFormatters();
  const now = useNow(SECOND_MS);
  const syncedAt = useSyncedAt() ?? now;
  const ageMs = now - syncedAt;
  const isFresh = ageMs <= MAX_FRESH_AGE_MS;
  const ageText =
    ageMs < MINUTE_MS
      ? t('follow.secondsOld', { count: Math.floor(ageMs / SECOND_MS) })
      : t('follow.old', { time: formatRelativeTime(syncedAt, now) });
  return (
    <Row gap="xs">
      {isFresh ? <PulsingDot /> : <Icon name="time-outline" size="sm" color="warning" />}
      <AppText variant="caption" color={isFresh ? 'muted' : 'warning'}>
        {isFresh ? t('follow.fresh') : ageText}
      </AppText>
    </Row>
  );
}

interface CategoryTileProps {
  gameId: string;
  category: ActionCategory;
}

function CategoryTile({ gameId, category }: CategoryTileProps): ReactElement {
  const { t } = useTranslation('games');
  const { formatInteger } = useFormatters();
  const count = useCategoryCount(gameId, category);
  return <StatTile label={t(`category.${category}`)} value={formatInteger(count)} color={category} />;
}

interface FollowPanelProps {
  fixture: FixtureOutline;
  gameId: string;
  onTakeOver: () => void;
}

/** Replaces the action buttons while another device logs, so that a stray touch at home records nothing. */
export function FollowPanel({ fixture, gameId, onTakeOver }: FollowPanelProps): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const getActionLabel = useActionLabel(fixture);
  const actions = useLatestActions(fixture.id);
  return (
    <>
      <View style={styles.overview}>
        <Row gap="xs" align="stretch">
          {ACTION_CATEGORIES.map((category) => (
            <CategoryTile key={category} gameId={gameId} category={category} />
          ))}
        </Row>
        <SectionLabel label={t('latest.title')} right={<Freshness />} />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.feed}>
        <View role="list" aria-label={t('latest.title')}>
          {actions.map((action) => (
            <LatestActionRow key={action.id} action={action} label={getActionLabel(action)} />
          ))}
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <AppText variant="caption" color="muted" align="center">
          {t('follow.title')}
        </AppText>
        <Button label={t('follow.takeOver')} onPress={onTakeOver} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ borders, colors, spacing }) => ({
  overview: { gap: spacing.md, paddingHorizontal: spacing.smd, paddingVertical: spacing.sm },
  feed: { paddingHorizontal: spacing.smd },
  footer: { gap: spacing.sm, padding: spacing.smd, borderTopWidth: borders.thin, borderTopColor: colors.line },
}));
