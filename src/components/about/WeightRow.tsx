import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Row, RowLabel } from '../ui';

interface WeightRowProps {
  label: string;
  description: string;
  weight: number;
  color: ColorName;
}

export function WeightRow({ label, description, weight, color }: WeightRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const value = useFormatters().formatSigned(weight);
  return (
    <Row
      accessible
      role="group"
      aria-label={t('fields.labelWithValue', { label, value })}
      accessibilityHint={description}
      gap="md"
      style={styles.row}
    >
      <RowLabel strong label={label} hint={description} />
      <AppText variant="figureMd" color={weight < 0 ? 'error' : color}>
        {value}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.smd, paddingVertical: spacing.sm },
}));
