import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type {
  DatePickerDialogOptions,
  DatePickerService,
  InlineDatePickerProps,
} from '@/types/platformServices';

function openAndroidDialog({ onConfirm, onClear, ...options }: DatePickerDialogOptions): void {
  DateTimePickerAndroid.open({
    ...options,
    neutralButton: onClear && { label: 'Clear' },
    onNeutralButtonPress: onClear,
    onValueChange: (_event, value) => onConfirm(value),
  });
}

function IosDatePicker({ colorScheme, onChange, ...options }: InlineDatePickerProps) {
  return (
    <DateTimePicker
      {...options}
      display={options.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

export const deviceDatePicker: DatePickerService =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'inline', InlinePicker: IosDatePicker };
