import { useTranslation } from 'react-i18next';
import { ACTION_TYPES } from '../../../domain/games/actionTypes';
import type { FixtureAction } from '../../../domain/live/fixtureActions';
import type { FixtureOutline } from '../../hooks/live/useLiveFixture';

/** Returns a function that names an action: "Goal", or "Maya: Goal" in a match. */
export function useActionLabel({ isMatch, lineup }: FixtureOutline): (action: FixtureAction) => string {
  const { t } = useTranslation(['live', 'games']);
  // Translated once and not on each tap.
  const namesByType = new Map(ACTION_TYPES.map((type) => [type, t(`games:action.${type}`)]));
  return ({ type, playerId }) => {
    const action = namesByType.get(type) ?? type;
    if (!isMatch) return action;
    return t('log.playerAction', { name: lineup.find((player) => player.playerId === playerId)?.name, action });
  };
}
