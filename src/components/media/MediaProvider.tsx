import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { MediaContext } from '../../context/MediaContext';
import { useMediaLifecycle } from '../../hooks/media/useMediaLifecycle';
import { RefusedCaptureSheet } from './RefusedCaptureSheet';

interface MediaProviderProps {
  children: ReactNode;
}

/** Runs the account's uploads in the background. It belongs inside `ReplicaProvider`. */
export function MediaProvider({ children }: MediaProviderProps): ReactElement {
  const library = useMediaLifecycle();
  const refusedCapture = useStore(library.store, (state) => state.refusedCaptures[0]);
  return (
    <MediaContext value={library}>
      {children}
      {refusedCapture && <RefusedCaptureSheet key={refusedCapture.id} capture={refusedCapture} />}
    </MediaContext>
  );
}
