import { queryOptions } from '@tanstack/react-query';

import { getCoachReport } from './api/generated';
import { queryClient } from './queryClient';

const REFRESHED_KEY_ROOTS = ['progress', 'account', 'goals'];

export const coachReportQuery = queryOptions({
  queryKey: ['progress', 'report'],
  queryFn: async ({ signal }) => (await getCoachReport({ signal })).data,
});

/** Reloads the data of Home and the coach report. Offline, it resolves at once. */
export async function refreshProgress(): Promise<void> {
  await Promise.all(
    REFRESHED_KEY_ROOTS.map((keyRoot) =>
      queryClient.invalidateQueries({ queryKey: [keyRoot] }, { throwOnError: true }),
    ),
  );
}
