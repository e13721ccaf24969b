import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, type TextTone } from '@/styles';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'muted' | 'primary';
  size?: 'medium' | 'large';
  /** The icon's tone in the `plain` and `muted` variants. */
  tone?: TextTone;
  iconSize?: number;
  loading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'medium',
  tone = 'default',
  iconSize = 22,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors, textColors } = useTheme();
  const enabledIconColor = variant === 'primary' ? colors.onPrimary : textColors[tone];
  const iconColor = disabled ? colors.textDisabled : enabledIconColor;
  const backgroundColor = variant === 'primary' && !disabled ? colors.primary : colors.surfaceMuted;

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      {...touchableProps}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], variant !== 'plain' && { backgroundColor }, style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        <Icon name={icon} size={iconSize} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  medium: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: sizes.button, height: sizes.button },
});
