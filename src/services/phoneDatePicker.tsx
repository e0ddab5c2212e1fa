import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toCalendarDate, toLocalDate, type DateSpan } from '@/domain/dates';
import type { CalendarDate } from '@/domain/model';

import { onAppState } from './appState';
import type { DatePicker, DatePickerProps } from './types';

function pickerDates(
  value: CalendarDate,
  range: DateSpan,
): Record<'value' | 'minimumDate' | 'maximumDate', Date> {
  return {
    value: toLocalDate(value),
    minimumDate: toLocalDate(range.from),
    maximumDate: toLocalDate(range.to),
  };
}

function InlineCalendar({ label, value, range, accentColor, onPick }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...pickerDates(value, range)}
      mode="date"
      display="inline"
      accessibilityLabel={label}
      accentColor={accentColor}
      onValueChange={(_, date) => onPick(toCalendarDate(date))}
      style={styles.calendar}
    />
  );
}

function CalendarDialog({ value, range, accentColor, onPick, onDismiss }: DatePickerProps): null {
  const report = useEffectEvent((date?: Date) => (date ? onPick(toCalendarDate(date)) : onDismiss()));
  const open = useEffectEvent((finish: (date?: Date) => void) =>
    DateTimePickerAndroid.open({
      ...pickerDates(value, range),
      mode: 'date',
      positiveButton: { textColor: accentColor },
      negativeButton: { textColor: accentColor },
      onValueChange: (_, date) => finish(date),
      onDismiss: () => finish(),
      onError: () => finish(),
    }),
  );

  useEffect(() => {
    let isFinished = false;
    const finish = (date?: Date): void => {
      if (isFinished) return;
      isFinished = true;
      report(date);
    };
    // Closing rejects when the activity has already gone, and its dialog with it.
    const close = (): void => void DateTimePickerAndroid.dismiss('date').catch(() => undefined);

    open(finish);
    // Left open, the dialog would draw above the lock screen.
    const stopWatching = onAppState('background', () => {
      close();
      finish();
    });
    return () => {
      stopWatching();
      if (!isFinished) close();
      isFinished = true;
    };
  }, []);

  return null;
}

export const phoneDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: CalendarDialog }
    : { presentation: 'inline', Picker: InlineCalendar };

const styles = StyleSheet.create({
  // The calendar overrides any width given to it, so only a maximum fits it into a narrow sheet.
  calendar: { alignSelf: 'center', maxWidth: '100%' },
});
