import type { ReactElement } from 'react';
import { SegmentedControl } from '../../src/components/ui';
import type { MediaStoreMode } from './createLocalMediaStore';
import { useMediaStoreMode } from './localMediaStore';

const MODE_OPTIONS: readonly { value: MediaStoreMode; label: string }[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'slow', label: 'Slow' },
  { value: 'failing', label: 'Failing' },
];

function setMode(mode: MediaStoreMode): void {
  useMediaStoreMode.setState(mode);
}

export function MediaStorePanel(): ReactElement {
  return <SegmentedControl label="Media store" options={MODE_OPTIONS} value={useMediaStoreMode()} onChange={setMode} />;
}
