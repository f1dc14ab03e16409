import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EditGameValues } from '../../../domain/games/gameForms';
import { MAX_ACTIONS_PER_GAME } from '../../../domain/limits';
import { calculatePoints } from '../../../domain/games/points';
import { gameFieldsSchema } from '../../../domain/schemas';
import { countActions, sumTallies, type Tally } from '../../../domain/games/tally';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { getPointsColor } from '../../utils/scoreColors';
import { AppText, Row } from '../ui';

interface RunningTotalProps {
  /** The game's actions that the form's totals leave out. */
  timedTally?: Tally;
}

/** The Points that the nearest `FormProvider`'s totals and minutes would score. */
export function RunningTotal({ timedTally = {} }: RunningTotalProps): ReactElement {
  const { t } = useTranslation('games');
  const { formatPoints } = useFormatters();
  const totals = useWatch<EditGameValues, 'totals'>({ name: 'totals' });
  const typedMinutes = useWatch<EditGameValues, 'minutesPlayed'>({ name: 'minutesPlayed' });
  const tally = sumTallies([timedTally, totals]);
  const actionCount = countActions(tally);
  const isOverLimit = actionCount > MAX_ACTIONS_PER_GAME;
  const points = calculatePoints(tally, gameFieldsSchema.shape.minutesPlayed.safeParse(typedMinutes).data ?? 0);
  const pointsText = formatPoints(points);
  useAnnouncement(pointsText);

  return (
    <Row>
      <AppText color={isOverLimit ? 'error' : 'muted'} style={styles.count}>
        {isOverLimit
          ? t('totals.tooMany', { limit: MAX_ACTIONS_PER_GAME })
          : t('totals.actionCount', { count: actionCount })}
      </AppText>
      <AppText
        role="status"
        aria-live="polite"
        aria-label={pointsText}
        variant="figureLg"
        color={getPointsColor(points)}
      >
        {pointsText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
});
