import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';

import { useAuthStore } from '@/store/authStore';
import { useThemeStore } from '@/store/themeStore';
import { fontAssets } from '@/styles/fonts';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts, the theme mode and the stored login have loaded. */
export function SplashGate({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isThemeHydrated = useThemeStore((state) => state.isHydrated);
  const isRestoringLogin = useAuthStore((state) => state.status === 'restoring');
  // After a font error the app starts with the system font.
  const isReady = (areFontsLoaded || fontError !== null) && isThemeHydrated;

  useEffect(() => {
    if (isReady && !isRestoringLogin) SplashScreen.hide();
  }, [isReady, isRestoringLogin]);

  return isReady ? children : null;
}
