import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { findReplacementId } from '../../../domain/live/liveFixture';
import { splitIntoChunks } from '../../../domain/utils/splitIntoChunks';
import { MINUTE_MS } from '../../../domain/utils/time';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { useClockReading } from '../../hooks/live/useClockReading';
import type { FixtureOutline, LineupPlayer } from '../../hooks/live/useLiveFixture';
import { playHaptic } from '../../services/haptics';
import { joinFacts } from '../../utils/format';
import { AppText, IconButton, Row, Touchable } from '../ui';
import { MAX_CHROME_FONT_SCALE } from './layoutLimits';
import { SubstitutionSheet } from './SubstitutionSheet';

const MAX_UNSCROLLED_PLAYER_COUNT = 3;
const MIN_COLUMN_WIDTH = 76;
const MIN_TWO_ROW_WINDOW_HEIGHT = 780;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };

/** Includes the gap. The last visible column is cut in half, which shows that the strip scrolls. */
function getColumnWidth(viewportWidth: number): number {
  const wholeColumnCount = Math.max(1, Math.floor(viewportWidth / MIN_COLUMN_WIDTH - 0.5));
  return Math.max(MIN_COLUMN_WIDTH, viewportWidth / (wholeColumnCount + 0.5));
}

interface PlayerTabProps {
  player: LineupPlayer;
  isSelected: boolean;
  onSelect: (playerId: string) => void;
}

function PlayerTab({ player, isSelected, onSelect }: PlayerTabProps): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const { playerId, name, shirtNumber, clock, isOnBench } = player;
  const minute = useClockReading(clock, MINUTE_MS);
  const detailColor = isSelected ? 'onPrimary' : 'muted';

  function selectPlayer(): void {
    onSelect(playerId);
    playHaptic('selection');
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(isOnBench ? 'lineup.benchLabel' : 'lineup.pitchLabel', { name, count: minute })}
      onPress={selectPlayer}
      style={[styles.tab, isOnBench && styles.benchTab, isSelected && styles.selectedTab]}
    >
      <Row gap="xs">
        {shirtNumber !== null && (
          <AppText {...TEXT_PROPS} variant="figureXs" color={detailColor}>
            {shirtNumber}
          </AppText>
        )}
        <AppText {...TEXT_PROPS} variant="condensed" color={isSelected ? 'onPrimary' : 'text'} style={styles.fill}>
          {name}
        </AppText>
      </Row>
      <AppText {...TEXT_PROPS} variant="figureXs" color={detailColor}>
        {joinFacts([t('minute', { minute }), isOnBench && t('lineup.bench')])}
      </AppText>
    </Touchable>
  );
}

interface PlayerStripProps {
  fixture: FixtureOutline;
  selectedPlayerId: string;
  onSelect: (playerId: string) => void;
  canSubstitute: boolean;
}

/** Siblings keep fixed positions. A squad scrolls sideways, with the players on the pitch first. */
export function PlayerStrip({ fixture, selectedPlayerId, onSelect, canSubstitute }: PlayerStripProps): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const { spacing } = useTheme();
  const { height } = useWindowDimensions();
  const [viewportWidth, setViewportWidth] = useState(0);
  // The line-up when the substitution sheet opened; null while it is closed.
  const [previousLineup, setPreviousLineup] = useState<readonly LineupPlayer[] | null>(null);

  const { lineup } = fixture;
  const isScrolled = lineup.length > MAX_UNSCROLLED_PLAYER_COUNT;
  const hasTwoRows = lineup.length > 2 * MAX_UNSCROLLED_PLAYER_COUNT && height >= MIN_TWO_ROW_WINDOW_HEIGHT;
  const orderedLineup = isScrolled
    ? [...lineup.filter((player) => !player.isOnBench), ...lineup.filter((player) => player.isOnBench)]
    : lineup;
  const columnStyle = isScrolled ? { width: getColumnWidth(viewportWidth) - spacing.xs, gap: spacing.xs } : styles.fill;
  const tabs = (
    <View role="radiogroup" aria-label={t('lineup.players')} style={styles.tabs}>
      {splitIntoChunks(orderedLineup, hasTwoRows ? 2 : 1).map((column, columnIndex) => (
        <View key={columnIndex} style={columnStyle}>
          {column.map((player) => (
            <PlayerTab
              key={player.playerId}
              player={player}
              isSelected={player.playerId === selectedPlayerId}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );

  function closeSubstitutions(): void {
    const replacementId = findReplacementId(selectedPlayerId, previousLineup ?? lineup, lineup);
    if (replacementId !== undefined) onSelect(replacementId);
    setPreviousLineup(null);
  }

  return (
    <View style={styles.strip}>
      <View style={styles.fill} onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}>
        {isScrolled ? (
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            {tabs}
          </ScrollView>
        ) : (
          tabs
        )}
      </View>
      {canSubstitute && (
        <IconButton
          filled
          icon="swap-vertical"
          label={t('lineup.substitutions')}
          onPress={() => setPreviousLineup(lineup)}
          style={styles.substituteButton}
        />
      )}
      {previousLineup && <SubstitutionSheet fixture={fixture} onClose={closeSubstitutions} />}
    </View>
  );
}

const useStyles = createStyles(({ borders, colors, radii, spacing }) => ({
  strip: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.smd, paddingVertical: spacing.xxs },
  fill: { flex: 1 },
  tabs: { flexDirection: 'row', gap: spacing.xs },
  tab: {
    justifyContent: 'center',
    paddingLeft: spacing.xs + spacing.xxs,
    paddingRight: spacing.xxs,
    borderRadius: radii.control,
    borderWidth: borders.thin,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  benchTab: { borderStyle: 'dashed', borderColor: colors.lineStrong, backgroundColor: colors.page },
  selectedTab: { borderColor: colors.primary, backgroundColor: colors.primary, outlineColor: colors.onPrimary },
  substituteButton: { borderRadius: radii.control },
}));
