import { StyleSheet, View } from 'react-native';

import { PICKER_CELL_INSET, PickerCell } from './PickerCell';

interface NumberPickerProps {
  /** The accessible name of the group. */
  label: string;
  /** At most seven numbers fit. */
  options?: readonly number[];
  value: number | null;
  onChange: (value: number) => void;
}

const DEFAULT_OPTIONS = [1, 2, 3, 4, 5, 6, 7];

export function NumberPicker({
  label,
  options = DEFAULT_OPTIONS,
  value,
  onChange,
}: NumberPickerProps) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <PickerCell
          key={option}
          role="radio"
          text={String(option)}
          textVariant="number"
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -PICKER_CELL_INSET },
});
