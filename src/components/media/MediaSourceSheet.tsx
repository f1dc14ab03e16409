import { useState, type ReactElement, type ReactNode } from 'react';
import type { MediaSource, PickFailure } from '../../services/media/pickerTypes';
import { BottomSheet } from '../ui';
import { MediaSourceList, type MediaSourceListProps } from './MediaSourceList';

interface MediaSourceSheetProps extends MediaSourceListProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** A sheet that opens from this one. */
  children?: ReactNode;
}

/** Stays mounted beneath the picker, so that it can explain a denied permission afterwards. */
export function MediaSourceSheet({
  visible,
  title,
  onClose,
  onPick,
  children,
  ...listProps
}: MediaSourceSheetProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);

  async function pickAndClose(source: MediaSource): Promise<PickFailure | undefined> {
    setIsPicking(true);
    const failure = await onPick(source);
    setIsPicking(false);
    if (!failure) onClose();
    return failure;
  }

  return (
    <BottomSheet visible={visible} title={title} isCovered={isPicking} onClose={onClose}>
      <MediaSourceList {...listProps} onPick={pickAndClose} />
      {children}
    </BottomSheet>
  );
}
