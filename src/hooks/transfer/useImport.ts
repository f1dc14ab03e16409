import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { createImportChanges } from '../../../domain/import/importChanges';
import type { ImportedGame } from '../../../domain/import/types';
import type { Game } from '../../../domain/records';
import { splitIntoChunks } from '../../../domain/utils/splitIntoChunks';
import { createDeleteChange, type Change } from '../../../domain/sync/changes';
import { pickSheet, type PickedSheet } from '../../services/transfer/pickSheet';
import { createId } from '../../utils/createId';
import { useCommit } from '../data/useCommit';
import { useLongTask, type TaskControls } from '../useLongTask';

const GAMES_PER_COMMIT = 50;

/** The latest import or undo: running, finished or stopped. */
export interface ImportRun {
  readonly kind: 'import' | 'undo';
  readonly playerId: string;
  readonly totalCount: number;
  readonly committedCount: number;
}

export interface Importer extends TaskControls {
  readonly pickedSheet: PickedSheet | null;
  readonly pickError: Error | null;
  readonly isPicking: boolean;
  readonly latestRun: ImportRun | null;
  readonly pickFile: () => void;
  readonly closeFile: () => void;
  readonly importGames: (playerId: string, games: readonly ImportedGame[]) => void;
  readonly deleteGames: (playerId: string, games: readonly Game[]) => void;
}

export function useImport(): Importer {
  const commit = useCommit();
  const picker = useMutation({ mutationFn: pickSheet, networkMode: 'always', gcTime: 0 });
  const { runTask, ...taskControls } = useLongTask();
  const [latestRun, setLatestRun] = useState<ImportRun | null>(null);

  function commitInChunks<Item>(
    kind: ImportRun['kind'],
    playerId: string,
    items: readonly Item[],
    createChanges: (chunk: Item[]) => Change[],
  ): void {
    const run = { kind, playerId, totalCount: items.length, committedCount: 0 };
    setLatestRun(run);
    void runTask(async (reportProgress) => {
      let committedCount = 0;
      for (const chunk of splitIntoChunks(items, GAMES_PER_COMMIT)) {
        if (!commit(createChanges(chunk))) return;
        committedCount += chunk.length;
        setLatestRun({ ...run, committedCount });
        await reportProgress(committedCount / items.length);
      }
    });
  }

  function importGames(playerId: string, games: readonly ImportedGame[]): void {
    const target = { playerId, importId: createId(), now: Date.now(), createId };
    picker.reset();
    commitInChunks('import', playerId, games, (chunk) => createImportChanges(chunk, target));
  }

  function deleteGames(playerId: string, games: readonly Game[]): void {
    picker.reset();
    commitInChunks('undo', playerId, games, (chunk) => chunk.map((game) => createDeleteChange('game', game.id)));
  }

  function pickFile(): void {
    setLatestRun(null);
    picker.mutate();
  }

  return {
    ...taskControls,
    pickedSheet: picker.data ?? null,
    pickError: picker.error,
    isPicking: picker.isPending,
    latestRun,
    pickFile,
    closeFile: picker.reset,
    importGames,
    deleteGames,
  };
}
