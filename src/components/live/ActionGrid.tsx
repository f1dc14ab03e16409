import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ACTION_CATEGORIES,
  getActionTypes,
  type ActionCategory,
  type ActionType,
} from '../../../domain/games/actionTypes';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { useCategoryCount } from '../../hooks/live/useGameFigures';
import { useLiveCommands } from '../../hooks/live/useLiveCommands';
import type { LineupPlayer } from '../../hooks/live/useLiveFixture';
import { AppText } from '../ui';
import { ActionButton, type ButtonDensity } from './ActionButton';
import { MAX_CHROME_FONT_SCALE } from './layoutLimits';

/** The grid heights at which a count and a three-line label fit a button, at normal and at enlarged text size. */
const MIN_REGULAR_HEIGHT = 464;
const MIN_SPACIOUS_HEIGHT = 560;

function getDensity(gridHeight: number): ButtonDensity {
  if (gridHeight < MIN_REGULAR_HEIGHT) return 'compact';
  return gridHeight < MIN_SPACIOUS_HEIGHT ? 'regular' : 'spacious';
}

/** A goalkeeper's Save takes the free position beside the dribbling pair. */
function getRowTypes(category: ActionCategory, isGoalkeeper: boolean): readonly ActionType[] {
  const types = getActionTypes(category);
  return isGoalkeeper && category === 'dribbling' ? [...types, 'save'] : types;
}

interface CategoryTallyProps {
  gameId: string;
  category: ActionCategory;
}

function CategoryTally({ gameId, category }: CategoryTallyProps): ReactElement {
  const { formatInteger } = useFormatters();
  return (
    <AppText variant="figureSm" color={category} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
      {formatInteger(useCategoryCount(gameId, category))}
    </AppText>
  );
}

interface ActionGridProps {
  fixtureId: string;
  player: LineupPlayer;
}

export function ActionGrid({ fixtureId, player: { playerId, gameId, isGoalkeeper } }: ActionGridProps): ReactElement {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { logAction } = useLiveCommands(fixtureId);
  const [density, setDensity] = useState<ButtonDensity>('regular');

  return (
    <View style={styles.grid} onLayout={(event) => setDensity(getDensity(event.nativeEvent.layout.height))}>
      {ACTION_CATEGORIES.map((category) => (
        <View key={category} style={styles.category}>
          <View accessible role="heading" aria-level={2} style={styles.heading}>
            <AppText variant="label" color={category} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {t(`category.${category}`)}
            </AppText>
            <CategoryTally gameId={gameId} category={category} />
          </View>
          <View style={styles.buttons}>
            {getRowTypes(category, isGoalkeeper).map((type) => (
              <ActionButton
                key={type}
                gameId={gameId}
                type={type}
                density={density}
                onLog={(loggedType) => logAction(playerId, loggedType)}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.smd, paddingBottom: spacing.sm },
  category: { flex: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  buttons: { flex: 1, flexDirection: 'row', gap: spacing.xs + spacing.xxs },
}));
