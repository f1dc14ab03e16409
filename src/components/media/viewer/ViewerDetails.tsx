import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { MediaItem } from '../../../../domain/records';
import { createStyles } from '../../../hooks/createStyles';
import { useFormat } from '../../../hooks/useFormat';
import { useMediaActions } from '../../../hooks/useMediaActions';
import { useRecord } from '../../../hooks/useRecords';
import { useUploadState } from '../../../hooks/useUploads';
import { joinFacts } from '../../../utils/format';
import { AppText, InlineAction, Row } from '../../ui';
import { UploadStatusLine } from '../UploadStatusLine';

/** Fixed, so that the picture keeps its size from one item to the next. A longer caption scrolls. */
const DETAILS_HEIGHT = 92;

interface ViewerDetailsProps {
  item: MediaItem;
}

export function ViewerDetails({ item }: ViewerDetailsProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { retryUpload } = useMediaActions();
  const format = useFormat();
  const styles = useStyles();
  const player = useRecord('player', item.playerId);
  const game = useRecord('game', item.gameId);
  const uploadState = useUploadState(item);
  const facts = joinFacts([
    player?.firstName,
    game ? t('item.opponent', { opponent: game.opponent }) : t(`eventTypes.${item.eventType}`),
    item.minute === null ? null : t('item.minute', { minute: item.minute }),
    format.mediumDate(item.date),
    format.bytes(item.sizeBytes),
  ]);

  return (
    <ScrollView tabIndex={0} style={styles.frame} contentContainerStyle={styles.content}>
      {uploadState.status !== 'ready' && (
        <Row>
          <View style={styles.status}>
            <UploadStatusLine name={t(`kinds.${item.kind}`)} state={uploadState} />
          </View>
          {uploadState.hasFailed && (
            <InlineAction label={t('common:actions.retry')} onPress={() => retryUpload(item)} />
          )}
        </Row>
      )}
      {item.caption ? <AppText>{item.caption}</AppText> : null}
      <AppText variant="caption" color="muted">
        {facts}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: { flexGrow: 0, height: DETAILS_HEIGHT },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  status: { flex: 1 },
}));
