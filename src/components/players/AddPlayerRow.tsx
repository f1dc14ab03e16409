import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/createStyles';
import { usePlayerLimit } from '../../hooks/players/usePlayerLimit';
import { joinFacts } from '../../utils/format';
import { AppText, Icon, Touchable } from '../ui';

interface AddPlayerRowProps {
  onPress: () => void;
}

export function AddPlayerRow({ onPress }: AddPlayerRowProps): ReactElement {
  const { t } = useTranslation(['players', 'account']);
  const styles = useStyles();
  const { plan, playerCount, limit, isAtLimit } = usePlayerLimit();
  const usage = Number.isFinite(limit) && t('usage', { playerCount, limit, plan: t(`account:plan.${plan}`) });
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name={isAtLimit ? 'lock-closed-outline' : 'add'} size="sm" color="muted" />
      <AppText color="muted" style={styles.label}>
        {joinFacts([t('addPlayer'), usage])}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ borders, colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: borders.thin,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
  label: { flexShrink: 1 },
}));
