import type { PendingOp } from '../../domain/sync/operations';

export interface HistoryEntry {
  readonly operation: PendingOp;
  /** Identifies one phone's sequence of operations. Restoring a backup starts a new sequence. */
  readonly sequenceId: string;
  /** The operation reached the phone's storage, and neither a restore nor the user has removed it unsent. */
  isSaved: boolean;
  isApplied: boolean;
}

/** What the simulated users did and what became of it, recorded outside the code under test. */
export class OperationHistory {
  private readonly entriesById = new Map<string, HistoryEntry>();

  /** In commit order. */
  getEntries() {
    return [...this.entriesById.values()];
  }

  addOperations(operations: readonly PendingOp[], sequenceId: string) {
    for (const operation of operations) {
      this.entriesById.set(operation.id, { operation, sequenceId, isSaved: false, isApplied: false });
    }
  }

  /** A sent operation also stands for the creates of its `laterActions`. */
  markApplied(sentOperations: readonly PendingOp[]) {
    const laterActionIds = sentOperations.flatMap(({ payload }) =>
      ((payload.laterActions ?? []) as [string][]).map(([actionId]) => actionId),
    );
    const mergedOperations = this.getEntries()
      .map((entry) => entry.operation)
      .filter(({ op, payload }) => op === 'create' && laterActionIds.includes(payload.id));
    this.updateEntries([...sentOperations, ...mergedOperations], { isApplied: true });
  }

  updateEntries(operations: readonly { id: string }[], fields: Partial<HistoryEntry>) {
    for (const { id } of operations) Object.assign(this.entriesById.get(id) ?? {}, fields);
  }
}
