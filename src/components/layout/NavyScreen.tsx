import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps } from 'react';

import { InverseThemeProvider } from '@/contexts/ThemeContext';

import { Screen } from './Screen';

/** A `Screen` on the navy surface, in both color schemes. */
export function NavyScreen(props: ComponentProps<typeof Screen>) {
  const isFocused = useIsFocused();

  return (
    <InverseThemeProvider>
      {isFocused && <StatusBar style="light" />}
      <Screen {...props} />
    </InverseThemeProvider>
  );
}
