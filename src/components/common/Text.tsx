import { createContext, useContext } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text as NativeText,
  type StyleProp,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  type TextTone,
  type TextVariant,
} from '@/styles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** A theme color, for text on a filled surface. Overrides `tone`. */
  color?: string;
  weight?: keyof typeof fontFamilies;
  align?: 'left' | 'center' | 'right';
}

// Titles and display numbers scale less than body text, as in the platforms' own type scales.
const TITLE_MAX_FONT_SCALE = 1.4;

const ParentVariantContext = createContext<TextVariant | null>(null);

/** A nested `Text` inherits each of `variant`, `tone` and `weight` that it does not set. */
export function Text({ variant, tone, color, weight, align, style, ...textProps }: TextProps) {
  const { textColors } = useTheme();
  const parentVariant = useContext(ParentVariantContext);
  const effectiveVariant = variant ?? parentVariant ?? 'body';
  const isTitle = typography[effectiveVariant].fontSize >= typography.headline.fontSize;
  const maxFontScale =
    textProps.maxFontSizeMultiplier ?? (isTitle ? TITLE_MAX_FONT_SCALE : MAX_FONT_SCALE);
  // Android applies `maxFontSizeMultiplier` to `fontSize` but not to `lineHeight`.
  const needsFixedScale =
    Platform.OS === 'android' &&
    textProps.allowFontScaling !== false &&
    PixelRatio.getFontScale() > maxFontScale;
  const textStyle = [
    parentVariant === null && { ...typography.body, color: textColors.default },
    variant && typography[variant],
    tone && { color: textColors[tone] },
    color !== undefined && { color },
    weight && { fontFamily: fontFamilies[weight] },
    align && { textAlign: align },
    style,
  ];

  return (
    <ParentVariantContext value={effectiveVariant}>
      <NativeText
        // React Native maps `aria-live` to this prop on `View`, but not on `Text`.
        accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
        {...textProps}
        maxFontSizeMultiplier={maxFontScale}
        allowFontScaling={needsFixedScale ? false : textProps.allowFontScaling}
        style={needsFixedScale ? scaleTextStyle(textStyle, maxFontScale) : textStyle}
      />
    </ParentVariantContext>
  );
}

function scaleTextStyle(style: StyleProp<TextStyle>, scale: number): StyleProp<TextStyle> {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
