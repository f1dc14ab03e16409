import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { countLateActions, getRaisedMinutes, type MinutesEntry } from '../../../domain/games/lateActions';
import { EXTRA_TIME_MINUTES } from '../../../domain/limits';
import { getActionMinuteLimit } from '../../../domain/games/timeline';
import { usePlayers } from '../../hooks/data/useRecords';
import { AppText, BottomSheet, Button } from '../ui';

interface LateActionsSheetProps {
  entries: readonly MinutesEntry[];
  onAnswer: (minutes: number[] | null) => void;
}

function getMinuteLimit({ minutesPlayed }: MinutesEntry): number {
  return getActionMinuteLimit({ status: 'finished', minutesPlayed });
}

function LateActionsSheet({ entries, onAnswer }: LateActionsSheetProps): ReactElement {
  const { t } = useTranslation('live');
  const players = usePlayers();
  const lateEntries = entries.filter((entry) => countLateActions(entry) > 0);
  const onlyEntry = lateEntries.length === 1 ? lateEntries[0] : undefined;
  const buttons = (
    <>
      <Button
        label={onlyEntry ? t('lateActions.raiseTo', { count: getRaisedMinutes(onlyEntry) }) : t('lateActions.raiseAll')}
        onPress={() => onAnswer(entries.map(getRaisedMinutes))}
      />
      <Button
        variant="secondary"
        label={onlyEntry ? t('lateActions.showAt', { minute: getMinuteLimit(onlyEntry) }) : t('lateActions.showAll')}
        onPress={() => onAnswer(entries.map((entry) => entry.minutesPlayed))}
      />
    </>
  );

  return (
    <BottomSheet visible title={t('lateActions.title')} onClose={() => onAnswer(null)} footer={buttons}>
      {lateEntries.map((entry) => (
        <AppText key={entry.game?.id}>
          {t('lateActions.message', {
            count: countLateActions(entry),
            name: players.find((player) => player.id === entry.game?.playerId)?.firstName ?? '',
            minute: getMinuteLimit(entry),
          })}
        </AppText>
      ))}
      <AppText variant="caption" color="muted">
        {t('lateActions.rule', { count: EXTRA_TIME_MINUTES })}
      </AppText>
    </BottomSheet>
  );
}

interface LateActionsQuestion {
  /**
   * Resolves to the minutes to save for each of `entries`, or to null if the question is dismissed. It asks only when
   * an action lies past the minute limit.
   */
  resolveMinutes: (entries: readonly MinutesEntry[]) => Promise<number[] | null>;
  /** Render this anywhere in the form. */
  lateActionsSheet: ReactElement | null;
}

export function useLateActionsQuestion(): LateActionsQuestion {
  const [question, setQuestion] = useState<LateActionsSheetProps | null>(null);

  async function resolveMinutes(entries: readonly MinutesEntry[]): Promise<number[] | null> {
    if (entries.every((entry) => countLateActions(entry) === 0)) return entries.map((entry) => entry.minutesPlayed);
    Keyboard.dismiss();
    const minutes = await new Promise<number[] | null>((onAnswer) => setQuestion({ entries, onAnswer }));
    setQuestion(null);
    return minutes;
  }

  return { resolveMinutes, lateActionsSheet: question && <LateActionsSheet {...question} /> };
}
