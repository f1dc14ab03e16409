import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  label: string;
  /** The formatted figure. */
  value: string;
  color?: ColorName;
}

/** Tiles in a row share its width equally. */
export function StatTile({ label, value, color }: StatTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card
      accessible
      role="group"
      aria-label={t('fields.labelWithValue', { label, value })}
      padded={false}
      style={styles.tile}
    >
      <AppText variant="figureLg" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color="muted" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tile: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
}));
