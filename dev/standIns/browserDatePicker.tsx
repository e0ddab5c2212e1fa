import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { isCalendarDate, isWithin } from '@/domain/dates';
import type { DatePicker, DatePickerProps } from '@/services/types';

function DateInput({ label, value, range, accentColor, onPick }: DatePickerProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // A controlled input would snap back while a year is half typed.
  useEffect(() => {
    if (input.current && input.current.value !== value) input.current.value = value;
  }, [value]);

  return (
    <input
      ref={input}
      type="date"
      aria-label={label}
      required
      min={range.from}
      max={range.to}
      onChange={({ target }) => {
        if (isCalendarDate(target.value) && isWithin(target.value, range)) onPick(target.value);
      }}
      onBlur={({ target }) => {
        target.value = value;
      }}
      style={{ ...style, colorScheme, borderColor: accentColor, outlineColor: accentColor }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', Picker: DateInput };

const style: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 64,
  padding: '0 16px',
  borderWidth: 2,
  borderStyle: 'solid',
  borderRadius: 16,
  background: 'transparent',
  color: 'CanvasText',
  font: '500 24px system-ui, sans-serif',
};
