import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PLAN_LIMITS, type Plan } from '../../../domain/account/plans';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import type { PlanOffer } from '../../hooks/account/usePurchases';
import { joinFacts } from '../../utils/format';
import { AppText, Divider, Icon, Touchable } from '../ui';
import { PlanMedal } from './PlanMedal';

/** Three columns must fit side by side on the narrowest phone. */
const MAX_FONT_SCALE = 1.3;

interface Fact {
  /** The whole fact as one phrase, for screen readers. */
  label: string | null;
  figure: string;
  caption: string;
}

interface FactViewProps {
  fact: Fact;
}

function FactView({ fact }: FactViewProps): ReactElement {
  return (
    <View>
      <AppText variant="figureMd" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {fact.figure}
      </AppText>
      <AppText variant="caption" color="muted" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {fact.caption}
      </AppText>
    </View>
  );
}

function usePlanFacts(plan: Plan, offer: PlanOffer | undefined): Record<'price' | 'players' | 'storage', Fact> {
  const { t } = useTranslation('account', { keyPrefix: 'upgrade' });
  const { formatBytes, formatInteger } = useFormatters();
  const { playerCount: count, storageBytes } = PLAN_LIMITS[plan];

  function getPrice(): Fact {
    if (plan === 'bronze') return { label: t('free'), figure: t('free'), caption: t('freeCaption') };
    if (!offer) return { label: null, figure: formatInteger(null), caption: t('paidCaption') };
    const { price, period } = offer;
    return { label: t(`price.${period}`, { price }), figure: price, caption: t(`period.${period}`) };
  }

  function getPlayers(): Fact {
    return Number.isFinite(count)
      ? { label: t('players', { count }), figure: formatInteger(count), caption: t('playersCaption', { count }) }
      : { label: t('unlimitedPlayers'), figure: t('unlimited'), caption: t('unlimitedPlayersCaption') };
  }

  function getStorage(): Fact {
    const caption = t('storageCaption');
    if (!Number.isFinite(storageBytes)) return { label: t('unlimitedStorage'), figure: t('unlimited'), caption };
    const size = formatBytes(storageBytes);
    return { label: t('storage', { size }), figure: size, caption };
  }

  return { price: getPrice(), players: getPlayers(), storage: getStorage() };
}

interface PlanOptionProps {
  plan: Plan;
  offer: PlanOffer | undefined;
  current: boolean;
  selected: boolean;
  onPress: () => void;
}

/** One column of the plan comparison. */
export function PlanOption({ plan, offer, current, selected, onPress }: PlanOptionProps): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { price, players, storage } = usePlanFacts(plan, offer);
  const name = t(`plan.${plan}`);

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={joinFacts([name, current ? t('upgrade.current') : null, price.label, players.label, storage.label])}
      onPress={onPress}
      style={[styles.column, selected && styles.selected]}
    >
      <View style={styles.header}>
        <PlanMedal plan={plan} />
        <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {name}
        </AppText>
      </View>
      <FactView fact={price} />
      <Divider />
      <FactView fact={players} />
      <FactView fact={storage} />
      <View style={styles.footer}>
        {current ? (
          <AppText variant="label" color="primary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('upgrade.current')}
          </AppText>
        ) : (
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            size="lg"
            color={selected ? 'primary' : 'muted'}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ borders, colors, radii, spacing }) => ({
  column: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.smd,
    borderRadius: radii.card,
    borderWidth: borders.thick,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  header: { alignItems: 'center', gap: spacing.xs },
  footer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
}));
