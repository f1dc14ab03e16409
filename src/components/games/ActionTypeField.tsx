import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTION_CATEGORIES, getActionTypes, type ActionType } from '../../../domain/games/actionTypes';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { getCategoryColor } from '../../utils/scoreColors';
import { AppText, FieldFrame, Row, Touchable } from '../ui';

interface ActionTypeFieldProps {
  value: ActionType | undefined;
  onChange: (type: ActionType) => void;
  includesSave: boolean;
  error?: string;
}

/** The action types in the same rows as Live log's buttons. */
export function ActionTypeField({ value, onChange, includesSave, error }: ActionTypeFieldProps): ReactElement {
  const { t } = useTranslation('games');
  const { colors } = useTheme();
  const styles = useStyles();

  function renderOption(type: ActionType): ReactElement {
    const color = colors[getCategoryColor(type)];
    const isSelected = type === value;
    return (
      <Touchable
        key={type}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(type)}
        style={[styles.option, isSelected && { backgroundColor: color }]}
      >
        <AppText variant="condensed" color={isSelected ? 'onPrimary' : getCategoryColor(type)} align="center">
          {t(`action.${type}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <FieldFrame label={t('actionForm.type')} error={error}>
      <View role="radiogroup" aria-label={t('actionForm.type')} style={styles.grid}>
        {ACTION_CATEGORIES.map((category) => (
          <Row key={category} gap="xs" align="stretch">
            {getActionTypes(category).map(renderOption)}
            {category === 'dribbling' && includesSave && renderOption('save')}
          </Row>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  grid: { gap: spacing.xs },
  option: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.field,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
