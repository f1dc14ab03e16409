import type { ComponentProps, ReactElement } from 'react';
import { useCacheRepair } from '../../hooks/data/useCacheRepair';
import { ErrorBoundary } from '../ui/ErrorBoundary';

export function ScreenErrorBoundary(props: ComponentProps<typeof ErrorBoundary>): ReactElement {
  return <ErrorBoundary {...props} onError={useCacheRepair()} />;
}
