import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const WIDTH = 390;
const HEIGHT = 250;
const GRID_STEP = 30;

function buildGridPath(): string {
  const lines: string[] = [];
  // The grid extends past the view box, to fill a container that is wider than the drawing.
  for (let x = -WIDTH; x <= 2 * WIDTH; x += GRID_STEP) lines.push(`M${x} 0V${HEIGHT}`);
  for (let y = 0; y <= HEIGHT; y += GRID_STEP) lines.push(`M${-WIDTH} ${y}H${2 * WIDTH}`);
  return lines.join('');
}

const GRID_PATH = buildGridPath();
const AIRFOIL_PATH =
  'M26 128C28 98 70 79 125 79C205 79 295 124 367 168C290 165 180 165 95 159C50 156 25 147 26 128Z';
const SPARS_PATH = 'M96 81.5L90 158.5M104 80.5L98 159M264 112.5L260 165M272 116.5L268 165';
const CHORD_LINE_PATH = 'M10 126L381 169.7';
const DIMENSION_LINE_PATH = 'M22 183L363 207M22.6 175L21.4 191M363.6 199L362.4 215';

const LIGHTENING_HOLES = [
  { cx: 62, cy: 124, r: 16 },
  { cx: 145, cy: 122, r: 25 },
  { cx: 214, cy: 130, r: 20 },
  { cx: 295, cy: 148, r: 9 },
];
const RIVETS = [
  { cx: 99.2, cy: 91 },
  { cx: 98.1, cy: 105 },
  { cx: 97, cy: 119 },
  { cx: 96, cy: 133 },
  { cx: 94.9, cy: 147 },
  { cx: 267, cy: 127 },
  { cx: 266, cy: 140 },
  { cx: 265, cy: 153 },
];

/** A decorative blueprint of a wing rib, scaled to fit its parent. */
export function WingRibDrawing() {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G fill="none" stroke={colors.inverseAccent}>
          <Path d={GRID_PATH} strokeOpacity={0.1} />
          <Path
            d={AIRFOIL_PATH}
            fill={colors.inverseAccent}
            fillOpacity={0.08}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Path d={SPARS_PATH} strokeWidth={1.5} />
          {LIGHTENING_HOLES.map((hole) => (
            <Circle key={hole.cx} {...hole} strokeWidth={1.2} />
          ))}
          <Path d={CHORD_LINE_PATH} strokeOpacity={0.55} strokeDasharray="12 4 2 4" />
          <Path d={DIMENSION_LINE_PATH} strokeOpacity={0.6} />
        </G>
        {RIVETS.map((rivet) => (
          <Circle key={rivet.cx} {...rivet} r={1.4} fill={colors.onInverse} />
        ))}
      </Svg>
    </View>
  );
}
