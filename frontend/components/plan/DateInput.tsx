// The phone's own date picker.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { localDay } from '@pupitre/core';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import type { DateInputProps } from '../../types/dateInput';
import { noonOf } from '../../utils/noonOf';
import { Button } from '../Button';

export function DateInput({ label, value, min, max, onChange }: DateInputProps) {
  const { i18n } = useTranslation();
  const { colors, dark } = useTheme();
  const format = useFormat();
  const picker = {
    value: noonOf(value),
    minimumDate: noonOf(min),
    maximumDate: noonOf(max),
    onValueChange: (_: unknown, date: Date) => onChange(localDay(date.getTime())),
  };
  if (Platform.OS === 'android')
    return (
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={format.day(value)}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  return (
    <DateTimePicker
      {...picker}
      display="compact"
      aria-label={label}
      locale={i18n.language}
      accentColor={colors.primary}
      themeVariant={dark ? 'dark' : 'light'}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });
