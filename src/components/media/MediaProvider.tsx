import type { ReactElement, ReactNode } from 'react';
import { MediaContext } from '../../context/MediaContext';
import { useMediaLifecycle } from '../../hooks/useMediaLifecycle';

interface MediaProviderProps {
  children: ReactNode;
}

/** Runs the account's uploads in the background. It belongs inside `ReplicaProvider`. */
export function MediaProvider({ children }: MediaProviderProps): ReactElement {
  const library = useMediaLifecycle();
  return <MediaContext value={library}>{children}</MediaContext>;
}
