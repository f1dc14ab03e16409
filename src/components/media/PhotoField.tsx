import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/createStyles';
import type { MediaDrafts } from '../../hooks/media/useMediaDrafts';
import { useCanUpload } from '../../hooks/media/useUploads';
import { Button, FieldFrame, Icon, IconButton, Row } from '../ui';
import { DraftNotices } from './DraftNotices';
import { MediaImage } from './MediaImage';
import { MediaSourceSheet } from './MediaSourceSheet';
import { UploadsUnavailableNotice } from './UploadsUnavailableNotice';

const PHOTO_WIDTH = 64;
const PHOTO_HEIGHT = 88;

interface PhotoFieldProps {
  drafts: MediaDrafts;
  /** The id of an existing item or of a picked file. */
  value: string | null;
  onChange: (mediaId: string | null) => void;
}

export function PhotoField({ drafts, value, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const canUpload = useCanUpload();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickLabel = t(value ? 'photo.change' : 'photo.add');

  async function removePhoto(): Promise<void> {
    if (value && (await drafts.discardDraft(value))) onChange(null);
  }

  return (
    <FieldFrame label={t('photo.label')}>
      {canUpload ? (
        <Row gap="smd">
          <MediaImage
            mediaId={value}
            fallback={<Icon name="person-outline" size="lg" color="muted" />}
            style={styles.photo}
          />
          <Button
            variant="outline"
            icon="camera-outline"
            label={pickLabel}
            onPress={() => setIsSheetOpen(true)}
            style={styles.button}
          />
          {value ? (
            <IconButton icon="trash-outline" color="muted" label={t('photo.remove')} onPress={removePhoto} />
          ) : null}
        </Row>
      ) : (
        <UploadsUnavailableNotice />
      )}
      <DraftNotices drafts={drafts} />
      <MediaSourceSheet
        visible={isSheetOpen}
        title={pickLabel}
        sources={['gallery', 'photoCamera']}
        onPick={(source) => drafts.pickFiles({ source, isPhotoOnly: true, maxCount: 1, onAdded: onChange })}
        onClose={() => setIsSheetOpen(false)}
      />
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  photo: { width: PHOTO_WIDTH, height: PHOTO_HEIGHT, borderRadius: radii.picture, backgroundColor: colors.fill },
  button: { flexShrink: 1 },
}));
