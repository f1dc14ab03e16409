import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClipCapture, type ClipTarget } from '../../hooks/media/useCaptures';
import { IconButton } from '../ui';
import { MediaSourceSheet } from './MediaSourceSheet';

interface ClipButtonProps {
  /** Runs at the tap, so that the result is pinned to that minute however long the camera stays open. */
  getTarget: () => ClipTarget;
}

export function ClipButton({ getTarget }: ClipButtonProps): ReactElement {
  const { t } = useTranslation('media');
  const captureClip = useClipCapture();
  const [target, setTarget] = useState<ClipTarget | null>(null);
  return (
    <>
      <IconButton icon="videocam-outline" label={t('capture.button')} onPress={() => setTarget(getTarget())} />
      {target && (
        <MediaSourceSheet
          visible
          title={target.minute === null ? t('capture.title') : t('capture.titleAtMinute', { minute: target.minute })}
          sources={['videoCamera', 'photoCamera']}
          onPick={(source) => captureClip(source === 'photoCamera' ? 'photo' : 'video', target)}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  );
}
