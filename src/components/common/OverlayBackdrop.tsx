import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';

interface OverlayBackdropProps {
  progress: SharedValue<number>;
  onPress: () => void;
}

export function OverlayBackdrop({ progress, onPress }: OverlayBackdropProps) {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
    >
      <Pressable accessible={false} onPress={() => onPress()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
