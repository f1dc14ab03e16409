import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayers } from '../../hooks/data/useRecords';
import { describePlayer } from '../../utils/playerText';
import { FilterButton } from '../ui';

interface PlayerFilterProps {
  /** A player's id, or null for all players. */
  value: string | null;
  onChange: (playerId: string | null) => void;
}

export function PlayerFilter({ value, onChange }: PlayerFilterProps): ReactElement {
  const { t } = useTranslation('players');
  const players = usePlayers();
  const options = [
    { value: null, label: t('filter.all') },
    ...players.map((player) => ({ value: player.id, label: player.firstName, description: describePlayer(t, player) })),
  ];
  return <FilterButton label={t('filter.label')} options={options} value={value} onChange={onChange} />;
}
