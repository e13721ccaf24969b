import type { TextStyle } from 'react-native';

import { fontFamilies } from './fonts';

const { regular, medium, semibold, condensedSemibold, condensedBold } = fontFamilies;

export const typography = {
  displayLarge: { fontFamily: condensedBold, fontSize: 60, lineHeight: 66 },
  display: { fontFamily: condensedBold, fontSize: 42, lineHeight: 48 },
  title: { fontFamily: condensedBold, fontSize: 30, lineHeight: 34 },
  headline: { fontFamily: condensedBold, fontSize: 26, lineHeight: 30 },
  section: { fontFamily: condensedSemibold, fontSize: 21, lineHeight: 26 },
  number: { fontFamily: condensedBold, fontSize: 19, lineHeight: 24 },
  overline: {
    fontFamily: condensedSemibold,
    fontSize: 13,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  question: { fontFamily: semibold, fontSize: 20, lineHeight: 28 },
  itemTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
