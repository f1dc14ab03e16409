import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { JournalEntry } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useGames } from '../../hooks/games/useGames';
import { GameRow } from '../games/GameRow';
import { SectionLabel } from '../ui';

interface EntryGamesProps {
  entry: JournalEntry;
}

/** The player's games on the entry's date. Renders nothing when there are none. */
export function EntryGames({ entry }: EntryGamesProps): ReactElement | null {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const games = useGames(entry.playerId).filter((game) => game.date === entry.date);
  if (games.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionLabel label={t('gamesThatDay')} />
      {games.map((game) => (
        <GameRow key={game.id} game={game} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { marginTop: spacing.sm },
}));
