import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BOOK_PHOTO_COUNT } from '../../../domain/share/bookJournal';
import { REDACTION_MARK } from '../../../domain/share/textRedaction';
import type { BookJournal } from '../../hooks/share/useBookJournal';
import { AppText, Notice } from '../ui';
import { ToggleGroup } from './ToggleGroup';

interface JournalOptionsProps {
  journal: BookJournal;
}

export function JournalOptions({ journal }: JournalOptionsProps): ReactElement | null {
  const { t } = useTranslation('share');
  const { includesJournal, includesPhotos, attachedPhotoCount } = journal;
  if (journal.seasonEntries.length === 0) return null;

  const toggles = [
    { label: t('book.includeJournal'), value: includesJournal, onChange: journal.setIncludesJournal },
    {
      label: t('book.includePhotos'),
      value: includesJournal && includesPhotos,
      onChange: journal.setIncludesPhotos,
      disabled: !includesJournal,
    },
  ];
  return (
    <>
      <ToggleGroup label={t('book.journalTitle')} toggles={toggles} />
      {attachedPhotoCount > MAX_BOOK_PHOTO_COUNT && (
        <Notice message={t('book.photoLimit', { limit: MAX_BOOK_PHOTO_COUNT, total: attachedPhotoCount })} />
      )}
      {includesJournal && (
        <AppText variant="caption" color="muted">
          {t('book.reviewHint', { mark: REDACTION_MARK })}
        </AppText>
      )}
    </>
  );
}
