import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerRequired } from '../../components/games/PlayerRequired';
import { ImportProgressStep } from '../../components/transfer/ImportProgressStep';
import { ImportReview } from '../../components/transfer/ImportReview';
import { ImportStartStep } from '../../components/transfer/ImportStartStep';
import { useImport } from '../../hooks/transfer/useImport';
import { usePlayers } from '../../hooks/data/useRecords';

export function ImportGamesScreen(): ReactElement {
  const { t } = useTranslation('transfer');
  const hasPlayers = usePlayers().length > 0;
  const importer = useImport();
  const { pickedSheet, latestRun, progress } = importer;

  if (!hasPlayers) return <PlayerRequired title={t('import.title')} />;
  if (latestRun && progress !== null)
    return <ImportProgressStep run={latestRun} progress={progress} onStop={importer.cancelTask} />;
  if (pickedSheet)
    return <ImportReview pickedSheet={pickedSheet} onClose={importer.closeFile} onImport={importer.importGames} />;
  return <ImportStartStep importer={importer} />;
}
