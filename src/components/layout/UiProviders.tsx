import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/common/ToastHost';
import { PlatformServicesContext } from '@/contexts/PlatformServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { PlatformServices } from '@/types/platformServices';

import { ErrorBoundary } from './ErrorBoundary';
import { OverlayHost } from './OverlayHost';
import { SplashGate } from './SplashGate';
import { SystemAppearance } from './SystemAppearance';

interface UiProvidersProps {
  services: PlatformServices;
  children: ReactNode;
}

export function UiProviders({ services, children }: UiProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PlatformServicesContext value={services}>
            <ThemeProvider>
              <SplashGate>
                <SystemAppearance />
                <ErrorBoundary>
                  <OverlayHost>{children}</OverlayHost>
                  <ToastHost />
                </ErrorBoundary>
              </SplashGate>
            </ThemeProvider>
          </PlatformServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
