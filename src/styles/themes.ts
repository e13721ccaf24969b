import { darkColors, lightColors, type Colors } from './colors';

/** The meaning of a tinted element. `success`, `warning` and `danger` are for results only. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export type TextTone = Tone | 'default' | 'secondary' | 'disabled';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
  tones: Record<Tone, { text: string; fill: string; container: string }>;
  textColors: Record<TextTone, string>;
}

function createTheme(colorScheme: Theme['colorScheme'], colors: Colors): Theme {
  return {
    colorScheme,
    colors,
    tones: {
      neutral: {
        text: colors.textSecondary,
        fill: colors.textDisabled,
        container: colors.surfaceMuted,
      },
      primary: { text: colors.primary, fill: colors.primary, container: colors.primaryContainer },
      success: {
        text: colors.success,
        fill: colors.successFill,
        container: colors.successContainer,
      },
      warning: {
        text: colors.warning,
        fill: colors.warningFill,
        container: colors.warningContainer,
      },
      danger: { text: colors.danger, fill: colors.dangerFill, container: colors.dangerContainer },
    },
    textColors: {
      default: colors.text,
      secondary: colors.textSecondary,
      disabled: colors.textDisabled,
      neutral: colors.textSecondary,
      primary: colors.primary,
      success: colors.success,
      warning: colors.warning,
      danger: colors.danger,
    },
  };
}

function createInverseTheme({ colorScheme, colors }: Theme): Theme {
  return createTheme(colorScheme, {
    ...darkColors,
    background: colors.surfaceInverse,
    surface: colors.surfaceInverse,
    surfaceInverse: colors.surfaceInverse,
    surfaceMuted: colors.inverseMuted,
    border: colors.inverseMuted,
    primaryContainer: colors.inverseMuted,
    text: colors.onInverse,
    textSecondary: colors.onInverseSecondary,
    textDisabled: colors.onInverseSecondary,
  });
}

export const themes = {
  light: createTheme('light', lightColors),
  dark: createTheme('dark', darkColors),
};

/** Themes for content on the navy surface. */
export const inverseThemes = {
  light: createInverseTheme(themes.light),
  dark: createInverseTheme(themes.dark),
};
