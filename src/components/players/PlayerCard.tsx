import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Game, Player } from '../../../domain/records';
import { buildScorecard } from '../../../domain/games/scorecard';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../utils/format';
import { describePlayer } from '../../utils/playerText';
import { Sparkline } from '../progress/Sparkline';
import { AppText, Card, Icon, Row, Touchable } from '../ui';
import { PlayerPortrait } from './PlayerPortrait';

/** The width of the sparkline and of the New game button under it. */
const TRAILING_COLUMN_WIDTH = 96;
const SPARKLINE_HEIGHT = 36;
const SPARKLINE_GAME_COUNT = 12;
const MAX_BUTTON_FONT_SCALE = 1.2;

interface PlayerCardProps {
  player: Player;
  /** The player's finished games of the current season, newest first. */
  seasonGames: readonly Game[];
  seasonLabel: string;
}

export function PlayerCard({ player, seasonGames, seasonLabel }: PlayerCardProps): ReactElement {
  const { t } = useTranslation(['players', 'games', 'progress']);
  const { formatDecimal, formatInteger } = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { points, gameCount, averageRating } = buildScorecard(seasonGames);
  const recentPoints = seasonGames
    .slice(0, SPARKLINE_GAME_COUNT)
    .map((game) => game.points)
    .reverse();
  const text = { name: player.firstName, facts: describePlayer(t, player), points: formatInteger(points) };

  return (
    <View>
      <Card
        summaryLabel={t('card.label', { ...text, count: Math.abs(points), season: seasonLabel })}
        onPress={() => navigation.navigate('PlayerDetail', { playerId: player.id })}
        style={styles.card}
      >
        <PlayerPortrait player={player} shape="poster" />
        <View style={styles.body}>
          <View>
            <AppText variant="heading" numberOfLines={1}>
              {text.name}
            </AppText>
            <AppText variant="caption" color="muted" numberOfLines={1}>
              {text.facts}
            </AppText>
          </View>
          <Row justify="space-between">
            <AppText
              variant="figureXl"
              color="primary"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.shrinkable}
            >
              {text.points}
            </AppText>
            <Sparkline values={recentPoints} width={TRAILING_COLUMN_WIDTH} height={SPARKLINE_HEIGHT} />
          </Row>
          <View style={styles.seasonFacts}>
            <AppText variant="caption" color="muted">
              {joinFacts([t('games:points'), seasonLabel])}
            </AppText>
            <Row wrap gap="xs">
              <AppText variant="caption" color="muted">
                {gameCount > 0 ? t('progress:count.games', { count: gameCount }) : t('card.noGames')}
              </AppText>
              {averageRating !== null && (
                <Row gap="xxs">
                  <Icon name="star" size="xs" color="rating" />
                  <AppText variant="captionStrong" color="rating">
                    {formatDecimal(averageRating)}
                  </AppText>
                </Row>
              )}
            </Row>
          </View>
        </View>
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      <Touchable
        aria-label={t('card.newGame', { name: text.name })}
        onPress={() => navigation.navigate('NewGame', { playerId: player.id })}
        style={styles.newGameTarget}
      >
        <Row gap="xxs" justify="center" style={styles.newGame}>
          <Icon name="add" size="sm" color="primary" />
          <AppText
            variant="captionStrong"
            color="primary"
            maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
            style={styles.shrinkable}
          >
            {t('newGame')}
          </AppText>
        </Row>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.smd },
  body: { flex: 1, justifyContent: 'space-between' },
  shrinkable: { flexShrink: 1 },
  seasonFacts: { gap: spacing.xxs, minHeight: sizes.touchTarget - spacing.xs, paddingRight: TRAILING_COLUMN_WIDTH },
  // The padding extends the touch target to the card's corner.
  newGameTarget: { position: 'absolute', right: 0, bottom: 0, padding: spacing.smd, paddingTop: spacing.xs },
  newGame: {
    width: TRAILING_COLUMN_WIDTH,
    minHeight: sizes.touchTarget - spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
