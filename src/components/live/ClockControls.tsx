import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { hasClockStarted, isClockRunning, type Clock } from '../../../domain/live/clock';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLiveCommands } from '../../hooks/live/useLiveCommands';
import { playHaptic } from '../../services/haptics';
import { IconButton, Row } from '../ui';

const CONTROL_SIZE = 52;
const HALO_KEYFRAMES = {
  from: { opacity: 0.5, transform: [{ scale: 1 }] },
  to: { opacity: 0.1, transform: [{ scale: 1.22 }] },
};

function StartHalo(): ReactElement | null {
  const { durations } = useTheme();
  const styles = useStyles();
  if (useReducedMotion()) return null;
  return (
    <Animated.View
      style={[
        styles.halo,
        {
          animationName: HALO_KEYFRAMES,
          animationDuration: durations.pulse,
          animationDirection: 'alternate',
          animationIterationCount: 'infinite',
        },
      ]}
    />
  );
}

interface ClockControlsProps {
  fixtureId: string;
  clock: Clock;
}

export function ClockControls({ fixtureId, clock }: ClockControlsProps): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { startClock, pauseClock, stopClock } = useLiveCommands(fixtureId);
  const isRunning = isClockRunning(clock);

  function toggleClock(): void {
    const hasChanged = isRunning ? pauseClock() : startClock();
    if (hasChanged) playHaptic('clock');
  }

  function stopGame(): void {
    if (isRunning && stopClock()) playHaptic('clock');
    navigation.navigate('FinishGame', { fixtureId });
  }

  return (
    <Row>
      <View>
        {!hasClockStarted(clock) && <StartHalo />}
        <IconButton
          filled
          icon={isRunning ? 'pause' : 'play'}
          color={isRunning ? 'text' : 'onPrimary'}
          label={t(isRunning ? 'clock.pause' : 'clock.start')}
          onPress={toggleClock}
          style={[styles.control, !isRunning && styles.start]}
        />
      </View>
      <IconButton filled icon="stop" size="md" label={t('clock.stop')} onPress={stopGame} style={styles.control} />
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  control: { width: CONTROL_SIZE, height: CONTROL_SIZE },
  start: { backgroundColor: colors.primary },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.full, backgroundColor: colors.primary },
}));
