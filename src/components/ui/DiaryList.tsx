import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { isSameMonth } from '../../../domain/utils/calendarDate';
import { createStyles } from '../../hooks/createStyles';
import { Divider } from './Divider';
import { MonthLabel } from './MonthLabel';
import { ScreenList } from './ScreenList';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface DatedItem {
  id: string;
  /** `YYYY-MM-DD` */
  date: string;
}

interface DiaryListProps<Item extends DatedItem> {
  /** Sorted by date. */
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list, and stays when the list is empty. */
  header?: ReactElement;
  empty?: ReactElement;
  onRefresh?: RefreshHandler;
  hasDividers?: boolean;
}

export function DiaryList<Item extends DatedItem>({
  items,
  renderItem,
  header,
  empty,
  onRefresh,
  hasDividers = true,
}: DiaryListProps<Item>): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);

  // Each row compares itself with its predecessor, so there is no grouping pass over a long history.
  function isFirstOfMonth(item: Item, index: number): boolean {
    const previousItem = items[index - 1];
    return !previousItem || !isSameMonth(previousItem.date, item.date);
  }

  function renderRow({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    return (
      <>
        {isFirstOfMonth(item, index) && <MonthLabel date={item.date} />}
        {renderItem(item)}
        {hasDividers && <Divider />}
      </>
    );
  }

  // FlashList cannot stretch its empty component, which has to be centred in the remaining space.
  if (items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.emptyContent]}
      >
        {header}
        {empty}
      </ScrollView>
    );
  }

  return (
    <ScreenList
      // A filter's sheet is a React child of the list, which would spend a tap in it on closing the keyboard.
      keyboardShouldPersistTaps="handled"
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item, index) => (isFirstOfMonth(item, index) ? 'firstOfMonth' : 'row')}
      renderItem={renderRow}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      // Newest items come first, and must appear rather than be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={header ? styles.content : styles.contentWithoutHeader}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { padding: spacing.md },
  contentWithoutHeader: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  emptyContent: { flexGrow: 1 },
}));
