import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { parseCalendarDate, toCalendarDate } from '../../../domain/utils/calendarDate';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { loadLocale } from '../../i18n';
import { PickerField } from './PickerField';
import type { DateFieldProps } from './types';

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const { formatLongDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date: Date): void {
    // Android reopens the picker if the value changes while it is still visible, so it closes first.
    setIsOpen(false);
    onChange(toCalendarDate(date));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={value ? formatLongDate(value) : undefined}
        icon="calendar-outline"
        expanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePickerModal
        isVisible={isOpen}
        mode="date"
        date={value ? parseCalendarDate(value) : undefined}
        isDarkModeEnabled={isDark}
        themeVariant={isDark ? 'dark' : 'light'}
        buttonTextColorIOS={colors.primary}
        // Only iOS reads `locale`. Android's calendar uses the app's language in the system settings.
        locale={loadLocale(i18n.language).localeTag}
        positiveButton={{ label: t('actions.ok') }}
        negativeButton={{ label: t('actions.cancel') }}
        confirmTextIOS={t('actions.done')}
        cancelTextIOS={t('actions.cancel')}
        onConfirm={confirmDate}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
