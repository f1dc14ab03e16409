import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FixtureAction } from '../../../domain/live/fixtureActions';
import { createStyles } from '../../hooks/createStyles';
import { AppText, Row } from '../ui';
import { getActionColor } from './actionColors';
import { ActionWeight } from './ActionWeight';

interface LatestActionRowProps {
  action: FixtureAction;
  label: string;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function LatestActionRow({ action: { type, minute }, label, children }: LatestActionRowProps): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  return (
    <Row role="listitem" style={styles.row}>
      {minute !== null && (
        <AppText variant="figureSm" color={getActionColor(type)} align="center" style={styles.minute}>
          {t('minute', { minute })}
        </AppText>
      )}
      <AppText numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <ActionWeight type={type} variant="body" />
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { minHeight: sizes.touchTarget },
  minute: {
    minWidth: sizes.dayCell,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sheet,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  label: { flex: 1 },
}));
