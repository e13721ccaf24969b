import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSharedValue, withDelay, withTiming, type SharedValue } from 'react-native-reanimated';

import { durations } from '@/styles';

/**
 * Animates from 0 to `score`, and then to each new `score`. A change on an unfocused screen is
 * animated when the screen is visible again.
 */
export function useAnimatedScore(score: number): SharedValue<number> {
  const animatedScore = useSharedValue(0);

  useFocusEffect(
    useCallback(() => {
      const animation = withTiming(score, { duration: durations.long });
      animatedScore.set(withDelay(durations.short, animation));
    }, [animatedScore, score]),
  );

  return animatedScore;
}
