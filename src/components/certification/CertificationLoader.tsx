import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Screen, StackHeader } from '@/components/layout';
import { QueryFallback } from '@/components/sync/QueryFallback';
import type { Certification } from '@/services/api/generated';
import { certificationQuery } from '@/services/certificationService';

interface CertificationLoaderProps {
  /** The title of the loading, offline or error screen. */
  title: string;
  children: (certification: Certification) => ReactNode;
}

export function CertificationLoader({ title, children }: CertificationLoaderProps) {
  const query = useQuery(certificationQuery);
  if (query.data) return children(query.data);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
