import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Praise } from '../../../domain/progress/praise';
import { createStyles } from '../../hooks/createStyles';
import { describePraise } from '../../utils/progressText';
import { AppText, Card, Chip, Icon, Row, SectionLabel } from '../ui';

interface PraiseCardProps {
  praiseItems: readonly Praise[];
}

export function PraiseCard({ praiseItems }: PraiseCardProps): ReactElement {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  return (
    <Card style={styles.stack}>
      <SectionLabel label={t('praise.title')} />
      <View role="list" aria-label={t('praise.title')} style={styles.stack}>
        {praiseItems.map((praise) => (
          <Row key={praise.metric} accessible role="listitem">
            <Icon name="checkmark-circle" size="sm" color="primary" />
            <Row wrap gap="xs" justify="space-between" style={styles.text}>
              <AppText variant="bodyStrong">{describePraise(t, praise)}</AppText>
              {praise.comparison && (
                <Chip
                  label={t(`praise.comparison.${praise.comparison}`)}
                  color={praise.comparison === 'aboveAverage' ? 'muted' : 'rating'}
                />
              )}
            </Row>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stack: { gap: spacing.sm },
  text: { flex: 1 },
}));
