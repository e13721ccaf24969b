import { queryOptions } from '@tanstack/react-query';

import { listTimeZones } from '@/services/api/generated';

export const timeZonesQuery = queryOptions({
  queryKey: ['timeZones'],
  queryFn: async () => (await listTimeZones()).data.items,
  meta: { persist: false },
});
