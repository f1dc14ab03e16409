import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectMediaItems, sumSizeBytes } from '../../../domain/media/mediaQuery';
import type { MediaItem } from '../../../domain/records';
import { FileRow } from '../../components/media/FileRow';
import { RestoreGate } from '../../components/sync/RestoreGate';
import {
  AppText,
  BackHeader,
  Divider,
  EmptyState,
  IconButton,
  Row,
  Screen,
  ScreenList,
  Touchable,
} from '../../components/ui';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { useMediaActions } from '../../hooks/media/useMediaActions';
import { useMediaText } from '../../hooks/media/useMediaText';
import { useMediaItems } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';
import { joinFacts } from '../../utils/format';

export function MediaBySizeScreen({ navigation }: ScreenProps<'MediaBySize'>): ReactElement {
  const { t } = useTranslation('media');
  const { deleteItem } = useMediaActions();
  const { getItemName } = useMediaText();
  const { formatBytes, formatMediumDate } = useFormatters();
  const styles = useStyles();
  const items = selectMediaItems(useMediaItems(), { order: 'size' });

  function renderRow({ item }: { item: MediaItem }): ReactElement {
    const name = joinFacts([getItemName(item), formatBytes(item.sizeBytes)]);
    return (
      <Row>
        <Touchable
          summaryLabel={name}
          onPress={() => navigation.navigate('MediaViewer', { mediaId: item.id, order: 'size' })}
          style={styles.row}
        >
          <FileRow file={item} title={joinFacts([formatMediumDate(item.date), item.caption])} />
        </Touchable>
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('bySize.delete', { name })}
          onPress={() => deleteItem(item)}
        />
      </Row>
    );
  }

  const summary = (
    <AppText variant="caption" color="muted" style={styles.summary}>
      {joinFacts([t('itemCount', { count: items.length }), formatBytes(sumSizeBytes(items))])}
    </AppText>
  );

  return (
    <Screen scroll={false} header={<BackHeader title={t('bySize.title')} />}>
      <RestoreGate>
        {items.length === 0 ? (
          <EmptyState icon="images-outline" title={t('empty.title')} message={t('bySize.emptyMessage')} />
        ) : (
          <ScreenList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={renderRow}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={summary}
            contentContainerStyle={styles.list}
          />
        )}
      </RestoreGate>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { padding: spacing.md },
  summary: { paddingBottom: spacing.xs },
  row: { flex: 1 },
}));
