import { useTranslation } from 'react-i18next';
import type { MoveTarget } from '../../../domain/games/actionForm';
import { decodeActionLog } from '../../../domain/games/actionLog';
import { createActionMoveChanges } from '../../../domain/games/gameChanges';
import type { Game, GameAction } from '../../../domain/records';
import type { ActionFields } from '../../../domain/schemas';
import { getChangedFields } from '../../../domain/sync/changes';
import { useCommit } from '../data/useCommit';
import { useNewRecordId } from '../data/useNewRecordId';
import { useToast } from '../useToast';

/** Each returns false when the change is refused. */
interface ActionEdits {
  readonly addAction: (fields: ActionFields) => boolean;
  readonly updateAction: (action: GameAction, fields: ActionFields) => boolean;
  readonly moveAction: (action: GameAction, target: MoveTarget, targetPlayerName: string) => boolean;
  readonly deleteAction: (action: GameAction) => boolean;
}

/** Serves one form, which creates at most one action. */
export function useActionEdits({ id: gameId, actions: actionLog }: Game): ActionEdits {
  const { t } = useTranslation(['games', 'common']);
  const commit = useCommit();
  const showToast = useToast();
  const newActionId = useNewRecordId();

  function addAction({ type, minute }: ActionFields): boolean {
    const payload = { id: newActionId, gameId, type, minute };
    if (!commit([{ entity: 'action', op: 'create', payload }])) return false;
    showToast(t('actionForm.added', { action: t(`action.${type}`) }));
    return true;
  }

  function updateAction(action: GameAction, fields: ActionFields): boolean {
    const payload = { id: action.id, gameId, ...getChangedFields(action, fields) };
    return commit([{ entity: 'action', op: 'update', payload }]);
  }

  function moveAction(action: GameAction, target: MoveTarget, targetPlayerName: string): boolean {
    const moveChanges = createActionMoveChanges(action, gameId, target.gameId, newActionId);
    if (!commit([...target.setupChanges, ...moveChanges])) return false;
    showToast(t('actionForm.moved', { action: t(`action.${action.type}`), name: targetPlayerName }));
    return true;
  }

  function deleteAction(action: GameAction): boolean {
    if (!commit([{ entity: 'action', op: 'delete', payload: { id: action.id, gameId } }])) return false;
    // A delete is final, so Undo adds a copy. It takes the minute as logged, which `action` may show at the limit.
    const loggedAction = decodeActionLog(actionLog).find(({ id }) => id === action.id) ?? action;
    const undoAction = { label: t('common:actions.undo'), onPress: () => addAction(loggedAction) };
    showToast(t('actionForm.deleted', { action: t(`action.${action.type}`) }), { action: undoAction });
    return true;
  }

  return { addAction, updateAction, moveAction, deleteAction };
}
