import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FixtureAction } from '../../../domain/live/fixtureActions';
import { useConfirm } from '../../hooks/useConfirm';
import { useLiveCommands } from '../../hooks/live/useLiveCommands';
import { useLatestActions, type FixtureOutline } from '../../hooks/live/useLiveFixture';
import { AppText, BottomSheet, IconButton, InlineAction, SelectSheet } from '../ui';
import { LatestActionRow } from './LatestActionRow';
import { useActionLabel } from './useActionLabel';

interface LatestActionsSheetProps {
  fixture: FixtureOutline;
  onClose: () => void;
}

export function LatestActionsSheet({ fixture, onClose }: LatestActionsSheetProps): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const confirm = useConfirm();
  const getActionLabel = useActionLabel(fixture);
  const { deleteAction, reassignAction } = useLiveCommands(fixture.id);
  const actions = useLatestActions(fixture.id);
  const [movingActionId, setMovingActionId] = useState<string | null>(null);
  const movingAction = actions.find((action) => action.id === movingActionId);

  async function confirmDelete(action: FixtureAction): Promise<void> {
    const isConfirmed = await confirm({
      title: t('latest.deleteTitle', { action: getActionLabel(action) }),
      message: t('latest.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteAction(action);
  }

  function renderAction(action: FixtureAction): ReactElement {
    const label = getActionLabel(action);
    return (
      <LatestActionRow key={action.id} action={action} label={label}>
        {fixture.lineup.length > 1 && (
          <InlineAction
            label={t('latest.move')}
            aria-label={t('latest.moveLabel', { action: label })}
            onPress={() => setMovingActionId(action.id)}
          />
        )}
        <IconButton
          icon="trash-outline"
          size="md"
          color="muted"
          label={t('latest.deleteLabel', { action: label })}
          onPress={() => void confirmDelete(action)}
        />
      </LatestActionRow>
    );
  }

  return (
    <BottomSheet visible title={t('latest.title')} onClose={onClose}>
      {actions.length === 0 ? (
        <AppText color="muted">{t('latest.empty')}</AppText>
      ) : (
        <View role="list">{actions.map(renderAction)}</View>
      )}
      {movingAction && (
        <SelectSheet
          visible
          title={t('latest.moveTo')}
          options={fixture.lineup.map(({ playerId, name, isOnBench }) => ({
            value: playerId,
            label: name,
            description: t(isOnBench ? 'lineup.bench' : 'lineup.pitch'),
          }))}
          value={movingAction.playerId}
          onChange={(playerId) => reassignAction(movingAction, playerId)}
          onClose={() => setMovingActionId(null)}
        />
      )}
    </BottomSheet>
  );
}
