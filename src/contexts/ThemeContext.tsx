import { createContext, useContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { useThemeStore } from '@/store/themeStore';
import { inverseThemes, themes, type Theme } from '@/styles/themes';

const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const mode = useThemeStore((state) => state.mode);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = mode === 'system' ? systemColorScheme : mode;

  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

/** Gives `children` colors that are readable on the navy surface. */
export function InverseThemeProvider({ children }: PropsWithChildren) {
  const { colorScheme } = useTheme();

  return <ThemeContext value={inverseThemes[colorScheme]}>{children}</ThemeContext>;
}
