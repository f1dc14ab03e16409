import type { ReactElement, ReactNode } from 'react';
import { Dimensions, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { darkTheme } from '../../src/config/theme';
import { openDevPanel } from './DevPanel';

const REQUIRED_TAP_COUNT = 3;
const TAP_TIMEOUT_MS = 500;
const TITLE_WIDTH = 160;

function isOnTitle({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  const headerBottom = (initialWindowMetrics?.insets.top ?? 0) + darkTheme.sizes.header;
  return pageY <= headerBottom && Math.abs(pageX - Dimensions.get('window').width / 2) <= TITLE_WIDTH / 2;
}

/** Returns a responder handler that observes each touch and never claims it. */
function createTapCounter(): (event: GestureResponderEvent) => boolean {
  let tapCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return (event) => {
    if (!isOnTitle(event)) return false;
    tapCount += 1;
    clearTimeout(timer);
    // Opening at once would put the sheet's scrim under the last tap, which would close it.
    timer = setTimeout(() => {
      if (tapCount >= REQUIRED_TAP_COUNT) openDevPanel();
      tapCount = 0;
    }, TAP_TIMEOUT_MS);
    return false;
  };
}

const countTap = createTapCounter();

interface DevPanelTriggerProps {
  children?: ReactNode;
}

/** Opens the panel on a triple tap of any screen's title. It draws nothing, so it covers no control. */
export function DevPanelTrigger({ children }: DevPanelTriggerProps): ReactElement {
  return (
    <View onStartShouldSetResponderCapture={countTap} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
