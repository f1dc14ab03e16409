import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { toCalendarDate } from '../../../domain/utils/calendarDate';
import type { Game } from '../../../domain/records';
import { mediaFieldsSchema, type MediaFields } from '../../../domain/schemas';
import { DraftNotices } from '../../components/media/DraftNotices';
import { DraftRow } from '../../components/media/DraftRow';
import { MediaDetailsFields } from '../../components/media/MediaDetailsFields';
import { MediaSourceList } from '../../components/media/MediaSourceList';
import { UploadsUnavailableNotice } from '../../components/media/UploadsUnavailableNotice';
import { FieldFrame, FormHeader, Screen } from '../../components/ui';
import { useCommit } from '../../hooks/data/useCommit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMediaDrafts } from '../../hooks/media/useMediaDrafts';
import { useMediaText } from '../../hooks/media/useMediaText';
import { usePlayers, useRecord } from '../../hooks/data/useRecords';
import { useCanUpload } from '../../hooks/media/useUploads';
import type { ScreenProps } from '../../types/navigation';

const MAX_FILES_PER_PICK = 50;

function getDefaultValues(game: Game | undefined, playerId: string | undefined): MediaFields {
  return {
    playerId: game?.playerId ?? playerId ?? null,
    gameId: game?.id ?? null,
    minute: null,
    eventType: game?.competition === 'tournament' ? 'tournament' : 'game',
    date: game?.date ?? toCalendarDate(new Date()),
    caption: '',
  };
}

export function MediaUploadScreen({ navigation, route }: ScreenProps<'MediaUpload'>): ReactElement {
  const { t } = useTranslation('media');
  const { describeLimits } = useMediaText();
  const canUpload = useCanUpload();
  const commit = useCommit();
  const drafts = useMediaDrafts();
  const players = usePlayers();
  const game = useRecord('game', route.params?.gameId);
  const player = useRecord('player', route.params?.playerId) ?? (players.length === 1 ? players[0] : undefined);
  const scrollRef = useRef<ScrollView>(null);
  const [fileIds, setFileIds] = useState<string[]>([]);
  const form = useForm({ resolver: zodResolver(mediaFieldsSchema), defaultValues: getDefaultValues(game, player?.id) });
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  const { allowLeave } = useDiscardGuard(isDirty || fileIds.length > 0 || drafts.isPreparing);

  function uploadFiles(fields: MediaFields): void {
    if (fileIds.length === 0) return scrollRef.current?.scrollTo({ y: 0 });
    // The second tap of a double tap arrives after the screen has left.
    if (!navigation.isFocused() || !commit(drafts.getCreateChanges(fileIds, fields))) return;
    allowLeave();
    navigation.replace('MediaTransfers');
  }

  async function removeFile(fileId: string): Promise<void> {
    if (await drafts.discardDraft(fileId)) setFileIds((ids) => ids.filter((id) => id !== fileId));
  }

  if (!canUpload) {
    return (
      <Screen textOnly header={<FormHeader title={t('add')} />}>
        <UploadsUnavailableNotice />
      </Screen>
    );
  }

  const header = (
    <FormHeader
      title={t('add')}
      saveLabel={t('upload.submit')}
      saveDisabled={drafts.isPreparing}
      onSave={() => form.handleSubmit(uploadFiles)()}
    />
  );

  return (
    <Screen scrollRef={scrollRef} header={header}>
      <FieldFrame
        label={t('attachments.label')}
        hint={describeLimits()}
        error={isSubmitted && fileIds.length === 0 ? t('upload.noFiles') : undefined}
      >
        <MediaSourceList
          onPick={(source) =>
            drafts.pickFiles({
              source,
              isPhotoOnly: false,
              maxCount: MAX_FILES_PER_PICK,
              onAdded: (id) => setFileIds((ids) => [...ids, id]),
            })
          }
        />
        <DraftNotices drafts={drafts} />
        {fileIds.map((id, index) => (
          <DraftRow key={id} mediaId={id} position={index + 1} onRemove={() => removeFile(id)} />
        ))}
      </FieldFrame>
      <MediaDetailsFields form={form} />
    </Screen>
  );
}
