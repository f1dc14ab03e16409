import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Activity, type ReactElement, type ReactNode } from 'react';

interface FocusActivityProps {
  children: ReactNode;
}

function FocusActivity({ children }: FocusActivityProps): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}

/**
 * In browsers a covered screen has `display: none`, so FlashList would measure every row as 0 high and render all of
 * them to fill its viewport. A hidden `Activity` stops the effects that measure.
 */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FocusActivity>
      <FlashList {...props} />
    </FocusActivity>
  );
}
