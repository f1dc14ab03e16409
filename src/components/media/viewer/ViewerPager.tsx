import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import type { MediaItem } from '../../../../domain/records';
import type { ImageSize } from '../../../services/media/imageGeometry';
import { ViewerPage } from './ViewerPage';

/** The visible page and one on each side. */
const MOUNTED_PAGE_COUNT = 3;
const SCROLL_EVENT_INTERVAL_MS = 32;

interface ViewerPagerProps {
  items: readonly MediaItem[];
  index: number;
  frame: ImageSize;
  onIndexChange: (index: number) => void;
}

/** A FlatList, because its fixed layout opens exactly on any index, and a player or a zoom must not be recycled. */
export function ViewerPager({ items, index, frame, onIndexChange }: ViewerPagerProps): ReactElement {
  const listRef = useRef<FlatList<MediaItem>>(null);
  const scrolledIndexRef = useRef(index);
  const [initialIndex] = useState(index);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const activeId = items[index]?.id;
  if (zoomedId !== null && zoomedId !== activeId) setZoomedId(null);

  // The index also changes without a swipe: by a button, or when an item before this one is added or deleted.
  useEffect(() => {
    if (scrolledIndexRef.current === index) return;
    scrolledIndexRef.current = index;
    listRef.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // In a browser, a late event from a covered screen reports no size and an offset of 0.
    if (nativeEvent.layoutMeasurement.width === 0) return;
    const scrolledIndex = Math.round(nativeEvent.contentOffset.x / frame.width);
    if (scrolledIndex === scrolledIndexRef.current || !items[scrolledIndex]) return;
    scrolledIndexRef.current = scrolledIndex;
    onIndexChange(scrolledIndex);
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      scrollEnabled={zoomedId === null}
      showsHorizontalScrollIndicator={false}
      data={items}
      keyExtractor={(item) => item.id}
      getItemLayout={(_items, pageIndex) => ({
        index: pageIndex,
        length: frame.width,
        offset: pageIndex * frame.width,
      })}
      initialScrollIndex={Math.min(initialIndex, items.length - 1)}
      initialNumToRender={1}
      windowSize={MOUNTED_PAGE_COUNT}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={trackScroll}
      renderItem={({ item }) => (
        <ViewerPage
          item={item}
          frame={frame}
          isActive={item.id === activeId}
          isZoomed={item.id === zoomedId}
          onZoomChange={(isZoomed) => setZoomedId(isZoomed ? item.id : null)}
        />
      )}
    />
  );
}
