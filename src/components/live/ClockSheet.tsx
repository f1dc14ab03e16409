import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_MINUTES_PLAYED } from '../../../domain/limits';
import { MINUTE_MS } from '../../../domain/utils/time';
import { useClockReading } from '../../hooks/live/useClockReading';
import { useLiveCommands } from '../../hooks/live/useLiveCommands';
import type { FixtureOutline, LineupPlayer } from '../../hooks/live/useLiveFixture';
import { BottomSheet, Button, SegmentedControl, Stepper } from '../ui';

type ClockTarget = 'match' | 'player';

interface ClockSheetProps {
  fixture: FixtureOutline;
  player: LineupPlayer;
  onClose: () => void;
}

/** Sets the minutes on a clock. Its seconds stay, and a running clock keeps running. */
export function ClockSheet({ fixture, player, onClose }: ClockSheetProps): ReactElement {
  const { t } = useTranslation('live');
  const { correctClock, correctPlayerClock } = useLiveCommands(fixture.id);
  const [target, setTarget] = useState<ClockTarget>(fixture.isMatch ? 'match' : 'player');
  const [editedMinutes, setEditedMinutes] = useState<number | null>(null);
  const clockMinutes = useClockReading(target === 'match' ? fixture.clock : player.clock, MINUTE_MS);
  const minutes = editedMinutes ?? clockMinutes;

  function selectTarget(nextTarget: ClockTarget): void {
    setTarget(nextTarget);
    setEditedMinutes(null);
  }

  function applyCorrection(): void {
    onClose();
    const offsetMs = (minutes - clockMinutes) * MINUTE_MS;
    if (offsetMs === 0) return;
    if (target === 'match') correctClock(offsetMs);
    else correctPlayerClock(player.playerId, offsetMs);
  }

  return (
    <BottomSheet
      visible
      title={t('clock.correct')}
      onClose={onClose}
      footer={<Button label={t('clock.apply')} onPress={applyCorrection} />}
    >
      {fixture.isMatch && (
        <SegmentedControl<ClockTarget>
          label={t('clock.target')}
          options={[
            { value: 'match', label: t('clock.wholeMatch') },
            { value: 'player', label: player.name },
          ]}
          value={target}
          onChange={selectTarget}
        />
      )}
      <Stepper
        label={t('clock.minutes')}
        hint={t(target === 'match' ? 'clock.matchHint' : 'clock.playerHint')}
        max={MAX_MINUTES_PLAYED}
        value={minutes}
        onChange={setEditedMinutes}
      />
    </BottomSheet>
  );
}
