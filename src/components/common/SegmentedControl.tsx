import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { makeStyles, radii, shadows, sizes, spacing } from '@/styles';
import { playHaptic } from '@/utils/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

const MAX_EQUAL_WIDTH_OPTION_COUNT = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // Content-sized segments wrap to a second line when their labels do not fit.
  const hasEqualWidths = !isLargeText && options.length <= MAX_EQUAL_WIDTH_OPTION_COUNT;

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, hasEqualWidths && styles.equalWidth]}
          >
            <View style={[styles.surface, isSelected && styles.selectedSurface]}>
              <Text variant="label" tone={isSelected ? 'default' : 'secondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexGrow: 1, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, padding: 3 },
  equalWidth: { flexBasis: 0 },
  surface: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.tile },
  selectedSurface: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
}));
