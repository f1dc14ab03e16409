import { useTranslation } from 'react-i18next';
import { findMilestoneEntry, type Milestone } from '../../../domain/progress/milestones';
import { describeMilestone, type MilestoneText } from '../../utils/progressText';
import { useAppNavigation } from '../useAppNavigation';
import { useFormatters } from '../useFormatters';
import { useEntries, useRecord } from '../data/useRecords';

interface MilestoneJournal {
  text: MilestoneText;
  hasEntry: boolean;
  /** Opens the milestone's entry, or a draft if there is none. */
  openEntry: () => void;
}

export function useMilestoneJournal(milestone: Milestone): MilestoneJournal {
  const { t } = useTranslation('progress');
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const { playerId, date } = milestone.game;
  const playerName = useRecord('player', playerId)?.firstName ?? '';
  const dayEntries = useEntries().filter((entry) => entry.date === date && entry.playerId === playerId);

  const text = describeMilestone(t, formatters, milestone, playerName);
  const entry = findMilestoneEntry(text, dayEntries);

  function openEntry(): void {
    const draft = { playerId, date, title: text.title, note: text.note, category: 'milestone' } as const;
    navigation.navigate('EntryForm', entry ? { entryId: entry.id } : draft);
  }

  return { text, hasEntry: entry !== undefined, openEntry };
}
