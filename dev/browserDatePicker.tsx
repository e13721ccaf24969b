import { radii, spacing, typography } from '@/styles';
import type { DatePickerService, InlineDatePickerProps } from '@/types/platformServices';
import { parseCalendarDate, parseTimeOfDay, toCalendarDate, toTimeOfDay } from '@/utils/dates';

function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accentColor,
  colorScheme,
  onChange,
}: InlineDatePickerProps) {
  const parseValue = mode === 'date' ? parseCalendarDate : parseTimeOfDay;
  const formatValue = mode === 'date' ? toCalendarDate : toTimeOfDay;

  return (
    <input
      data-testid="date-picker-input"
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      type={mode}
      defaultValue={formatValue(value)}
      min={minimumDate && formatValue(minimumDate)}
      max={maximumDate && formatValue(maximumDate)}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) onChange(parseValue(target.value));
      }}
      style={{
        colorScheme,
        padding: spacing.lg,
        border: `2px solid ${accentColor}`,
        borderRadius: radii.field,
        background: 'transparent',
        fontFamily: typography.question.fontFamily,
        fontSize: typography.question.fontSize,
      }}
    />
  );
}

export const browserDatePicker: DatePickerService = {
  presentation: 'inline',
  InlinePicker: BrowserDatePicker,
};
