import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_PLAYERS_PER_MATCH } from '../../../domain/limits';
import { MINUTE_MS } from '../../../domain/utils/time';
import { createStyles } from '../../hooks/createStyles';
import { useClockReading } from '../../hooks/live/useClockReading';
import { useLiveCommands } from '../../hooks/live/useLiveCommands';
import { useResumableFixtures, type FixtureOutline, type LineupPlayer } from '../../hooks/live/useLiveFixture';
import { usePlayers } from '../../hooks/data/useRecords';
import { playHaptic } from '../../services/haptics';
import { AppText, BottomSheet, Button, Chip, ProgressBar, Row, SectionLabel } from '../ui';

const BUTTON_WIDTH = 124;

interface SubstitutionRowProps {
  fixture: FixtureOutline;
  player: LineupPlayer;
}

function SubstitutionRow({ fixture, player }: SubstitutionRowProps): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const { substitutePlayer } = useLiveCommands(fixture.id);
  const { playerId, name, shirtNumber, clock, isOnBench } = player;
  const minute = useClockReading(clock, MINUTE_MS);
  const matchMinute = useClockReading(fixture.clock, MINUTE_MS);

  function movePlayer(): void {
    if (substitutePlayer(playerId, isOnBench ? 'pitch' : 'bench')) playHaptic('selection');
  }

  return (
    <Row gap="md">
      <View style={styles.player}>
        <Row>
          {shirtNumber !== null && (
            <AppText variant="figureSm" color="muted">
              {shirtNumber}
            </AppText>
          )}
          <AppText variant="bodyStrong" color={isOnBench ? 'muted' : 'text'} numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="figureMd">{t('minute', { minute })}</AppText>
        </Row>
        <ProgressBar
          label={name}
          progress={minute / Math.max(minute, matchMinute, 1)}
          valueText={t('minuteCount', { count: minute })}
          color={isOnBench ? 'muted' : 'primary'}
        />
      </View>
      <Button
        variant={isOnBench ? 'primary' : 'secondary'}
        icon={isOnBench ? 'arrow-up' : 'arrow-down'}
        label={t(isOnBench ? 'lineup.bringOn' : 'lineup.takeOff')}
        aria-label={t(isOnBench ? 'lineup.bringOnLabel' : 'lineup.takeOffLabel', { name })}
        onPress={movePlayer}
        style={styles.button}
      />
    </Row>
  );
}

interface LateArrivalsProps {
  fixture: FixtureOutline;
}

function LateArrivals({ fixture }: LateArrivalsProps): ReactElement | null {
  const { t } = useTranslation('live');
  const { addPlayer } = useLiveCommands(fixture.id);
  const busyPlayers = [...fixture.lineup, ...useResumableFixtures().flatMap(({ participants }) => participants)];
  const availablePlayers = usePlayers().filter(({ id }) => !busyPlayers.some(({ playerId }) => playerId === id));
  if (availablePlayers.length === 0 || fixture.lineup.length >= MAX_PLAYERS_PER_MATCH) return null;
  return (
    <View>
      <SectionLabel label={t('lineup.lateArrivals')} />
      <Row wrap>
        {availablePlayers.map(({ id, firstName }) => (
          <Chip key={id} icon="add" label={firstName} onPress={() => addPlayer(id)} />
        ))}
      </Row>
    </View>
  );
}

interface SubstitutionSheetProps {
  fixture: FixtureOutline;
  onClose: () => void;
}

/** Each bar is the player's share of the match so far. Rows keep their order, so none moves under the finger. */
export function SubstitutionSheet({ fixture, onClose }: SubstitutionSheetProps): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const styles = useStyles();
  const benchCount = fixture.lineup.filter((player) => player.isOnBench).length;
  const footer = (
    <>
      <AppText variant="caption" color="muted" align="center" aria-live="polite">
        {t('lineup.counts', { pitchCount: fixture.lineup.length - benchCount, benchCount })}
      </AppText>
      <Button variant="outline" label={t('common:actions.done')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet visible title={t('lineup.substitutions')} onClose={onClose} footer={footer}>
      <View style={styles.rows}>
        {fixture.lineup.map((player) => (
          <SubstitutionRow key={player.playerId} fixture={fixture} player={player} />
        ))}
      </View>
      <LateArrivals fixture={fixture} />
    </BottomSheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  rows: { gap: spacing.sm },
  player: { flex: 1, gap: spacing.xxs },
  name: { flex: 1 },
  button: { minWidth: BUTTON_WIDTH, maxWidth: '50%' },
}));
