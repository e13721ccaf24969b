import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import { durations, radii, type Tone } from '@/styles';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max?: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, value, max = 1, tone = 'primary', style }: ProgressBarProps) {
  const { colors, tones } = useTheme();
  const percent = max > 0 ? Math.min(Math.max(value / max, 0), 1) * 100 : 0;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durations.long }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: tones[tone].fill }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill },
  fill: { height: '100%', borderRadius: radii.pill },
});
