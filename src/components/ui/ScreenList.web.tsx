import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Activity, startTransition, useLayoutEffect, useState, type ReactElement, type RefObject } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';

interface OrderedCellProps extends ViewProps {
  ref: RefObject<(View & HTMLElement) | null>;
  index: number;
}

/** Recycling leaves cells out of document order, so CSS gives keyboards and screen readers the visible order. */
function OrderedCell({ ref, index, ...viewProps }: OrderedCellProps): ReactElement {
  useLayoutEffect(() => {
    ref.current?.parentElement?.style.setProperty('reading-flow', 'source-order');
    ref.current?.style.setProperty('reading-order', String(index));
  }, [ref, index]);
  return <View ref={ref} {...viewProps} />;
}

/** A transition renders the rows that a scroll reveals in slices, between which the page can handle input. */
function renderTransitionScrollView({ onScroll, ...scrollViewProps }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      scrollEventThrottle={1}
      onScroll={(event) => startTransition(() => onScroll?.(event))}
      {...scrollViewProps}
    />
  );
}

/** FlashList's default on phones. Its default in browsers is twice that. */
const DRAW_DISTANCE = 250;

/**
 * In browsers a covered screen has `display: none`, so FlashList would measure every row as 0 high and render all of
 * them to fill its viewport. A hidden `Activity` stops the effects that measure.
 */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactElement {
  const isFocused = useIsFocused();
  const [renderedProps, setRenderedProps] = useState(props);

  // FlashList throws if `data` shrinks before its effects have run again, or while its rows' layout events are pending.
  // A layout effect passes the props between the two: after the commit that shows the list, and before the paint.
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The second, synchronous render is the purpose.
    if (isFocused) setRenderedProps(props);
  }, [isFocused, props]);

  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>
      <FlashList
        drawDistance={DRAW_DISTANCE}
        CellRendererComponent={OrderedCell}
        renderScrollComponent={renderTransitionScrollView}
        {...renderedProps}
      />
    </Activity>
  );
}
