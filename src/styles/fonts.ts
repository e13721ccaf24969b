// Per-weight imports: each package's index would bundle all 18 of its font files.
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

export const fontAssets = {
  BarlowSemiCondensed_600SemiBold,
  BarlowSemiCondensed_700Bold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};

/** One family per weight: Android does not select a loaded font's file by `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  condensedSemibold: 'BarlowSemiCondensed_600SemiBold',
  condensedBold: 'BarlowSemiCondensed_700Bold',
} as const satisfies Record<string, keyof typeof fontAssets>;
