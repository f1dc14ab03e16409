import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanUpload } from '../../hooks/media/useUploads';
import { mediaPicker } from '../../services/media/mediaPicker';
import type { MediaSource, PickFailure } from '../../services/media/pickerTypes';
import { AppText, Button, Notice, SettingsGroup, SettingsRow, type IconName } from '../ui';
import { UploadsUnavailableNotice } from './UploadsUnavailableNotice';

const SOURCE_ICONS: Readonly<Record<MediaSource, IconName>> = {
  gallery: 'images-outline',
  photoCamera: 'camera-outline',
  videoCamera: 'videocam-outline',
};

const ALL_SOURCES: readonly MediaSource[] = ['gallery', 'photoCamera', 'videoCamera'];

interface PickFailureNoticeProps {
  failure: PickFailure;
}

function PickFailureNotice({ failure }: PickFailureNoticeProps): ReactElement {
  const { t } = useTranslation('media');
  const message = t(`pickFailure.${failure}`);
  if (failure === 'cameraFailed' || failure === 'galleryFailed') return <Notice tone="error" message={message} />;
  return (
    <Notice tone="warning" message={message}>
      {mediaPicker.openSettings ? (
        <Button variant="secondary" label={t('pickFailure.openSettings')} onPress={mediaPicker.openSettings} />
      ) : (
        <AppText color="muted">{t('pickFailure.browserSettings')}</AppText>
      )}
    </Notice>
  );
}

export interface MediaSourceListProps {
  sources?: readonly MediaSource[];
  onPick: (source: MediaSource) => Promise<PickFailure | undefined>;
  onChooseUploads?: () => void;
}

export function MediaSourceList({
  sources = ALL_SOURCES,
  onPick,
  onChooseUploads,
}: MediaSourceListProps): ReactElement {
  const { t } = useTranslation('media');
  const canUpload = useCanUpload();
  const [pendingSource, setPendingSource] = useState<MediaSource | null>(null);
  const [failure, setFailure] = useState<PickFailure>();
  if (!canUpload) return <UploadsUnavailableNotice />;

  async function pickFromSource(source: MediaSource): Promise<void> {
    if (pendingSource) return;
    setPendingSource(source);
    setFailure(await onPick(source).finally(() => setPendingSource(null)));
  }

  return (
    <>
      <SettingsGroup>
        {sources.map((source) => (
          <SettingsRow
            key={source}
            icon={SOURCE_ICONS[source]}
            label={t(`source.${source}`)}
            loading={source === pendingSource}
            onPress={() => pickFromSource(source)}
          />
        ))}
        {onChooseUploads && <SettingsRow icon="albums-outline" label={t('source.uploads')} onPress={onChooseUploads} />}
      </SettingsGroup>
      {failure && <PickFailureNotice failure={failure} />}
    </>
  );
}
