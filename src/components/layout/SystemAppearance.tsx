import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

/** Matches the status bar and the native root view to the theme. */
export function SystemAppearance() {
  const { colors, colorScheme } = useTheme();

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}
