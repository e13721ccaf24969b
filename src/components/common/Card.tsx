import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { InverseThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { makeStyles, radii, spacing, type Tone } from '@/styles';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** The children of a `navy` card get the inverse theme. */
  variant?: 'plain' | 'navy' | 'tinted';
  /** The tint of a `tinted` card. */
  tone?: Tone;
  /** Makes the card one button. Screen readers cannot reach controls nested in it. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  variant = 'plain',
  tone = 'primary',
  onPress,
  style,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const variantStyle =
    variant === 'tinted' ? { backgroundColor: tones[tone].container } : styles[variant];
  const cardStyle = [styles.card, variantStyle, style];
  const content =
    variant === 'navy' ? <InverseThemeProvider>{children}</InverseThemeProvider> : children;

  if (onPress) {
    return (
      <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle}>
        {content}
      </Touchable>
    );
  }
  return (
    <View {...viewProps} style={cardStyle}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  plain: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  navy: { borderRadius: radii.navyCard, backgroundColor: colors.surfaceInverse },
}));
