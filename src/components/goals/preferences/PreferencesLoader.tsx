import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CertificationLoader } from '@/components/certification/CertificationLoader';
import { Screen, StackHeader } from '@/components/layout';
import { QueryFallback } from '@/components/sync/QueryFallback';
import type { GoalKindOption } from '@/services/api/generated';
import { goalPreferencesQuery } from '@/services/goals/goalQueries';
import type { PreferencesFormValues } from '@/utils/goals/formSchemas';

interface PreferencesLoaderProps {
  /** The title of the loading, offline or error screen. */
  title: string;
  children: (savedValues: PreferencesFormValues, kinds: GoalKindOption[]) => ReactNode;
}

/** Waits for current preferences: a form with cached ones could unmute a kind when it is saved. */
export function PreferencesLoader({ title, children }: PreferencesLoaderProps) {
  const query = useQuery({ ...goalPreferencesQuery, refetchOnMount: 'always' });
  if (!query.data || !query.isFetchedAfterMount) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { studyDays, minutesPerDay, mutedKinds, kinds } = query.data;
  return (
    <CertificationLoader title={title}>
      {({ profile }) => children({ studyDays, minutesPerDay, mutedKinds, profile }, kinds)}
    </CertificationLoader>
  );
}
