import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/contexts/ThemeContext';
import type { TextTone } from '@/styles';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** A theme color. Overrides `tone`. */
  color?: string;
}

export function Icon({ name, size = 20, tone = 'default', color }: IconProps) {
  const { textColors } = useTheme();

  return <Ionicons name={name} size={size} color={color ?? textColors[tone]} aria-hidden />;
}
