import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_PLAYERS_PER_MATCH } from '../../../domain/limits';
import type { NewGameValues } from '../../../domain/live/newGame';
import type { Player } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useMatches, usePlayers } from '../../hooks/data/useRecords';
import { joinFacts } from '../../utils/format';
import { Chip, FieldFrame, InlineAction, Row } from '../ui';
import type { FieldProps } from '../ui/types';

/** Two players with one name are told apart by shirt number, or else by team. */
function getPlayerLabel({ id, firstName, shirtNumber, teamName }: Player, players: readonly Player[]): string {
  const hasNamesake = players.some((other) => other.id !== id && other.firstName === firstName);
  return hasNamesake ? joinFacts([firstName, shirtNumber === null ? teamName : String(shirtNumber)]) : firstName;
}

interface PlayerChipsProps extends FieldProps {
  players: readonly Player[];
  value: readonly string[];
  /** Receives the selected ids in the order of `players`. */
  onChange: (playerIds: string[]) => void;
  accessory?: ReactNode;
}

function PlayerChips({ players, value, onChange, ...frameProps }: PlayerChipsProps): ReactElement {
  const styles = useStyles();

  function togglePlayer(playerId: string): void {
    const selectedIds = value.includes(playerId) ? value.filter((id) => id !== playerId) : [...value, playerId];
    onChange(players.map(({ id }) => id).filter((id) => selectedIds.includes(id)));
  }

  return (
    <FieldFrame {...frameProps}>
      <View role="group" aria-label={frameProps.label} style={styles.chips}>
        {players.map((player) => (
          <Chip
            key={player.id}
            label={getPlayerLabel(player, players)}
            icon="add"
            selected={value.includes(player.id)}
            onPress={() => togglePlayer(player.id)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

/** The players of a new game and, for several, who starts on the bench. */
export function LineupInputs(): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const players = usePlayers();
  const [lastMatch] = useMatches();
  const { control } = useFormContext<NewGameValues>();
  const { field: lineup, fieldState } = useController({ control, name: 'playerIds' });
  const { field: bench } = useController({ control, name: 'benchPlayerIds' });

  const selectedPlayers = players.filter(({ id }) => lineup.value.includes(id));
  const isEveryoneSelected = selectedPlayers.length === players.length;
  const errorKey = lineup.value.length === 0 ? 'newGame.playersRequired' : 'newGame.tooManyPlayers';
  const shortcuts = players.length > 1 && (
    <Row wrap gap="md" justify="flex-end" style={styles.shortcuts}>
      {lastMatch && (
        <InlineAction label={t('newGame.lastLineup')} onPress={() => lineup.onChange(lastMatch.playerIds)} />
      )}
      <InlineAction
        label={t(isEveryoneSelected ? 'newGame.selectNone' : 'newGame.selectAll')}
        onPress={() => lineup.onChange(isEveryoneSelected ? [] : players.map(({ id }) => id))}
      />
    </Row>
  );

  return (
    <>
      <PlayerChips
        label={t('newGame.players')}
        hint={players.length > 1 && selectedPlayers.length < 2 ? t('newGame.playersHint') : undefined}
        error={fieldState.invalid ? t(errorKey, { limit: MAX_PLAYERS_PER_MATCH }) : undefined}
        accessory={shortcuts}
        players={players}
        value={lineup.value}
        onChange={lineup.onChange}
      />
      {selectedPlayers.length > 1 && (
        <PlayerChips
          label={t('newGame.bench')}
          hint={t('newGame.benchHint')}
          players={selectedPlayers}
          value={bench.value}
          onChange={bench.onChange}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  // Offsets the height of the touch targets.
  shortcuts: { flexShrink: 1, rowGap: 0, marginVertical: -spacing.sm },
}));
