import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WaitingDocument } from '../../../domain/sync/waitingDocuments';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/data/useRecords';
import { useRecordTitle } from '../../hooks/data/useSyncQueue';
import { joinFacts } from '../../utils/format';
import { AppText, Row } from '../ui';

interface WaitingDocumentRowProps {
  document: WaitingDocument;
}

export function WaitingDocumentRow({ document: { entity, id, changeCount } }: WaitingDocumentRowProps): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { formatShortDate } = useFormatters();
  const record = useRecord(entity, id);
  const title = useRecordTitle(entity, record);
  const facts = record
    ? joinFacts([t(`entity.${entity}`), 'date' in record ? formatShortDate(record.date) : null])
    : t('deleted');

  return (
    <Row role="listitem" style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {facts}
        </AppText>
      </View>
      <AppText variant="caption" color="muted">
        {t('waiting.changes', { count: changeCount })}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(({ borders, colors, spacing }) => ({
  row: { paddingVertical: spacing.smd, borderBottomWidth: borders.thin, borderBottomColor: colors.line },
  text: { flex: 1 },
}));
