import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_CATEGORIES, type EntryCategory } from '../../../domain/schemas';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEntries } from '../../hooks/data/useRecords';
import { useRefresh } from '../../hooks/data/useSyncStatus';
import { PlayerFilter } from '../players/PlayerFilter';
import { DiaryList, EmptyState, FilterButton, NoMatchesState, Row } from '../ui';
import { ENTRY_CATEGORY_ICONS } from './entryCategories';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  /** Null lists every player's entries. */
  playerId: string | null;
  /** Omit it to fix the list to `playerId`. */
  onPlayerChange?: (playerId: string | null) => void;
}

export function EntryList({ playerId, onPlayerChange }: EntryListProps): ReactElement {
  const { t } = useTranslation('journal');
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const [category, setCategory] = useState<EntryCategory | null>(null);
  const allEntries = useEntries();
  const playerEntries = playerId ? allEntries.filter((entry) => entry.playerId === playerId) : allEntries;
  const entries = category ? playerEntries.filter((entry) => entry.category === category) : playerEntries;
  const hasUnfilteredEntries = (onPlayerChange ? allEntries : playerEntries).length > 0;

  function clearFilters(): void {
    setCategory(null);
    onPlayerChange?.(null);
  }

  function openNewEntry(): void {
    navigation.navigate('EntryForm', { playerId: playerId ?? undefined });
  }

  const categoryOptions = [
    { value: null, label: t('allCategories') },
    ...ENTRY_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`), icon: ENTRY_CATEGORY_ICONS[value] })),
  ];
  const filters = (
    <Row wrap>
      {onPlayerChange && <PlayerFilter value={playerId} onChange={onPlayerChange} />}
      <FilterButton label={t('form.category')} options={categoryOptions} value={category} onChange={setCategory} />
    </Row>
  );
  const emptyState = hasUnfilteredEntries ? (
    <NoMatchesState title={t('noMatches.title')} message={t('noMatches.message')} onClearFilters={clearFilters} />
  ) : (
    <EmptyState
      icon="book-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: openNewEntry }}
    />
  );

  return (
    <DiaryList
      items={entries}
      renderItem={(entry) => <EntryRow entry={entry} />}
      header={hasUnfilteredEntries ? filters : undefined}
      empty={emptyState}
      onRefresh={refresh}
    />
  );
}
