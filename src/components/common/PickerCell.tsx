import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { makeStyles, radii, sizes, type TextVariant } from '@/styles';
import { playHaptic } from '@/utils/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** Half of the visible gap between cells. It is padding, so the gap is part of the touch target. */
export const PICKER_CELL_INSET = 3;

// Seven cells share one row, so their text cannot scale to 200%.
const CELL_MAX_FONT_SCALE = 1.5;

interface PickerCellProps {
  role: 'checkbox' | 'radio';
  text: string;
  textVariant: TextVariant;
  /** The accessible name, when it differs from `text`. */
  label?: string;
  selected: boolean;
  onPress: () => void;
}

export function PickerCell({ role, text, textVariant, label, selected, onPress }: PickerCellProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  function selectCell() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={label}
      onPress={selectCell}
      style={styles.touchTarget}
    >
      <View style={[styles.cell, selected && styles.selectedCell]}>
        <Text
          variant={textVariant}
          color={selected ? colors.onPrimary : colors.text}
          maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  touchTarget: { flex: 1, paddingHorizontal: PICKER_CELL_INSET },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
