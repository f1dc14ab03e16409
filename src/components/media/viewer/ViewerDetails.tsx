import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { MediaItem } from '../../../../domain/records';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMediaActions } from '../../../hooks/media/useMediaActions';
import { useRecord } from '../../../hooks/data/useRecords';
import { useUploadState } from '../../../hooks/media/useUploads';
import { joinFacts } from '../../../utils/format';
import { AppText, InlineAction, Row } from '../../ui';
import { UploadStatusLine } from '../UploadStatusLine';

/** Fits a short caption, so that the picture keeps its size from one item to the next. */
const MIN_DETAILS_HEIGHT = 76;
/** A longer caption scrolls, which the half line shows. */
const MAX_CAPTION_LINES = 4.5;

interface ViewerDetailsProps {
  item: MediaItem;
}

export function ViewerDetails({ item }: ViewerDetailsProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { retryUpload } = useMediaActions();
  const { formatBytes, formatMediumDate } = useFormatters();
  const styles = useStyles();
  const player = useRecord('player', item.playerId);
  const game = useRecord('game', item.gameId);
  const uploadState = useUploadState(item);
  const facts = joinFacts([
    player?.firstName,
    game ? t('item.opponent', { opponent: game.opponent }) : t(`eventTypes.${item.eventType}`),
    item.minute === null ? null : t('item.minute', { minute: item.minute }),
    formatMediumDate(item.date),
    formatBytes(item.sizeBytes),
  ]);

  return (
    <View style={styles.frame}>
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
      {item.caption ? (
        <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.caption}>
          <AppText>{item.caption}</AppText>
        </ScrollView>
      ) : null}
      <AppText variant="caption" color="muted">
        {facts}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing, typography }) => ({
  frame: {
    minHeight: MIN_DETAILS_HEIGHT,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  caption: { flexGrow: 0, maxHeight: typography.body.lineHeight * MAX_CAPTION_LINES },
  status: { flex: 1 },
}));
