import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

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

  return (
    <ParentVariantContext value={effectiveVariant}>
      <NativeText
        maxFontSizeMultiplier={isTitle ? TITLE_MAX_FONT_SCALE : MAX_FONT_SCALE}
        {...textProps}
        style={[
          parentVariant === null && { ...typography.body, color: textColors.default },
          variant && typography[variant],
          tone && { color: textColors[tone] },
          color !== undefined && { color },
          weight && { fontFamily: fontFamilies[weight] },
          align && { textAlign: align },
          style,
        ]}
      />
    </ParentVariantContext>
  );
}
