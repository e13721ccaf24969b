import {
  clampDate,
  formatDate,
  formatShortDate,
  getToday,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
  type DateFormat,
} from '@/utils/dates';

import { DatePickerChip } from './DatePickerChip';

interface DateFieldProps {
  /** The picker's title and the start of the chip's accessible name. */
  label: string;
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
  /** Adds a "Clear" button to the picker while `value` is set. */
  onClear?: () => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  placeholder?: string;
  dateFormat?: DateFormat;
  disabled?: boolean;
}

export function DateField({
  label,
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  placeholder = 'Add date',
  dateFormat,
  disabled,
}: DateFieldProps) {
  const initialDate = clampDate(value || getToday(), minimumDate, maximumDate);

  function formatValue(date: CalendarDate) {
    return dateFormat ? formatDate(date, dateFormat) : formatShortDate(date);
  }

  return (
    <DatePickerChip
      mode="date"
      label={label}
      text={value ? formatValue(value) : placeholder}
      value={parseCalendarDate(initialDate)}
      minimumDate={minimumDate ? parseCalendarDate(minimumDate) : undefined}
      maximumDate={maximumDate ? parseCalendarDate(maximumDate) : undefined}
      disabled={disabled}
      onConfirm={(date) => onChange(toCalendarDate(date))}
      onClear={value ? onClear : undefined}
    />
  );
}
