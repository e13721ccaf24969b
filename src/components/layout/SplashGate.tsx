import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';

import { useThemeStore } from '@/store/themeStore';
import { fontAssets } from '@/styles/fonts';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored theme mode have loaded. */
export function SplashGate({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isThemeHydrated = useThemeStore((state) => state.isHydrated);
  // After a font error the app starts with the system font.
  const isReady = (areFontsLoaded || fontError !== null) && isThemeHydrated;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
