import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { SelectOption } from './types';

interface SelectOptionRowProps {
  option: SelectOption<unknown>;
  selected: boolean;
  onPress: () => void;
}

export function SelectOptionRow({ option, selected, onPress }: SelectOptionRowProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'primary' : 'text';
  return (
    <Touchable role="radio" aria-checked={selected} onPress={onPress} style={styles.row} pressedStyle={styles.pressed}>
      {option.icon && <Icon name={option.icon} color={color} />}
      <View style={styles.text}>
        <AppText variant={selected ? 'bodyStrong' : 'body'} color={color} numberOfLines={2}>
          {option.label}
        </AppText>
        {option.description ? (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {option.description}
          </AppText>
        ) : null}
      </View>
      {selected && <Icon name="checkmark" color="primary" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.fill },
  text: { flex: 1 },
}));
