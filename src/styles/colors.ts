/** Colors that are the same in the light and the dark theme. */
const fixedColors = {
  brand: '#1650D8',
  onBrand: '#FFFFFF',
  dangerFill: '#E5484D',
  warningFill: '#F5A623',
  successFill: '#27A862',
  onInverse: '#FFFFFF',
  onInverseSecondary: '#A9BAD6',
  inverseAccent: '#7AA5FF',
  inverseMuted: 'rgba(255, 255, 255, 0.13)',
  // Figures are dark line drawings, so they keep a white background in the dark theme.
  figureBackground: '#FFFFFF',
  onFigure: '#51607A',
};

export const lightColors = {
  ...fixedColors,
  background: '#F3F5F8',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EDF3',
  surfaceInverse: '#0E2140',
  border: '#DCE2EA',
  text: '#0F1B2D',
  textSecondary: '#51607A',
  textDisabled: '#8792A6',
  primary: '#1650D8',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6EDFD',
  danger: '#B9262D',
  onDanger: '#FFFFFF',
  dangerContainer: '#FDE8E9',
  warning: '#855300',
  warningContainer: '#FEF0D3',
  success: '#116B3B',
  successContainer: '#DCF3E6',
  scrim: 'rgba(7, 14, 26, 0.58)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0A101B',
  surface: '#141D2C',
  surfaceMuted: '#1E293B',
  surfaceInverse: '#13284D',
  border: '#273449',
  text: '#EEF2F8',
  textSecondary: '#9DABC2',
  textDisabled: '#66748C',
  primary: '#7AA5FF',
  onPrimary: '#07142E',
  primaryContainer: '#17294D',
  danger: '#FF9592',
  onDanger: '#2B0A0D',
  dangerContainer: '#3B1A1F',
  warning: '#FFC766',
  warningContainer: '#372A10',
  success: '#6FDCA0',
  successContainer: '#113222',
  scrim: 'rgba(0, 0, 0, 0.66)',
};
