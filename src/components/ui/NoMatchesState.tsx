import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface NoMatchesStateProps {
  title: string;
  message: string;
  onClearFilters: () => void;
}

/** The empty state of a list whose filters exclude every item. */
export function NoMatchesState({ title, message, onClearFilters }: NoMatchesStateProps): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('actions.clearFilters'), onPress: onClearFilters };
  return <EmptyState icon="funnel-outline" title={title} message={message} action={action} />;
}
