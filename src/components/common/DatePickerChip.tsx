import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { DatePickerDialogOptions } from '@/types/platformServices';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ValueChip } from './ValueChip';

interface DatePickerChipProps extends DatePickerDialogOptions {
  label: string;
  text: string;
  disabled?: boolean;
}

/** The chip and platform picker that `DateField` and `TimeField` share. */
export function DatePickerChip({
  label,
  text,
  disabled,
  onConfirm,
  onClear,
  ...pickerOptions
}: DatePickerChipProps) {
  const { datePicker } = usePlatformServices();
  const { colors, colorScheme } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [draftValue, setDraftValue] = useState(pickerOptions.value);

  function openPicker() {
    if (datePicker.presentation === 'dialog') {
      Keyboard.dismiss();
      datePicker.openDialog({ ...pickerOptions, onConfirm, onClear });
    } else {
      setDraftValue(pickerOptions.value);
      setIsSheetVisible(true);
    }
  }

  function confirmDraft() {
    setIsSheetVisible(false);
    onConfirm(draftValue);
  }

  function clearValue() {
    setIsSheetVisible(false);
    onClear?.();
  }

  return (
    <>
      <ValueChip
        icon={pickerOptions.mode === 'date' ? 'calendar-outline' : 'time-outline'}
        label={text}
        aria-label={`${label}: ${text}`}
        disabled={disabled}
        onPress={openPicker}
      />
      {datePicker.presentation === 'inline' && (
        <BottomSheet
          visible={isSheetVisible}
          title={label}
          onClose={() => setIsSheetVisible(false)}
          footer={
            <>
              <Button label="Done" onPress={confirmDraft} />
              {onClear && (
                <Button label="Clear" variant="textSecondary" size="medium" onPress={clearValue} />
              )}
            </>
          }
        >
          <View style={styles.picker}>
            <datePicker.InlinePicker
              {...pickerOptions}
              value={draftValue}
              accentColor={colors.primary}
              colorScheme={colorScheme}
              onChange={setDraftValue}
            />
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
