import { useTranslation } from 'react-i18next';
import type { FixtureAction } from '../../../domain/fixtureActions';
import type { FixtureOutline } from '../../hooks/useLiveFixture';

/** Returns a function that names an action: "Goal", or "Maya: Goal" in a match. */
export function useActionLabel({ isMatch, lineup }: FixtureOutline): (action: FixtureAction) => string {
  const { t } = useTranslation(['live', 'games']);
  return ({ type, playerId }) => {
    const action = t(`games:action.${type}`);
    if (!isMatch) return action;
    return t('log.playerAction', { name: lineup.find((player) => player.playerId === playerId)?.name, action });
  };
}
