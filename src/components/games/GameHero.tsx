import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getGameResult } from '../../../domain/games/gameResult';
import type { Game } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useGameTitle } from '../../hooks/games/useGames';
import { joinFacts } from '../../utils/format';
import { getPointsColor } from '../../utils/scoreColors';
import { AppText, Chip, Row, StatTile } from '../ui';

/** The header may truncate a longer title on a small phone, so the hero repeats it in full. */
const MAX_HEADER_TITLE_LENGTH = 24;

interface GameHeroProps {
  game: Game;
}

export function GameHero({ game }: GameHeroProps): ReactElement {
  const { t } = useTranslation('games');
  const { formatDecimal, formatInteger, formatMediumDate } = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const title = useGameTitle(game);
  const result = getGameResult(game);

  return (
    <View style={styles.hero}>
      <View style={styles.fixture}>
        {title.length > MAX_HEADER_TITLE_LENGTH && (
          <AppText aria-hidden variant="caption" align="center">
            {title}
          </AppText>
        )}
        {result ? (
          <View accessible role="group" aria-label={t(`result.long.${result.outcome}`, { ...result })}>
            <AppText variant="figureXxl">{t('result.score', { ...result })}</AppText>
          </View>
        ) : (
          <Chip
            icon="add"
            label={t('summary.addScore')}
            onPress={() => navigation.navigate('EditGame', { gameId: game.id })}
          />
        )}
        <AppText variant="caption" color="muted" align="center">
          {joinFacts([
            t(`status.${game.status}`),
            t(`competition.${game.competition}`),
            t(`venue.${game.homeAway}`),
            formatMediumDate(game.date),
          ])}
        </AppText>
      </View>
      <Row align="stretch">
        <StatTile label={t('points')} value={formatInteger(game.points)} color={getPointsColor(game.points)} />
        <StatTile
          label={t('summary.rating')}
          value={formatDecimal(game.rating)}
          color={game.rating === null ? 'muted' : 'rating'}
        />
        <StatTile
          label={t('summary.minutes')}
          value={formatInteger(game.status === 'live' ? null : game.minutesPlayed)}
          color={game.status === 'live' ? 'muted' : 'text'}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { gap: spacing.smd },
  fixture: { alignItems: 'center' },
}));
