import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/limits';
import { ENTRY_CATEGORIES, entryFieldsSchema, type EntryFields } from '../../../domain/schemas';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEntryDraft } from '../../hooks/journal/useEntryDraft';
import { useEntryEdits } from '../../hooks/journal/useEntryEdits';
import { useMediaDrafts } from '../../hooks/media/useMediaDrafts';
import { usePlayerOptions } from '../../hooks/players/usePlayerOptions';
import { useRecord } from '../../hooks/data/useRecords';
import { useToast } from '../../hooks/useToast';
import { AttachmentField } from '../media/AttachmentField';
import { FormHeader, Notice, Screen } from '../ui';
import { FormDateField, FormSegmentedControl, FormSelectField, FormTextField } from '../ui/FormFields';

interface EntryFormProps {
  /** Undefined for a new entry. */
  entryId: string | undefined;
  /** Read once, when the form opens. */
  defaultValues: EntryFields;
}

export function EntryForm({ entryId, defaultValues }: EntryFormProps): ReactElement {
  const { t } = useTranslation('journal');
  const showToast = useToast();
  const playerOptions = usePlayerOptions();
  const entry = useRecord('entry', entryId);
  const { saveEntry } = useEntryEdits();
  const mediaDrafts = useMediaDrafts();

  const [initialValues] = useState(defaultValues);
  const form = useForm<EntryFields>({ resolver: zodResolver(entryFieldsSchema), defaultValues: initialValues });
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const { saveAndCloseForm } = useDiscardGuard(isDirty);
  const { isRestored, discardDraft } = useEntryDraft(entryId ?? `new/${initialValues.title}`, form, initialValues);

  const submitForm = handleSubmit((values) => {
    const mediaChanges = mediaDrafts.getCreateChanges(values.mediaIds, {
      playerId: values.playerId,
      date: values.date,
    });
    if (saveAndCloseForm(() => saveEntry({ entry, initialValues, values, mediaChanges }))) showToast(t('saved'));
  });

  const header = (
    <FormHeader
      title={t(entryId ? 'editEntry' : 'newEntry')}
      onSave={submitForm}
      saveDisabled={mediaDrafts.isPreparing}
    />
  );
  return (
    <Screen header={header}>
      {isRestored && (
        <Notice message={t('draft.restored')} action={{ label: t('draft.discard'), onPress: discardDraft }} />
      )}
      <FormSelectField control={control} name="playerId" label={t('form.player')} options={playerOptions} />
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        characterLimit={MAX_TITLE_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('note')}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
      <FormSegmentedControl
        control={control}
        name="category"
        label={t('form.category')}
        options={ENTRY_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
      />
      <FormDateField control={control} name="date" label={t('form.date')} />
      <Controller
        control={control}
        name="mediaIds"
        render={({ field }) => <AttachmentField drafts={mediaDrafts} value={field.value} onChange={field.onChange} />}
      />
    </Screen>
  );
}
