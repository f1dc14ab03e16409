import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_ACTIONS_PER_GAME } from '../../../domain/limits';
import type { ActiveRecord } from '../../../domain/records';
import { getDocumentId } from '../../../domain/sync/operations';
import type { ParkedGroup } from '../../../domain/sync/queuePartition';
import { getDocumentEntity } from '../../../domain/sync/waitingDocuments';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirm } from '../../hooks/useConfirm';
import { useRecord } from '../../hooks/data/useRecords';
import { useParkedGroup, useRecordTitle } from '../../hooks/data/useSyncQueue';
import { joinFacts } from '../../utils/format';
import { AppText, Button, Card } from '../ui';
import { MoveToPlayerButton } from './MoveToPlayerButton';

const CONTENT_KEYS = [
  ['game', 'attention.games'],
  ['entry', 'attention.entries'],
  ['media', 'attention.media'],
] as const;

function useContentsLabel(records: readonly ActiveRecord[]): string {
  const { t } = useTranslation('sync');
  return joinFacts(
    CONTENT_KEYS.map(([entity, key]) => {
      const count = records.filter((record) => record.entity === entity).length;
      return count > 0 ? t(key, { count }) : null;
    }),
  );
}

interface ParkedGroupCardProps {
  group: ParkedGroup;
}

/** One refused change, with the actions that resolve it. */
export function ParkedGroupCard({ group }: ParkedGroupCardProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { records, targetPlayers, moveToPlayer, retryGroup, discardGroup } = useParkedGroup(group);

  const { refusedOperation, reason } = group;
  const documentId = getDocumentId(refusedOperation);
  const entity = getDocumentEntity(refusedOperation);
  const createdRecord = records.find((record) => record.id === documentId);
  const visibleRecord = useRecord(entity, documentId);
  const recordTitle = useRecordTitle(entity, createdRecord ?? visibleRecord);
  const title = createdRecord ? recordTitle : t('attention.changeTo', { subject: recordTitle });
  const contents = useContentsLabel(records.filter((record) => record !== createdRecord));

  const isOverPlayerLimit = reason === 'playerLimit';
  const isOrphaned = reason === 'missingParent' && createdRecord !== undefined;
  const isGameFull = reason === 'tooLarge' && refusedOperation.entity === 'action';
  const canMove = targetPlayers.length > 0 && (isOrphaned || (isOverPlayerLimit && contents !== ''));

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('attention.discardTitle', { subject: title }),
      message: contents ? t('attention.discardMessageWithContents', { contents }) : t('attention.discardMessage'),
      confirmLabel: t('attention.discard'),
      destructive: true,
    });
    if (isConfirmed) discardGroup();
  }

  return (
    <Card role="group" aria-label={title} accent="warning" style={styles.card}>
      <View>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="muted">
          {joinFacts([t(`entity.${entity}`), contents])}
        </AppText>
      </View>
      <AppText>
        {t(`attention.reason.${isGameFull ? 'tooManyActions' : reason}`, { actionLimit: MAX_ACTIONS_PER_GAME })}
      </AppText>
      {isOverPlayerLimit && (
        <Button label={t('common:actions.upgrade')} onPress={() => navigation.navigate('Upgrade', {})} />
      )}
      {canMove && (
        <MoveToPlayerButton
          label={t(isOrphaned ? 'attention.move' : 'attention.moveGames')}
          players={targetPlayers}
          onMove={moveToPlayer}
        />
      )}
      {isOrphaned && !canMove && (
        <Button label={t('attention.addPlayer')} onPress={() => navigation.navigate('PlayerForm', {})} />
      )}
      {isGameFull && (
        <Button
          label={t('attention.openGame')}
          onPress={() => navigation.navigate('GameSummary', { gameId: documentId })}
        />
      )}
      {!isOverPlayerLimit && !isOrphaned && (
        <Button variant="secondary" label={t('common:actions.retry')} onPress={retryGroup} />
      )}
      <Button variant="text" color="error" label={t('attention.discard')} onPress={confirmDiscard} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { gap: spacing.smd, paddingBottom: spacing.sm } }));
