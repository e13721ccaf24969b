import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { BackgroundTasks } from '@/components/sync/BackgroundTasks';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAuthStore } from '@/store/authStore';

import { createLinkingOptions } from './linking';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);
}

/** The sign-in gate. Each side has its own container, so no navigation state outlives a login. */
export function RootNavigator() {
  const status = useAuthStore((state) => state.status);
  const theme = useNavigationTheme();
  const { notifications } = usePlatformServices();
  const linking = useMemo(() => createLinkingOptions(notifications), [notifications]);

  if (status === 'restoring') return null;
  if (status !== 'signedIn') {
    return (
      <NavigationContainer key="signedOut" theme={theme}>
        <SignedOutNavigator />
      </NavigationContainer>
    );
  }
  return (
    <NavigationContainer key="signedIn" theme={theme} linking={linking}>
      <BackgroundTasks />
      <SignedInNavigator />
    </NavigationContainer>
  );
}
