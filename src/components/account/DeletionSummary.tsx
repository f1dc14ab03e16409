import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGames } from '../../hooks/games/useGames';
import { useFormatters } from '../../hooks/useFormatters';
import { useEntries, useMediaItems, usePlayers } from '../../hooks/data/useRecords';
import { Row, StatTile } from '../ui';

/** Counts what deleting the account removes. */
export function DeletionSummary(): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const counts = [
    ['players', usePlayers().length],
    ['games', useGames().length],
    ['journal', useEntries().length],
    ['media', useMediaItems().length],
  ] as const;

  return (
    <Row align="stretch">
      {counts.map(([name, count]) => (
        <StatTile key={name} label={t(`tabs.${name}`)} value={formatInteger(count)} color="text" />
      ))}
    </Row>
  );
}
