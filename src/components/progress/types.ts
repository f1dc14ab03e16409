export interface ChartControls {
  /** Moves the selection by `offset` values, and stops at either end. */
  moveSelection: (offset: number) => void;
  openSelection: () => void;
}
