import { useTranslation } from 'react-i18next';
import type { MoveTarget } from '../../domain/actionForm';
import { createActionMoveChanges } from '../../domain/gameChanges';
import type { Game, GameAction } from '../../domain/records';
import type { ActionFields } from '../../domain/schemas';
import { getChangedFields } from '../../domain/sync/changes';
import { createId } from '../utils/createId';
import { useCommit } from './useCommit';
import { useToast } from './useToast';

/** Each returns false when the change is refused. */
interface ActionEdits {
  readonly addAction: (fields: ActionFields) => boolean;
  readonly updateAction: (action: GameAction, fields: ActionFields) => boolean;
  readonly moveAction: (action: GameAction, target: MoveTarget, targetPlayerName: string) => boolean;
  readonly deleteAction: (action: GameAction) => boolean;
}

export function useActionEdits({ id: gameId }: Game): ActionEdits {
  const { t } = useTranslation(['games', 'common']);
  const commit = useCommit();
  const showToast = useToast();

  function addAction({ type, minute }: ActionFields): boolean {
    const payload = { id: createId(), gameId, type, minute };
    if (!commit([{ entity: 'action', op: 'create', payload }])) return false;
    showToast(t('actionForm.added', { action: t(`action.${type}`) }));
    return true;
  }

  function updateAction(action: GameAction, fields: ActionFields): boolean {
    const payload = { id: action.id, gameId, ...getChangedFields(action, fields) };
    return commit([{ entity: 'action', op: 'update', payload }]);
  }

  function moveAction(action: GameAction, target: MoveTarget, targetPlayerName: string): boolean {
    const moveChanges = createActionMoveChanges(action, gameId, target.gameId, createId());
    if (!commit([...target.setupChanges, ...moveChanges])) return false;
    showToast(t('actionForm.moved', { action: t(`action.${action.type}`), name: targetPlayerName }));
    return true;
  }

  function deleteAction(action: GameAction): boolean {
    if (!commit([{ entity: 'action', op: 'delete', payload: { id: action.id, gameId } }])) return false;
    // A delete is final, so Undo adds a copy under a new id.
    const undoAction = { label: t('common:actions.undo'), onPress: () => addAction(action) };
    showToast(t('actionForm.deleted', { action: t(`action.${action.type}`) }), { action: undoAction });
    return true;
  }

  return { addAction, updateAction, moveAction, deleteAction };
}
