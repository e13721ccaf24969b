import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { InverseThemeProvider } from '@/contexts/ThemeContext';

import { Screen, type ScreenProps } from './Screen';

/** A `Screen` on the navy surface, in both color schemes. */
export function NavyScreen(props: ScreenProps) {
  const isFocused = useIsFocused();

  return (
    <InverseThemeProvider>
      {isFocused && <StatusBar style="light" />}
      <Screen {...props} />
    </InverseThemeProvider>
  );
}
