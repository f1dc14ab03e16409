import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { JournalEntry } from '../../../domain/records';
import { useRecord } from '../../hooks/data/useRecords';
import { joinFacts } from '../../utils/format';
import { AppText, Icon, Row } from '../ui';
import { ENTRY_CATEGORY_ICONS } from './entryCategories';

interface EntryFactsProps {
  entry: JournalEntry;
}

export function EntryFacts({ entry }: EntryFactsProps): ReactElement {
  const { t } = useTranslation('journal');
  const player = useRecord('player', entry.playerId);
  return (
    <Row gap="xs">
      <Icon name={ENTRY_CATEGORY_ICONS[entry.category]} size="xs" color="rating" />
      <AppText variant="caption" color="muted" numberOfLines={1} style={styles.text}>
        {joinFacts([t(`category.${entry.category}`), player?.firstName])}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
