import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listSeasonYears, type GameFilter } from '../../../domain/progress/filters';
import type { Game } from '../../../domain/records';
import { COMPETITIONS } from '../../../domain/schemas';
import { formatSeasonYear } from '../../../domain/seasons';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/data/useRecords';
import { joinFacts, type Formatters } from '../../utils/format';
import { FilterButton, Row, type SelectOption } from '../ui';

/** A season's year, a game's id, or null for all games. */
type Period = number | string | null;

/** The texts are getters, so that only the options that the sheet displays or searches are formatted. */
function createGameOption(
  game: Game,
  t: TFunction<['progress', 'games']>,
  formatters: Formatters,
): SelectOption<Period> {
  return {
    value: game.id,
    get label(): string {
      return t('gameLabel', { opponent: game.opponent, date: formatters.formatMediumDate(game.date) });
    },
    get description(): string {
      return joinFacts([t(`games:competition.${game.competition}`), formatters.formatPoints(game.points)]);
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
  const { t } = useTranslation(['progress', 'games']);
  const formatters = useFormatters();
  const { seasonStartMonth } = useSettings();
  const { competition = null, gameId, seasonYear } = filter;

  const periodOptions: SelectOption<Period>[] = [
    { value: null, label: t('filters.allGames') },
    ...listSeasonYears(games, seasonStartMonth).map((year) => ({
      value: year,
      label: t('filters.season', { season: formatSeasonYear(year, seasonStartMonth) }),
    })),
    ...games.map((game) => createGameOption(game, t, formatters)),
  ];
  const competitionOptions = [
    { value: null, label: t('filters.allCompetitions') },
    ...COMPETITIONS.map((value) => ({ value, label: t(`games:competition.${value}`) })),
  ];

  function selectPeriod(period: Period): void {
    onChange(typeof period === 'string' ? { gameId: period } : { seasonYear: period, competition });
  }

  return (
    <Row wrap justify="center">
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
