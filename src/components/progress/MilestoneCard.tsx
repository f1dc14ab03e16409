import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Milestone } from '../../../domain/progress/milestones';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { useMilestoneJournal } from '../../hooks/players/useMilestoneJournal';
import { AppText, Card, Icon, Touchable, type IconName } from '../ui';

const ICONS: Record<Milestone['kind'], IconName> = {
  firstGoal: 'football-outline',
  firstAssist: 'people-outline',
  hatTrick: 'flame-outline',
  gameCount: 'flag-outline',
  mostPoints: 'trophy-outline',
};

interface MilestoneCardProps {
  milestone: Milestone;
  /** Names the opponent and date, for a list that spans several games. */
  showsGame?: boolean;
}

export function MilestoneCard({ milestone, showsGame = false }: MilestoneCardProps): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { formatMediumDate } = useFormatters();
  const styles = useStyles();
  const { text, hasEntry, openEntry } = useMilestoneJournal(milestone);
  const { opponent, date } = milestone.game;
  const actionLabel = t(hasEntry ? 'milestones.inJournal' : 'milestones.addToJournal');

  return (
    <Card padded={false} style={styles.card}>
      <Icon name={ICONS[milestone.kind]} color="rating" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{text.title}</AppText>
        <AppText variant="caption" color="muted">
          {showsGame ? t('gameLabel', { opponent, date: formatMediumDate(date) }) : text.detail}
        </AppText>
      </View>
      <Touchable
        aria-label={t('common:fields.labelWithValue', { label: actionLabel, value: text.title })}
        onPress={openEntry}
        style={styles.action}
      >
        {hasEntry && <Icon name="checkmark" size="sm" color="muted" />}
        <AppText
          variant="captionStrong"
          color={hasEntry ? 'muted' : 'primary'}
          align="right"
          style={styles.actionLabel}
        >
          {actionLabel}
        </AppText>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.smd },
  text: { flex: 1, paddingLeft: spacing.smd, paddingVertical: spacing.sm },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.xs,
    maxWidth: '40%',
    paddingLeft: spacing.xs,
    paddingRight: spacing.smd,
  },
  actionLabel: { flexShrink: 1 },
}));
