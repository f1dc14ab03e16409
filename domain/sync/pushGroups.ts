import { toNewActionTuple } from '../games/actionLog';
import { MAX_DOCUMENTS_PER_PUSH, MAX_OPERATIONS_PER_PUSH } from '../limits';
import type { GameAction } from '../records';
import { parseCreatedActions } from './applyActionOperation';
import { getDocumentId, type PendingOp } from './operations';

/** Queued operations that are sent as one operation, and share its result. */
export interface PushGroup {
  /** Several only if they all create actions in one game. */
  readonly operations: [PendingOp, ...PendingOp[]];
  /** The actions of every operation but the first. */
  readonly laterActions: GameAction[];
}

/** Groups the longest prefix of `operations` that fits in one push. No action passes an operation of another kind. */
export function selectPushGroups(operations: readonly PendingOp[]): PushGroup[] {
  const groups: PushGroup[] = [];
  const documentIds = new Set<string>();
  const openGroupsByGameId = new Map<string, PushGroup>();
  for (const operation of operations) {
    const documentId = getDocumentId(operation);
    const actions = parseCreatedActions(operation);
    const openGroup = openGroupsByGameId.get(documentId);
    if (actions && openGroup) {
      openGroup.operations.push(operation);
      openGroup.laterActions.push(...actions);
      continue;
    }

    documentIds.add(documentId);
    if (groups.length === MAX_OPERATIONS_PER_PUSH || documentIds.size > MAX_DOCUMENTS_PER_PUSH) break;
    const group: PushGroup = { operations: [operation], laterActions: [] };
    groups.push(group);
    if (actions) openGroupsByGameId.set(documentId, group);
    else openGroupsByGameId.clear();
  }
  return groups;
}

export function mergePushGroup({ operations: [firstOperation], laterActions }: PushGroup): PendingOp {
  if (laterActions.length === 0) return firstOperation;
  const payload = { ...firstOperation.payload, laterActions: laterActions.map(toNewActionTuple) };
  return { ...firstOperation, payload };
}
