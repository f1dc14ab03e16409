import { useTranslation } from 'react-i18next';
import type { Player } from '../../../domain/records';
import { createDeleteChange } from '../../../domain/sync/changes';
import { useReplicaSession } from '../../context/ReplicaContext';
import { useCommit } from '../data/useCommit';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';

/** Returns a function that lists what the cascade removes, and resolves to whether `player` was deleted. */
export function useDeletePlayer(): (player: Player) => Promise<boolean> {
  const { t } = useTranslation(['players', 'common']);
  const { replica } = useReplicaSession();
  const commit = useCommit();
  const confirm = useConfirm();
  const showToast = useToast();

  function describeCascade({ id, firstName }: Player): string {
    const { liveGames, finishedGames, entries, mediaItems } = replica.view;
    const groups = [
      { name: 'games', records: [...liveGames.getAll(), ...finishedGames.getAll()] },
      { name: 'entries', records: entries.getAll() },
      { name: 'photos', records: mediaItems.getAll().filter((item) => item.kind === 'photo') },
      { name: 'videos', records: mediaItems.getAll().filter((item) => item.kind === 'video') },
    ] as const;
    const lines = groups.flatMap(({ name, records }) => {
      const count = records.filter((record) => record.playerId === id).length;
      return count > 0 ? [`• ${t(`delete.${name}`, { count })}`] : [];
    });
    return lines.length > 0
      ? t('delete.message', { name: firstName, items: lines.join('\n') })
      : t('delete.messageWithoutRecords', { name: firstName });
  }

  return async (player) => {
    const isConfirmed = await confirm({
      title: t('delete.title', { name: player.firstName }),
      message: describeCascade(player),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    const isDeleted = isConfirmed && commit([createDeleteChange('player', player.id)]);
    if (isDeleted) showToast(t('delete.done', { name: player.firstName }));
    return isDeleted;
  };
}
