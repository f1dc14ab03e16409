import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getGameResult } from '../../../domain/games/gameResult';
import type { Game } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/data/useRecords';
import { joinFacts } from '../../utils/format';
import { getPointsColor } from '../../utils/scoreColors';
import { AppText, DiaryRow, Icon, PulsingDot, Row, MAX_COLUMN_FONT_SCALE } from '../ui';

interface GameRowProps {
  game: Game;
}

export function GameRow({ game }: GameRowProps): ReactElement {
  const { t } = useTranslation('games');
  const { formatDecimal, formatInteger, formatLongDate, formatPoints } = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const playerName = useRecord('player', game.playerId)?.firstName ?? '';
  const result = getGameResult(game);
  const isLive = game.status === 'live';
  const accessibleName = joinFacts([
    t('versus', { name: playerName, opponent: game.opponent }),
    formatLongDate(game.date),
    t(`competition.${game.competition}`),
    isLive ? t('status.live') : result && t(`result.long.${result.outcome}`, { ...result }),
    formatPoints(game.points),
    game.rating !== null && t('list.rating', { rating: formatDecimal(game.rating) }),
  ]);

  return (
    <DiaryRow
      date={game.date}
      summaryLabel={accessibleName}
      onPress={() => navigation.navigate('GameSummary', { gameId: game.id })}
    >
      {isLive && <View style={styles.liveEdge} />}
      <View style={styles.text}>
        <Row>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.truncated}>
            {game.opponent}
          </AppText>
          {isLive && (
            <Row gap="xs">
              <PulsingDot />
              <AppText variant="captionStrong" color="primary">
                {t('status.live')}
              </AppText>
            </Row>
          )}
          {!isLive && result && (
            <AppText
              variant="figureSm"
              color={result.outcome === 'win' ? 'text' : 'muted'}
              maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
              style={styles.fixed}
            >
              {t(`result.short.${result.outcome}`, { ...result })}
            </AppText>
          )}
        </Row>
        <Row>
          <AppText variant="caption" color="muted" numberOfLines={1} style={styles.truncated}>
            {joinFacts([playerName, t(`competition.${game.competition}`)])}
          </AppText>
          {game.rating !== null && (
            <Row gap="xxs">
              <Icon name="star" size="xs" color="rating" />
              <AppText variant="captionStrong" color="rating">
                {formatDecimal(game.rating)}
              </AppText>
            </Row>
          )}
        </Row>
      </View>
      <View style={styles.points}>
        <AppText variant="figureMd" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} color={getPointsColor(game.points)}>
          {formatInteger(game.points)}
        </AppText>
        <AppText variant="small" color="muted" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
          {t('points')}
        </AppText>
      </View>
      <Icon name="chevron-forward" size="sm" color="muted" />
    </DiaryRow>
  );
}

const useStyles = createStyles(({ borders, colors, radii, spacing }) => ({
  // Outside the row's box, so that the day cell stays in line with those of finished games.
  liveEdge: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    left: -spacing.xs,
    width: borders.accent,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
  truncated: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
  points: { alignItems: 'flex-end' },
}));
