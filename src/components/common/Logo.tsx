import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const RIVET_CENTERS = [
  { cx: 38, cy: 30 },
  { cx: 38, cy: 50 },
  { cx: 38, cy: 70 },
  { cx: 66, cy: 70 },
];

/** The riveted angle section. Decorative: place the app's name beside it. */
export function Logo({ size = 30 }: { size?: number }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={colors.brand} />
        <Path
          d="M27 19H49V59H77V81H27Z"
          fill={colors.onBrand}
          stroke={colors.onBrand}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        {RIVET_CENTERS.map(({ cx, cy }) => (
          <Circle key={`${cx},${cy}`} cx={cx} cy={cy} r={4} fill={colors.brand} />
        ))}
      </Svg>
    </View>
  );
}
