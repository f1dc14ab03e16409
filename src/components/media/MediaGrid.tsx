import type { ReactElement } from 'react';
import type { MediaItem } from '../../../domain/records';
import { isSameMonth } from '../../../domain/utils/calendarDate';
import { createStyles } from '../../hooks/createStyles';
import { DiaryList } from '../ui';
import { TILES_PER_ROW, TileRow } from './TileRow';

interface GridRow {
  readonly id: string;
  readonly date: string;
  readonly items: MediaItem[];
}

function groupIntoRows(items: readonly MediaItem[]): GridRow[] {
  const rows: GridRow[] = [];
  for (const item of items) {
    const lastRow = rows.at(-1);
    if (lastRow && isSameMonth(lastRow.date, item.date) && lastRow.items.length < TILES_PER_ROW)
      lastRow.items.push(item);
    else rows.push({ id: item.id, date: item.date, items: [item] });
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
export function MediaGrid({ items, renderTile, ...listProps }: MediaGridProps): ReactElement {
  const styles = useStyles();
  return (
    <DiaryList
      items={groupIntoRows(items)}
      renderItem={(row) => <TileRow values={row.items} renderTile={renderTile} style={styles.row} />}
      hasDividers={false}
      {...listProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingTop: spacing.xs },
}));
