import { createContext, useContext } from 'react';

import type { PlatformServices } from '@/types/platformServices';

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = useContext(PlatformServicesContext);
  if (services === null) {
    throw new Error('PlatformServicesContext is null; render the component inside UiProviders');
  }
  return services;
}
