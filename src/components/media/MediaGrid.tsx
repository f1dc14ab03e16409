import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { MediaItem } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { MonthLabel, ScreenList, useRefreshControl } from '../ui';
import { TILES_PER_ROW, TileRow } from './TileRow';

interface GridRow {
  readonly id: string;
  readonly date: string;
  readonly isFirstOfMonth: boolean;
  readonly items: MediaItem[];
}

function groupIntoRows(items: readonly MediaItem[]): GridRow[] {
  const rows: GridRow[] = [];
  for (const item of items) {
    const lastRow = rows.at(-1);
    const isSameMonth = lastRow?.date.startsWith(item.date.slice(0, 'YYYY-MM'.length)) ?? false;
    if (lastRow && isSameMonth && lastRow.items.length < TILES_PER_ROW) lastRow.items.push(item);
    else rows.push({ id: item.id, date: item.date, isFirstOfMonth: !isSameMonth, items: [item] });
  }
  return rows;
}

interface MediaGridProps {
  /** Sorted by date. */
  items: readonly MediaItem[];
  renderTile: (item: MediaItem) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  onRefresh?: () => Promise<void>;
}

/** Three squares across, under month labels. Only the rows near the screen are mounted. */
export function MediaGrid({ items, renderTile, header, empty, onRefresh }: MediaGridProps): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);

  if (items.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={[styles.content, styles.emptyContent]}>
        {header}
        {empty}
      </ScrollView>
    );
  }

  return (
    <ScreenList
      data={groupIntoRows(items)}
      keyExtractor={(row) => row.id}
      getItemType={(row) => (row.isFirstOfMonth ? 'firstOfMonth' : 'row')}
      renderItem={({ item: row }) => (
        <>
          {row.isFirstOfMonth && <MonthLabel date={row.date} />}
          <TileRow values={row.items} renderTile={renderTile} style={styles.row} />
        </>
      )}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  emptyContent: { flexGrow: 1 },
  row: { paddingTop: spacing.xs },
}));
