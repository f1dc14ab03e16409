import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { FieldProps } from './types';
import { useFieldStyles } from './useFieldStyles';

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  icon: IconName;
  expanded: boolean;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  label,
  hint,
  error,
  valueLabel,
  icon,
  expanded,
  onPress,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const text = valueLabel ?? t('fields.choose');
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={t('fields.labelWithValue', { label, value: text })}
        aria-expanded={expanded}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[fieldStyles.box, styles.row, expanded && fieldStyles.focused, Boolean(error) && fieldStyles.invalid]}
      >
        <AppText
          variant="input"
          color={valueLabel === undefined ? 'muted' : 'text'}
          numberOfLines={1}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon name={icon} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
}));
