import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MetricChange } from '../../../domain/progress/form';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Card, Row, MAX_COLUMN_FONT_SCALE } from '../ui';

const COLUMN_WIDTH = '19%';

interface ComparisonCardProps {
  title: string;
  previousLabel: string;
  currentLabel: string;
  changes: readonly MetricChange[];
}

/** A rise is highlighted. A fall is stated in the muted colour, never in the error colour. */
export function ComparisonCard({ title, previousLabel, currentLabel, changes }: ComparisonCardProps): ReactElement {
  const { t } = useTranslation('progress');
  const { formatDecimal, formatSigned } = useFormatters();
  const styles = useStyles();

  function renderChange({ metric, previous, current, change }: MetricChange): ReactElement {
    const text = {
      label: t(`form.metric.${metric}`),
      previous: formatDecimal(previous),
      current: formatDecimal(current),
      change: formatSigned(change),
    };
    return (
      <Row
        key={metric}
        accessible
        role="group"
        aria-label={t('form.rowLabel', { ...text, previousLabel, currentLabel })}
        gap="xxs"
      >
        <AppText style={styles.label}>{text.label}</AppText>
        <AppText variant="figureSm" color="muted" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} style={styles.cell}>
          {text.previous}
        </AppText>
        <AppText variant="figureSm" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} style={styles.cell}>
          {text.current}
        </AppText>
        <AppText
          variant="figureSm"
          color={change > 0 ? 'primary' : 'muted'}
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          style={styles.cell}
        >
          {text.change}
        </AppText>
      </Row>
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="xxs">
        <AppText role="heading" aria-level={3} variant="bodyStrong" style={styles.label}>
          {title}
        </AppText>
        {[previousLabel, currentLabel, t('form.change')].map((columnLabel) => (
          <AppText
            key={columnLabel}
            aria-hidden
            variant="small"
            color="muted"
            maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
            style={styles.cell}
          >
            {columnLabel}
          </AppText>
        ))}
      </Row>
      {changes.map(renderChange)}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  label: { flex: 1 },
  cell: { width: COLUMN_WIDTH, textAlign: 'right' },
}));
