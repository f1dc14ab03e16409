import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectMediaItems, type MediaQuery } from '../../../domain/media/mediaQuery';
import { EVENT_TYPES, type EventType } from '../../../domain/schemas';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMediaItems, useRecord } from '../../hooks/data/useRecords';
import { useRefresh } from '../../hooks/data/useSyncStatus';
import { useCanUpload } from '../../hooks/media/useUploads';
import { PlayerFilter } from '../players/PlayerFilter';
import { AppText, EmptyState, FilterButton, NoMatchesState, Row } from '../ui';
import { MediaGrid } from './MediaGrid';
import { MediaTile } from './MediaTile';
import { UploadsNotice } from './UploadsNotice';

interface MediaBrowserProps {
  /** Shows only this player's items, with no player filter. */
  playerId?: string;
}

export function MediaBrowser({ playerId }: MediaBrowserProps): ReactElement {
  const { t } = useTranslation('media');
  const navigation = useAppNavigation();
  const styles = useStyles();
  const refresh = useRefresh();
  const canUpload = useCanUpload();
  const [eventType, setEventType] = useState<EventType | null>(null);
  const [selectedPlayerId, setSelectedPlayerId] = useState<string | null>(null);
  const filterPlayerId = useRecord('player', selectedPlayerId)?.id ?? null;

  const queryPlayerId = playerId ?? filterPlayerId;
  const query: MediaQuery = { ...(queryPlayerId && { playerId: queryPlayerId }), ...(eventType && { eventType }) };
  const allItems = useMediaItems();
  const items = selectMediaItems(allItems, query);
  const hasAnyItem = allItems.some((item) => !playerId || item.playerId === playerId);
  const eventOptions = [
    { value: null, label: t('filter.all') },
    ...EVENT_TYPES.map((value) => ({ value, label: t(`eventTypes.${value}`) })),
  ];

  function clearFilters(): void {
    setEventType(null);
    setSelectedPlayerId(null);
  }

  const header = (
    <View style={styles.header}>
      <Row wrap>
        {!playerId && <PlayerFilter value={filterPlayerId} onChange={setSelectedPlayerId} />}
        <FilterButton label={t('filter.label')} options={eventOptions} value={eventType} onChange={setEventType} />
        <AppText variant="caption" color="muted" align="right" style={styles.count}>
          {t('itemCount', { count: items.length })}
        </AppText>
      </Row>
      <UploadsNotice />
    </View>
  );

  const addAction = {
    label: t('source.title'),
    onPress: () => navigation.navigate('MediaUpload', playerId ? { playerId } : undefined),
  };
  const empty = hasAnyItem ? (
    <NoMatchesState title={t('noMatches.title')} message={t('noMatches.message')} onClearFilters={clearFilters} />
  ) : (
    <EmptyState
      icon="images-outline"
      title={t(canUpload ? 'empty.title' : 'unavailable.title')}
      message={t(canUpload ? 'empty.message' : 'unavailable.message')}
      action={canUpload ? addAction : undefined}
    />
  );

  return (
    <MediaGrid
      items={items}
      renderTile={(item) => <MediaTile item={item} query={query} />}
      header={hasAnyItem ? header : undefined}
      empty={empty}
      onRefresh={refresh}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.smd },
  count: { flexGrow: 1, flexShrink: 0 },
}));
