import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';
import { AppText, MAX_COLUMN_FONT_SCALE } from './AppText';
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
      <AppText
        variant="figureLg"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
      >
        {value}
      </AppText>
      <AppText variant="caption" color="muted" align="center" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
        {label}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tile: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
}));
