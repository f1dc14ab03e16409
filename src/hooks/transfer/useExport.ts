import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../domain/utils/calendarDate';
import { generateCsv, type CsvTable } from '../../../domain/export/csvExport';
import {
  generateRecordsJson,
  planArchiveParts,
  type AccountRecords,
  type ArchivePart,
} from '../../../domain/export/fullCopy';
import type { Game } from '../../../domain/records';
import { fileSharing } from '../../services/share/fileSharing';
import type { SharedFileName, SharedFileWriter } from '../../services/share/shareTypes';
import { writeArchive } from '../../services/transfer/writeArchive';
import { TaskCancelledError, type ReportProgress } from '../../utils/longTask';
import { useConfirm } from '../useConfirm';
import { useAccount } from '../data/useConfirmed';
import { useGames } from '../games/useGames';
import { useLongTask, type TaskControls } from '../useLongTask';
import { useMediaReader } from '../media/useMediaReader';
import { useEntries, useMatches, useMediaItems, usePlayers, useSettings } from '../data/useRecords';

type WriteContent = (write: SharedFileWriter['write'], reportProgress: ReportProgress) => Promise<void>;

interface Exporter extends TaskControls {
  readonly hasFailed: boolean;
  readonly archiveParts: readonly ArchivePart[];
  readonly exportCsv: (table: CsvTable, finishedGames: readonly Game[], playerName?: string) => void;
  readonly exportArchive: (part: ArchivePart) => void;
}

/** A file that fails or is cancelled part of the way is deleted, and never shared. */
async function writeAndShareFile(
  { baseName, extension }: SharedFileName,
  writeContent: WriteContent,
  reportProgress: ReportProgress,
): Promise<void> {
  const file = await fileSharing.createFile({
    baseName: `bootnotes ${toCalendarDate(new Date())} ${baseName}`,
    extension,
  });
  try {
    await writeContent(file.write, reportProgress);
    await file.close();
  } catch (error) {
    await file.discard();
    throw error;
  }
  await file.share();
}

function useAccountRecords(): AccountRecords {
  return {
    account: useAccount(),
    settings: useSettings(),
    players: usePlayers(),
    games: useGames(),
    matches: useMatches(),
    journalEntries: useEntries(),
    media: useMediaItems(),
  };
}

export function useExport(): Exporter {
  const { t } = useTranslation('transfer');
  const confirm = useConfirm();
  const records = useAccountRecords();
  const { openMediaFile } = useMediaReader();
  const { runTask, ...taskControls } = useLongTask();
  const [hasFailed, setHasFailed] = useState(false);
  const archiveParts = planArchiveParts(records.media);

  function exportFile(name: SharedFileName, writeContent: WriteContent): void {
    setHasFailed(false);
    runTask((reportProgress) => writeAndShareFile(name, writeContent, reportProgress)).catch(() => setHasFailed(true));
  }

  function exportCsv(table: CsvTable, finishedGames: readonly Game[], playerName = ''): void {
    const source = {
      players: records.players,
      finishedGames,
      usesDecimalComma: getLocales()[0].decimalSeparator === ',',
    };
    const baseName = t(`export.fileName.${table}`, { name: playerName });
    exportFile({ baseName, extension: 'csv' }, async (write, reportProgress) => {
      for (const { text, progress } of generateCsv(table, source)) {
        await write(new TextEncoder().encode(text));
        await reportProgress(progress);
      }
    });
  }

  function exportArchive(part: ArchivePart): void {
    const baseName =
      archiveParts.length > 1
        ? t('export.fileName.part', { part: archiveParts.indexOf(part) + 1, total: archiveParts.length })
        : t('export.fileName.fullCopy');
    exportFile({ baseName, extension: 'zip' }, async (write, reportProgress) => {
      const recordsJson = generateRecordsJson(records, Date.now());
      const missingPaths = await writeArchive({ recordsJson, part, openMediaFile, write, reportProgress });
      if (missingPaths.length === 0) return;
      const isAccepted = await confirm({
        title: t('export.missing.title', { count: missingPaths.length }),
        message: t('export.missing.message'),
        confirmLabel: t('export.missing.confirm'),
      });
      if (!isAccepted) throw new TaskCancelledError();
    });
  }

  return { ...taskControls, hasFailed, archiveParts, exportCsv, exportArchive };
}
