import type { AccessibilityProps } from 'react-native';
import type { ChartControls } from './types';

/** VoiceOver and TalkBack adjust the selection by swiping, and open it with a double tap. */
export function getChartControlProps({ moveSelection, openSelection }: ChartControls): AccessibilityProps {
  return {
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }],
    onAccessibilityAction({ nativeEvent: { actionName } }): void {
      if (actionName === 'activate') openSelection();
      else moveSelection(actionName === 'increment' ? 1 : -1);
    },
  };
}
