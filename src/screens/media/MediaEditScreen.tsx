import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MediaItem } from '../../../domain/records';
import { mediaFieldsSchema } from '../../../domain/schemas';
import { getChangedFields } from '../../../domain/sync/changes';
import { MediaDetailsFields } from '../../components/media/MediaDetailsFields';
import { MissingItemScreen } from '../../components/media/MissingItemScreen';
import { FormHeader, Screen } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMediaActions } from '../../hooks/media/useMediaActions';
import { useRecord } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

interface MediaEditFormProps {
  item: MediaItem;
}

function MediaEditForm({ item }: MediaEditFormProps): ReactElement {
  const { t } = useTranslation('media');
  const { updateItem } = useMediaActions();
  const [originalFields] = useState(() => mediaFieldsSchema.parse(item));
  const form = useForm({
    resolver: zodResolver(mediaFieldsSchema),
    defaultValues: { ...originalFields, caption: originalFields.caption ?? '' },
  });
  const { isDirty } = useFormState({ control: form.control });
  const { saveAndCloseForm } = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit((fields) =>
    saveAndCloseForm(() => updateItem(item.id, getChangedFields(originalFields, fields))),
  );

  return (
    <Screen header={<FormHeader title={t('form.editTitle')} onSave={submitForm} />}>
      <MediaDetailsFields form={form} hasMinuteField />
    </Screen>
  );
}

export function MediaEditScreen({ route }: ScreenProps<'MediaEdit'>): ReactElement {
  const item = useRecord('media', route.params.mediaId);
  return item ? <MediaEditForm item={item} /> : <MissingItemScreen />;
}
