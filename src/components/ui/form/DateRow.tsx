import { type ReactNode, useState } from 'react';

import { ALL_TIME, type DateSpan } from '@/domain/dates';
import type { CalendarDate } from '@/domain/model';
import { useFormat } from '@/providers/FormatProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useTheme } from '@/providers/ThemeProvider';
import { useToday } from '@/providers/TodayProvider';
import type { DatePickerProps } from '@/services/types';

import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { Row } from '../Row';

interface DateRowProps {
  label: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  range?: DateSpan;
  /** Shown in place of the full date. */
  detail?: string;
}

/** A row that shows a date and opens the phone's date picker. */
export function DateRow({ label, value, onChange, range = ALL_TIME, detail }: DateRowProps): ReactNode {
  const { presentation, Picker } = useServices().datePicker;
  const { palette } = useTheme();
  const format = useFormat();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);

  const picker: DatePickerProps = {
    label,
    value,
    range,
    accentColor: palette.page.emphasis,
    onDismiss: () => setOpen(false),
    onPick: (date) => {
      setOpen(false);
      onChange(date);
    },
  };
  const written = `${value === today ? 'Today, ' : ''}${format.fullDate(value)}`;

  return (
    <>
      <Row title={label} icon="calendar" detail={detail ?? written} onPress={() => setOpen(true)} />
      {isOpen && (presentation === 'dialog' ? <Picker {...picker} /> : <DateSheet {...picker} />)}
    </>
  );
}

// An inline picker reports each turn of a month or year, so the date counts only once it is confirmed.
function DateSheet(picker: DatePickerProps): ReactNode {
  const { Picker } = useServices().datePicker;
  const [date, setDate] = useState(picker.value);
  return (
    <Sheet title={picker.label} onClose={picker.onDismiss}>
      <Picker {...picker} value={date} onPick={setDate} />
      <Button label="Done" onPress={() => picker.onPick(date)} />
    </Sheet>
  );
}
