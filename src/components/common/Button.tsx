import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, spacing, type Colors } from '@/styles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  text: { background: null, foreground: 'primary' },
  textSecondary: { background: null, foreground: 'textSecondary' },
  destructive: { background: 'danger', foreground: 'onDanger' },
  destructiveTonal: { background: 'dangerContainer', foreground: 'danger' },
  onNavy: { background: 'onInverse', foreground: 'surfaceInverse' },
  onNavyTonal: { background: 'inverseMuted', foreground: 'onInverse' },
} as const satisfies Record<string, { background: keyof Colors | null; foreground: keyof Colors }>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** `large` is 52 points high. `medium` (inside cards) and `pill` (in headers) are 44. */
  size?: 'large' | 'medium' | 'pill';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const isDimmed = disabled && !loading;
  const foregroundColor = isDimmed ? colors.textDisabled : colors[foreground];
  const surfaceStyle = background
    ? { backgroundColor: isDimmed ? colors.surfaceMuted : colors[background] }
    : styles.transparent;

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      {...touchableProps}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], surfaceStyle, style]}
    >
      {loading && <ActivityIndicator aria-hidden color={foregroundColor} />}
      {!loading && icon && <Icon name={icon} size={18} color={foregroundColor} />}
      <Text
        variant={size === 'large' ? 'itemTitle' : 'body'}
        weight="semibold"
        align="center"
        color={foregroundColor}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  pill: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, borderRadius: radii.pill },
  transparent: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
