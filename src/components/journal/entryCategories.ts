import type { EntryCategory } from '../../../domain/schemas';
import type { IconName } from '../ui';

export const ENTRY_CATEGORY_ICONS: Record<EntryCategory, IconName> = {
  award: 'trophy',
  milestone: 'flag',
  selection: 'ribbon',
  other: 'bookmark',
};
