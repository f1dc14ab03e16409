import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Touchable } from './Touchable';
import type { FieldProps, SelectionProps } from './types';

export interface SegmentedControlProps<Value> extends FieldProps, SelectionProps<Value> {
  /** Keeps `label` as the accessible name only, for a control outside a form. */
  hideLabel?: boolean;
}

export function SegmentedControl<Value>({
  label,
  hint,
  error,
  hideLabel = false,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const control = (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'page' : 'muted'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
  if (hideLabel) return control;

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {control}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  // Segments wrap onto a second line, so that long translations and large text are never truncated.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.text },
}));
