import type { ReactElement } from 'react';
import { createStyles } from '../../hooks/createStyles';
import { addAlpha } from '../../utils/color';
import { AppText, Icon, Row, type IconName } from '../ui';

/** Keeps white text at 4.5:1 over a white picture. */
export const BADGE_ALPHA = 0.66;
const MAX_FONT_SCALE = 1.3;

interface TileBadgeProps {
  icon?: IconName;
  label?: string;
}

export function TileBadge({ icon, label }: TileBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xxs" style={styles.badge}>
      {icon && <Icon name={icon} size={label ? 'xs' : 'sm'} color="onMedia" />}
      {label ? (
        <AppText variant="figureXs" color="onMedia" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
      ) : null}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.picture,
    backgroundColor: addAlpha(colors.media, BADGE_ALPHA),
  },
}));
