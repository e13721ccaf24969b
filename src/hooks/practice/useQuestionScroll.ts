import { useLayoutEffect, useRef } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ScreenScrollRef } from '@/components/layout/Screen';

// The part of the window that stays above a revealed explanation, for the marked choices.
const CHOICES_HEIGHT_RATIO = 0.3;

/** Scrolls to the top when `questionId` changes. */
export function useQuestionScroll(questionId: string) {
  const scrollRef = useRef<ScreenScrollRef>(null);
  const windowHeight = useWindowDimensions().height;
  const isMotionReduced = useReducedMotion();

  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    scrollRef.current?.flashScrollIndicators();
  }, [questionId]);

  /** An `onLayout` handler for the explanation, which must be a direct child of the screen. */
  function scrollToExplanation({ nativeEvent }: LayoutChangeEvent): void {
    const y = Math.max(nativeEvent.layout.y - windowHeight * CHOICES_HEIGHT_RATIO, 0);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return { scrollRef, scrollToExplanation };
}
