import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SelectSheet } from './SelectSheet';
import { Touchable } from './Touchable';
import type { SelectionProps } from './types';

interface FilterButtonProps<Value> extends SelectionProps<Value> {
  /** What is filtered: the sheet's title, and the start of the accessible name. */
  label: string;
}

/** The first option is the unfiltered state. The button is highlighted while any other is chosen. */
export function FilterButton<Value>({ label, options, value, onChange }: FilterButtonProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const valueLabel = options[selectedIndex]?.label ?? t('fields.choose');
  return (
    <>
      <Touchable
        aria-label={t('fields.labelWithValue', { label, value: valueLabel })}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[styles.button, selectedIndex > 0 && styles.active]}
      >
        <AppText numberOfLines={1} style={styles.value}>
          {valueLabel}
        </AppText>
        <Icon name="chevron-down" size="sm" color="muted" />
      </Touchable>
      <SelectSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ borders, colors, radii, spacing }) => ({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.smd,
    borderRadius: radii.control,
    borderWidth: borders.thin,
    borderColor: colors.line,
  },
  active: { borderColor: colors.primary },
  value: { flexShrink: 1 },
}));
