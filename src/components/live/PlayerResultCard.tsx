import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasPlayed, type FinishFormValues } from '../../../domain/live/fixtureFinish';
import { MAX_MINUTES_PLAYED } from '../../../domain/limits';
import type { Participant } from '../../../domain/live/liveFixture';
import { calculatePoints } from '../../../domain/games/points';
import { gameFieldsSchema } from '../../../domain/schemas';
import { countActions } from '../../../domain/games/tally';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/data/useRecords';
import { getPointsColor } from '../../utils/scoreColors';
import { AppText, Card, Row } from '../ui';
import { MinutesInput, RatingInput } from './GameFormParts';

interface PlayerResultCardProps {
  participant: Participant;
  /** The index in the form's `results`. */
  index: number;
  isMatch: boolean;
}

/** One player's minutes and rating, with the Points that those minutes would give. */
export function PlayerResultCard({ participant, index, isMatch }: PlayerResultCardProps): ReactElement {
  const { t } = useTranslation('live');
  const { formatPoints } = useFormatters();
  const styles = useStyles();
  const name = useRecord('player', participant.playerId)?.firstName;
  const { control } = useFormContext<FinishFormValues>();
  const result = useWatch({ control, name: `results.${index}` });

  const tally = participant.game?.tally ?? {};
  const validMinutes = gameFieldsSchema.shape.minutesPlayed.safeParse(result.minutesPlayed).data ?? 0;
  const points = calculatePoints(tally, validMinutes);
  const hasGame = !isMatch || hasPlayed(participant, result);

  return (
    <Card role="group" aria-label={name}>
      <Row gap="md" align="flex-start">
        <View style={styles.summary}>
          <AppText variant="heading" color={hasGame ? 'text' : 'muted'} numberOfLines={2}>
            {name}
          </AppText>
          {hasGame && (
            <AppText variant="figureLg" color={getPointsColor(points)}>
              {formatPoints(points)}
            </AppText>
          )}
          <AppText variant="caption" color="muted">
            {hasGame ? t('finish.actionCount', { count: countActions(tally) }) : t('finish.unused')}
          </AppText>
        </View>
        <View style={styles.minutes}>
          <MinutesInput
            name={`results.${index}.minutesPlayed`}
            hint={validMinutes === MAX_MINUTES_PLAYED ? t('finish.leftRunning') : undefined}
          />
        </View>
      </Row>
      {hasGame && <RatingInput name={`results.${index}.rating`} />}
    </Card>
  );
}

const useStyles = createStyles(() => ({ summary: { flex: 3 }, minutes: { flex: 2 } }));
