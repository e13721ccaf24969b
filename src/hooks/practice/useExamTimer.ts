import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { getElapsedSeconds, useExamTimerStore } from '@/store/examTimerStore';

/** Returns the seconds spent in an exam. They advance only while its screen is in front. */
export function useExamTimer(sessionId: string): number {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!isScreenFocused || !isAppActive) return;
    // The time is read from a monotonic clock, because interval callbacks drift.
    const startTime = performance.now() - getElapsedSeconds(sessionId) * 1000;
    const intervalId = setInterval(() => {
      const elapsedSeconds = Math.round((performance.now() - startTime) / 1000);
      useExamTimerStore.setState({ sessionId, elapsedSeconds });
    }, 1000);
    return () => clearInterval(intervalId);
  }, [sessionId, isScreenFocused, isAppActive]);

  return useExamTimerStore((state) => getElapsedSeconds(sessionId, state));
}
