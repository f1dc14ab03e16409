import type { KeyboardEvent } from 'react';
import type { ChartControls } from './types';

const OFFSETS_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};

/** Browsers have no accessibility actions: a slider is operated by key events. */
export function getChartControlProps({ moveSelection, openSelection }: ChartControls): object {
  return {
    role: 'slider',
    onKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Enter') openSelection();
      const offset = OFFSETS_BY_KEY[event.key];
      if (offset === undefined) return;
      event.preventDefault();
      moveSelection(offset);
    },
  };
}
