import { useQuery } from '@tanstack/react-query';

import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import type { Entitlement } from '@/services/api/generated';
import { createEntitlementQuery } from '@/services/billing/billingQueries';

export function useEntitlement(): Entitlement | undefined {
  const { billing } = usePlatformServices();
  return useQuery(createEntitlementQuery(billing)).data;
}
