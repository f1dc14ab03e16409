import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayerOptions } from '../../hooks/players/usePlayerOptions';
import { FilterButton } from '../ui';

interface PlayerFilterProps {
  /** A player's id, or null for all players. */
  value: string | null;
  onChange: (playerId: string | null) => void;
}

export function PlayerFilter({ value, onChange }: PlayerFilterProps): ReactElement {
  const { t } = useTranslation('players');
  const options = [{ value: null, label: t('filter.all') }, ...usePlayerOptions()];
  return <FilterButton label={t('filter.label')} options={options} value={value} onChange={onChange} />;
}
