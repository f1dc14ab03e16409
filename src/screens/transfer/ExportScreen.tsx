import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countActions } from '../../../domain/games/tally';
import { calculateSum } from '../../../domain/utils/numbers';
import { PlayerFilter } from '../../components/players/PlayerFilter';
import { RestoreGate } from '../../components/sync/RestoreGate';
import { TaskProgress } from '../../components/transfer/TaskProgress';
import { TransferSection } from '../../components/transfer/TransferSection';
import { BackHeader, Notice, Row, Screen, SettingsGroup, SettingsRow } from '../../components/ui';
import { useExport } from '../../hooks/transfer/useExport';
import { useFormatters } from '../../hooks/useFormatters';
import { useFinishedGames, usePlayers } from '../../hooks/data/useRecords';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const { formatBytes } = useFormatters();
  const players = usePlayers();
  const [playerId, setPlayerId] = useState<string | null>(null);
  const player = players.find(({ id }) => id === playerId);
  const games = useFinishedGames(player?.id);
  // The React Compiler does not memoise this, and the screen renders at each step of the progress bar.
  const actionCount = useMemo(() => calculateSum(games.map((game) => countActions(game.tally))), [games]);
  const { progress, cancelTask, hasFailed, archiveParts, exportCsv, exportArchive } = useExport();
  const isBusy = progress !== null;
  const isSplit = archiveParts.length > 1;

  const footer = isBusy ? (
    <TaskProgress
      label={t('export.preparing')}
      progress={progress}
      cancelAction={{ label: t('common:actions.cancel'), onPress: cancelTask }}
    />
  ) : (
    hasFailed && <Notice tone="error" title={t('export.failed.title')} message={t('export.failed.message')} />
  );

  return (
    <Screen header={<BackHeader title={t('export.title')} />} footer={footer}>
      <RestoreGate>
        <TransferSection title={t('export.spreadsheets')} hint={t('export.spreadsheetsHint')}>
          {players.length > 1 && (
            <Row>
              <PlayerFilter value={player?.id ?? null} onChange={setPlayerId} />
            </Row>
          )}
          <SettingsGroup>
            <SettingsRow
              icon="grid-outline"
              label={t('export.games')}
              hint={t('export.gamesHint', { count: games.length })}
              disabled={isBusy || games.length === 0}
              onPress={() => exportCsv('games', games, player?.firstName)}
            />
            <SettingsRow
              icon="list-outline"
              label={t('export.actions')}
              hint={t('export.actionsHint', { count: actionCount })}
              disabled={isBusy || actionCount === 0}
              onPress={() => exportCsv('actions', games, player?.firstName)}
            />
          </SettingsGroup>
        </TransferSection>
        <TransferSection title={t('export.fullCopy')} hint={t('export.fullCopyHint')}>
          {isSplit && <Notice message={t('export.partsHint')} />}
          <SettingsGroup>
            {archiveParts.map((part, index) => (
              <SettingsRow
                key={index}
                icon="archive-outline"
                label={
                  isSplit ? t('export.savePart', { part: index + 1, total: archiveParts.length }) : t('export.saveCopy')
                }
                hint={t('export.mediaHint', { count: part.media.length, size: formatBytes(part.sizeBytes) })}
                disabled={isBusy}
                onPress={() => exportArchive(part)}
              />
            ))}
          </SettingsGroup>
        </TransferSection>
      </RestoreGate>
    </Screen>
  );
}
