import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { hasClockStarted, isClockRunning } from '../../../domain/live/clock';
import { findParticipant, type LiveFixture } from '../../../domain/live/liveFixture';
import { MINUTE_MS } from '../../../domain/utils/time';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClockReading } from '../../hooks/live/useClockReading';
import { useFormatters } from '../../hooks/useFormatters';
import { useFixtureTitle, useResumableFixtures } from '../../hooks/live/useLiveFixture';
import { joinFacts } from '../../utils/format';
import { AppText, Card, Icon, PulsingDot, Row, MAX_COLUMN_FONT_SCALE } from '../ui';
import { getLiveRoute } from './getLiveRoute';

interface ResumeCardProps {
  fixture: LiveFixture;
  playerId?: string;
}

function ResumeCard({ fixture: { record, participants }, playerId }: ResumeCardProps): ReactElement {
  const { t } = useTranslation('live');
  const { formatPoints } = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const title = useFixtureTitle(participants, record.opponent);
  const minute = useClockReading(record.clock, MINUTE_MS);
  const facts = joinFacts([
    t('resume.live'),
    !isClockRunning(record.clock) && t(hasClockStarted(record.clock) ? 'clock.paused' : 'clock.notStarted'),
    record.entity === 'game'
      ? formatPoints(record.points)
      : t('resume.pitchCount', { count: participants.filter(({ isOnBench }) => !isOnBench).length }),
  ]);

  return (
    <Card
      accent="primary"
      summaryLabel={t('resume.label', { title })}
      accessibilityHint={facts}
      onPress={() => navigation.navigate(...getLiveRoute(record, playerId))}
      style={styles.card}
    >
      <View style={styles.text}>
        <Row gap="xs">
          <PulsingDot />
          <AppText variant="bodyStrong" color="primary">
            {t('minute', { minute })}
          </AppText>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        </Row>
        <AppText variant="caption" color="muted">
          {facts}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color="primary" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
        {t('resume.action')}
      </AppText>
      <Icon name="chevron-forward" size="sm" color="primary" />
    </Card>
  );
}

interface ResumeCardsProps {
  /** Shows only the fixtures that this player is in. */
  playerId?: string;
  style?: StyleProp<ViewStyle>;
}

/** One card for each game or match in progress. Renders nothing when there is none. */
export function ResumeCards({ playerId, style }: ResumeCardsProps): ReactElement | null {
  const styles = useStyles();
  const fixtures = useResumableFixtures().filter((fixture) => !playerId || findParticipant(fixture, playerId));
  if (fixtures.length === 0) return null;
  return (
    <View style={[styles.list, style]}>
      {fixtures.map((fixture) => (
        <ResumeCard key={fixture.record.id} fixture={fixture} playerId={playerId} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, marginRight: spacing.sm },
  title: { flex: 1, marginLeft: spacing.xs },
}));
