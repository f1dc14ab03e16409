import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasClockStarted, isClockRunning, type Clock } from '../../../domain/live/clock';
import { SECOND_MS } from '../../../domain/utils/time';
import { createStyles } from '../../hooks/createStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClockReading } from '../../hooks/live/useClockReading';
import { useFormatters } from '../../hooks/useFormatters';
import { useGamePoints } from '../../hooks/live/useGameFigures';
import type { FixtureOutline, LineupPlayer } from '../../hooks/live/useLiveFixture';
import { getPointsColor } from '../../utils/scoreColors';
import { joinFacts } from '../../utils/format';
import { AppText, Icon, Row, Touchable } from '../ui';
import { ClockControls } from './ClockControls';
import { ClockSheet } from './ClockSheet';
import { MAX_CHROME_FONT_SCALE } from './layoutLimits';

/** Fits "150:00". */
const MIN_CLOCK_WIDTH = 120;
const CAPTION_PROPS = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE } as const;

interface ClockButtonProps {
  clock: Clock;
  isMatch: boolean;
  onPress: () => void;
}

function ClockButton({ clock, isMatch, onPress }: ClockButtonProps): ReactElement {
  const { t } = useTranslation('live');
  const { formatClock } = useFormatters();
  const styles = useStyles();
  const time = formatClock(useClockReading(clock, SECOND_MS));
  const isRunning = isClockRunning(clock);
  const runningCaption = t(isMatch ? 'clock.matchRunning' : 'clock.playerRunning');
  const stoppedCaption = t(hasClockStarted(clock) ? 'clock.paused' : 'clock.notStarted');
  const caption = isRunning ? runningCaption : stoppedCaption;
  return (
    <Touchable
      aria-label={joinFacts([t('clock.label', { time }), caption])}
      accessibilityHint={t('clock.correct')}
      onPress={onPress}
      style={styles.clock}
    >
      <AppText variant="figureXxl" numberOfLines={1} maxFontSizeMultiplier={1}>
        {time}
      </AppText>
      <Row gap="xs" style={styles.caption}>
        <AppText {...CAPTION_PROPS} color={isRunning ? 'muted' : 'warning'} style={styles.shrink}>
          {caption}
        </AppText>
        <Icon name="pencil" size="xs" color="muted" />
      </Row>
    </Touchable>
  );
}

interface PointsFigureProps {
  gameId: string;
  /** "Points" */
  pluralUnit: string;
}

function PointsFigure({ gameId, pluralUnit }: PointsFigureProps): ReactElement {
  const { formatInteger, formatPoints } = useFormatters();
  const points = useGamePoints(gameId);
  const figure = formatInteger(points);
  // Choosing a plural form is slow, and the supported languages use a singular only below 2.
  const label = Math.abs(points) < 2 ? formatPoints(points) : `${figure} ${pluralUnit}`;
  useAnnouncement(label);
  return (
    <AppText
      role="status"
      aria-live="polite"
      aria-label={label}
      variant="figureXxl"
      color={getPointsColor(points)}
      align="right"
      maxFontSizeMultiplier={1}
    >
      {figure}
    </AppText>
  );
}

interface ClockBarProps {
  fixture: FixtureOutline;
  player: LineupPlayer;
  hasControls: boolean;
}

export function ClockBar({ fixture, player, hasControls }: ClockBarProps): ReactElement {
  const { t } = useTranslation(['live', 'games']);
  const styles = useStyles();
  const [isCorrecting, setIsCorrecting] = useState(false);
  return (
    <View style={styles.bar}>
      <ClockButton clock={fixture.clock} isMatch={fixture.isMatch} onPress={() => setIsCorrecting(true)} />
      {hasControls && <ClockControls fixtureId={fixture.id} clock={fixture.clock} />}
      <View style={styles.points}>
        <PointsFigure gameId={player.gameId} pluralUnit={t('games:points')} />
        <AppText {...CAPTION_PROPS} color="muted" align="right" style={styles.caption}>
          {fixture.isMatch ? t('log.playerPoints', { name: player.name }) : t('games:points')}
        </AppText>
      </View>
      {isCorrecting && <ClockSheet fixture={fixture} player={player} onClose={() => setIsCorrecting(false)} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.smd,
    paddingBottom: spacing.xs,
  },
  clock: { flex: 1, minWidth: MIN_CLOCK_WIDTH },
  points: { flex: 1 },
  caption: { marginTop: -spacing.xs },
  shrink: { flexShrink: 1 },
}));
