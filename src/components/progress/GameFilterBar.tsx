import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listSeasonYears, type GameFilter } from '../../../domain/progress/filters';
import type { Game } from '../../../domain/records';
import { COMPETITIONS } from '../../../domain/schemas';
import { formatSeasonYear } from '../../../domain/seasons';
import { useFormat } from '../../hooks/useFormat';
import { useSettings } from '../../hooks/useRecords';
import { joinFacts, type Formatters } from '../../utils/format';
import { FilterButton, Row, type SelectOption } from '../ui';

/** A season's year, a game's id, or null for all games. */
type Period = number | string | null;

function createGameOption(game: Game, t: TFunction<'games'>, format: Formatters): SelectOption<Period> {
  return {
    value: game.id,
    label: game.opponent,
    // A getter, so that only the rows that the sheet displays or searches are formatted.
    get description(): string {
      return joinFacts([
        format.mediumDate(game.date),
        t(`competition.${game.competition}`),
        t('pointsCount', { count: Math.abs(game.points), points: format.integer(game.points) }),
      ]);
    },
  };
}

interface GameFilterBarProps {
  /** All of the player's finished games. */
  games: readonly Game[];
  filter: GameFilter;
  onChange: (filter: GameFilter) => void;
}

export function GameFilterBar({ games, filter, onChange }: GameFilterBarProps): ReactElement {
  const { t } = useTranslation('progress');
  const { t: tGames } = useTranslation('games');
  const format = useFormat();
  const { seasonStartMonth } = useSettings();
  const { competition = null, gameId, seasonYear } = filter;

  const periodOptions: SelectOption<Period>[] = [
    { value: null, label: t('filters.allGames') },
    ...listSeasonYears(games, seasonStartMonth).map((year) => ({
      value: year,
      label: t('filters.season', { season: formatSeasonYear(year, seasonStartMonth) }),
    })),
    ...games.map((game) => createGameOption(game, tGames, format)),
  ];
  const competitionOptions = [
    { value: null, label: t('filters.allCompetitions') },
    ...COMPETITIONS.map((value) => ({ value, label: tGames(`competition.${value}`) })),
  ];

  function selectPeriod(period: Period): void {
    onChange(typeof period === 'string' ? { gameId: period } : { seasonYear: period, competition });
  }

  return (
    <Row justify="center">
      <FilterButton
        label={t('filters.games')}
        options={periodOptions}
        value={gameId ?? seasonYear ?? null}
        onChange={selectPeriod}
      />
      {!gameId && (
        <FilterButton
          label={t('filters.competition')}
          options={competitionOptions}
          value={competition}
          onChange={(value) => onChange({ seasonYear, competition: value })}
        />
      )}
    </Row>
  );
}
