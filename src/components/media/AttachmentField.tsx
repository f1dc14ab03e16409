import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_ATTACHMENTS_PER_ENTRY } from '../../../domain/limits';
import { splitIntoChunks } from '../../../domain/utils/splitIntoChunks';
import { createStyles } from '../../hooks/createStyles';
import type { MediaDrafts } from '../../hooks/media/useMediaDrafts';
import { useMediaItems, useRecord } from '../../hooks/data/useRecords';
import { useCanUpload, useLocalFile } from '../../hooks/media/useUploads';
import { AppText, Button, FieldFrame, Touchable } from '../ui';
import { DraftNotices } from './DraftNotices';
import { ExistingMediaSheet } from './ExistingMediaSheet';
import { MediaImage } from './MediaImage';
import { MediaSourceSheet } from './MediaSourceSheet';
import { TileBadge } from './TileBadge';
import { TILES_PER_ROW, TileRow } from './TileRow';
import { UploadsUnavailableNotice } from './UploadsUnavailableNotice';

interface RemovableTileProps {
  mediaId: string;
  position: number;
  onRemove: () => void;
}

function RemovableTile({ mediaId, position, onRemove }: RemovableTileProps): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const item = useRecord('media', mediaId);
  const localFile = useLocalFile(mediaId);
  return (
    <View>
      <View accessible role="img" aria-label={t('attachments.name', { position })} style={styles.picture}>
        <MediaImage mediaId={mediaId} style={StyleSheet.absoluteFill} />
        {(item ?? localFile)?.kind === 'video' && <TileBadge icon="play" />}
      </View>
      <Touchable aria-label={t('attachments.remove', { position })} onPress={onRemove} style={styles.remove}>
        <TileBadge icon="close" />
      </Touchable>
    </View>
  );
}

interface AttachmentFieldProps {
  drafts: MediaDrafts;
  /** The ids of existing items and of picked files, in order. */
  value: readonly string[];
  onChange: (mediaIds: string[]) => void;
}

export function AttachmentField({ drafts, value, onChange }: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const canUpload = useCanUpload();
  const hasUploads = useMediaItems().length > 0;
  const [openSheet, setOpenSheet] = useState<'sources' | 'uploads' | null>(null);
  const freeCount = MAX_ATTACHMENTS_PER_ENTRY - value.length - drafts.preparingCount;

  // Picked files arrive one by one, after the render that began the pick.
  const latestIdsRef = useRef(value);
  useEffect(() => {
    latestIdsRef.current = value;
  }, [value]);

  function changeIds(ids: string[]): void {
    latestIdsRef.current = ids;
    onChange(ids);
  }

  async function removeAttachment(mediaId: string): Promise<void> {
    if (await drafts.discardDraft(mediaId)) changeIds(latestIdsRef.current.filter((id) => id !== mediaId));
  }

  function renderTile(id: string): ReactElement {
    return <RemovableTile mediaId={id} position={value.indexOf(id) + 1} onRemove={() => removeAttachment(id)} />;
  }

  const counter = value.length > 0 && (
    <AppText variant="caption" color="muted">
      {t('common:fields.counter', { length: value.length, limit: MAX_ATTACHMENTS_PER_ENTRY })}
    </AppText>
  );

  return (
    <FieldFrame label={t('attachments.label')} accessory={counter}>
      {splitIntoChunks(value, TILES_PER_ROW).map((rowIds, rowIndex) => (
        <TileRow key={rowIndex} values={rowIds} renderTile={renderTile} />
      ))}
      <DraftNotices drafts={drafts} />
      {canUpload ? (
        <Button
          variant="outline"
          icon="add"
          label={t('source.title')}
          disabled={freeCount <= 0}
          onPress={() => setOpenSheet('sources')}
        />
      ) : (
        <UploadsUnavailableNotice />
      )}
      <MediaSourceSheet
        visible={openSheet !== null}
        title={t('source.title')}
        onPick={(source) =>
          drafts.pickFiles({
            source,
            isPhotoOnly: false,
            maxCount: freeCount,
            onAdded: (id) => changeIds([...latestIdsRef.current, id]),
          })
        }
        onChooseUploads={hasUploads && !drafts.isPreparing ? () => setOpenSheet('uploads') : undefined}
        onClose={() => setOpenSheet(null)}
      >
        {openSheet === 'uploads' && (
          <ExistingMediaSheet selectedIds={value} onChange={changeIds} onClose={() => setOpenSheet(null)} />
        )}
      </MediaSourceSheet>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  picture: {
    aspectRatio: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.picture,
    overflow: 'hidden',
  },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: spacing.xs },
}));
