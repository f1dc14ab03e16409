import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Game } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useTeammateGames } from '../../hooks/games/useGames';
import { usePlayers } from '../../hooks/data/useRecords';
import { joinFacts } from '../../utils/format';
import { Chip, SectionLabel } from '../ui';

interface TeammateLinksProps {
  game: Game;
}

/** Renders nothing for a game of one player. A link replaces the summary, so that Back leaves the whole match. */
export function TeammateLinks({ game }: TeammateLinksProps): ReactElement | null {
  const { t } = useTranslation('games');
  const { formatPoints } = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const players = usePlayers();
  const teammateGames = useTeammateGames(game);
  if (teammateGames.length === 0) return null;

  const links = players.flatMap(({ id, firstName }) =>
    teammateGames.filter(({ playerId }) => playerId === id).map((teammateGame) => ({ ...teammateGame, firstName })),
  );
  return (
    <View>
      <SectionLabel label={t('summary.teammates')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.links}
      >
        {links.map(({ id, firstName, points }) => (
          <Chip
            key={id}
            icon="person-outline"
            label={joinFacts([firstName, formatPoints(points)])}
            onPress={() => navigation.setParams({ gameId: id })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  strip: { marginHorizontal: -spacing.md },
  links: { gap: spacing.sm, paddingHorizontal: spacing.md },
}));
