import { StyleSheet, View } from 'react-native';

import { toggleItem } from '@/utils/toggleItem';
import { WEEKDAYS } from '@/utils/weekdays';

import { PICKER_CELL_INSET, PickerCell } from './PickerCell';

interface WeekdayPickerProps {
  /** The accessible name of the group. */
  label: string;
  /** ISO weekdays: Monday is 1 and Sunday is 7. */
  value: readonly number[];
  onChange: (value: number[]) => void;
}

export function WeekdayPicker({ label, value, onChange }: WeekdayPickerProps) {
  function toggleWeekday(isoWeekday: number) {
    onChange(toggleItem(value, isoWeekday).sort((left, right) => left - right));
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      {WEEKDAYS.map(({ isoWeekday, name, shortName }) => (
        <PickerCell
          key={isoWeekday}
          role="checkbox"
          text={shortName}
          textVariant="label"
          label={name}
          selected={value.includes(isoWeekday)}
          onPress={() => toggleWeekday(isoWeekday)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -PICKER_CELL_INSET },
});
