import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import type { Progress } from '@/services/api/generated';
import { progressQuery } from '@/services/practice/practiceQueries';
import { refresherDismissalHandler } from '@/services/practice/sessionWrites';
import { filterWrites } from '@/services/writeQueue/writeHandler';
import { useSessionStore } from '@/store/sessionStore';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import type { LocalSession, MergedProgress } from '@/types/practice';
import { mergeProgress } from '@/utils/practice/mergeProgress';

interface ProgressState {
  /** Undefined until the server's progress has been loaded once on this phone. */
  progress: MergedProgress | undefined;
  query: UseQueryResult<Progress>;
}

/** Returns the server's progress merged with unsent answers and offline starts. */
export function useProgress(): ProgressState {
  const { timezone } = useAccount();
  const query = useQuery(progressQuery);
  const sessions = useSessionsWhileFocused();
  const isRefresherDismissed = useWriteQueueStore(
    ({ writes }) => filterWrites(writes, refresherDismissalHandler).length > 0,
  );
  const today = useToday();

  const progress = useMemo(() => {
    if (!query.data) return undefined;
    const mergedProgress = mergeProgress(query.data, sessions, { today, timezone });
    return isRefresherDismissed ? { ...mergedProgress, refresher: null } : mergedProgress;
  }, [query.data, sessions, today, timezone, isRefresherDismissed]);

  return { progress, query };
}

/** Without this, every tap in the player would also render the screens below it. */
function useSessionsWhileFocused(): LocalSession[] {
  const subscribe = useIsFocused() ? useSessionStore.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => useSessionStore.getState().sessions);
}

function skipSubscription(): () => void {
  return () => undefined;
}
