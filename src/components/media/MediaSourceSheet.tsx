import type { ReactElement, ReactNode } from 'react';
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

/** Stays open beneath the picker, because iOS cannot present one while a sheet is closing. */
export function MediaSourceSheet({
  visible,
  title,
  onClose,
  onPick,
  children,
  ...listProps
}: MediaSourceSheetProps): ReactElement {
  async function pickAndClose(source: MediaSource): Promise<PickFailure | undefined> {
    const failure = await onPick(source);
    if (!failure) onClose();
    return failure;
  }

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <MediaSourceList {...listProps} onPick={pickAndClose} />
      {children}
    </BottomSheet>
  );
}
