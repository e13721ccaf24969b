import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, spacing, type Colors } from '@/styles';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ValueChipProps extends Omit<TouchableProps, 'children' | 'onPress' | 'disabled'> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  shape?: 'rounded' | 'pill';
  /** When defined, the chip is a checkbox. */
  selected?: boolean;
  disabled?: boolean;
}

function getChipColors(colors: Colors, disabled: boolean, selected: boolean | undefined) {
  if (disabled) return { background: colors.surfaceMuted, foreground: colors.textDisabled };
  if (selected === undefined)
    return { background: colors.primaryContainer, foreground: colors.primary };
  if (selected) return { background: colors.primary, foreground: colors.onPrimary };
  return { background: colors.surfaceMuted, foreground: colors.textSecondary };
}

/** A pressable chip. Its touch target is taller than its visible surface. */
export function ValueChip({
  label,
  onPress,
  icon,
  shape = 'rounded',
  selected,
  disabled = false,
  style,
  ...touchableProps
}: ValueChipProps) {
  const { colors } = useTheme();
  const { background, foreground } = getChipColors(colors, disabled, selected);
  const visibleIcon = selected ? 'checkmark' : icon;

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      {...touchableProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}
    >
      <Row gap="xs" style={[styles.chip, styles[shape], { backgroundColor: background }]}>
        {visibleIcon && <Icon name={visibleIcon} size={16} color={foreground} />}
        <Text variant="label" color={foreground} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  chip: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  rounded: { paddingHorizontal: spacing.md, borderRadius: radii.chip },
  pill: { paddingHorizontal: spacing.lg, borderRadius: radii.navyCard },
  label: { flexShrink: 1 },
});
