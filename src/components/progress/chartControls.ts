import type { AccessibilityProps } from 'react-native';
import type { ChartControls } from './types';

/** VoiceOver and TalkBack adjust the selection by swiping, and open it with a double tap. */
export function getChartControlProps({ moveSelection, openSelection }: ChartControls): AccessibilityProps {
  return {
    // React Native maps `role="slider"` to no iOS trait, so VoiceOver would send no increment or decrement.
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }],
    onAccessibilityAction({ nativeEvent: { actionName } }): void {
      if (actionName === 'activate') openSelection();
      else moveSelection(actionName === 'increment' ? 1 : -1);
    },
  };
}
