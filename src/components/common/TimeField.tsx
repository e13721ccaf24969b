import { formatTimeOfDay, parseTimeOfDay, toTimeOfDay, type TimeOfDay } from '@/utils/dates';

import { DatePickerChip } from './DatePickerChip';

interface TimeFieldProps {
  /** The picker's title and the start of the chip's accessible name. */
  label: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  return (
    <DatePickerChip
      mode="time"
      label={label}
      text={formatTimeOfDay(value)}
      value={parseTimeOfDay(value)}
      onConfirm={(date) => onChange(toTimeOfDay(date))}
    />
  );
}
