import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';

import { UiProviders } from '@/components/layout/UiProviders';
import { RootNavigator } from '@/navigation/RootNavigator';
import { trackAppActivity } from '@/services/appActivity';
import { restoreLogin } from '@/services/authSession';
import { queryClient } from '@/services/queryClient';
import type { PlatformServices } from '@/types/platformServices';

interface AppProps {
  services: PlatformServices;
}

export function App({ services }: AppProps) {
  useEffect(() => trackAppActivity(), []);
  useEffect(() => {
    void restoreLogin(services);
  }, [services]);

  return (
    <QueryClientProvider client={queryClient}>
      <UiProviders services={services}>
        <RootNavigator />
      </UiProviders>
    </QueryClientProvider>
  );
}
