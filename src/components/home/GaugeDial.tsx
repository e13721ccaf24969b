import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { useAnimatedScore } from '@/hooks/progress/useAnimatedScore';
import { AMBER_THRESHOLD, GREEN_THRESHOLD, toPercent } from '@/utils/practice/mastery';

// The origin is the dial's center. Angles are in degrees, clockwise from the top.
const VIEW_BOX = '-80 -80 160 160';
const SWEEP_DEGREES = 240;
const ARC_RADIUS = 72;
const ARC_WIDTH = 8;
const ARC_MARGIN_SCORE = 0.4;
const TICK_RADIUS = 63;
const NEEDLE_PATH = 'M 0 -68 L 6 -49 L -6 -49 Z';
const DIMMED_OPACITY = 0.3;

const AMBER_SCORE = toPercent(AMBER_THRESHOLD);
const GREEN_SCORE = toPercent(GREEN_THRESHOLD);

function getAngle(score: number): number {
  'worklet';
  return (score / 100 - 0.5) * SWEEP_DEGREES;
}

function formatPoint(score: number, radius: number): string {
  const radians = (getAngle(score) * Math.PI) / 180;
  return `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`;
}

function buildArcPath(startScore: number, endScore: number): string {
  const start = formatPoint(startScore + ARC_MARGIN_SCORE, ARC_RADIUS);
  const end = formatPoint(endScore - ARC_MARGIN_SCORE, ARC_RADIUS);
  return `M ${start} A ${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${end}`;
}

function buildTickPath(scoreStep: number, length: number): string {
  const scores = Array.from({ length: 100 / scoreStep + 1 }, (_, index) => index * scoreStep);
  const innerRadius = TICK_RADIUS - length;
  return scores
    .map((score) => `M ${formatPoint(score, TICK_RADIUS)} L ${formatPoint(score, innerRadius)}`)
    .join(' ');
}

const RED_ARC_PATH = buildArcPath(0, AMBER_SCORE);
const AMBER_ARC_PATH = buildArcPath(AMBER_SCORE, GREEN_SCORE);
const GREEN_ARC_PATH = buildArcPath(GREEN_SCORE, 100);
const MINOR_TICK_PATH = buildTickPath(5, 4);
const MAJOR_TICK_PATH = buildTickPath(20, 8);

interface GaugeDialProps {
  size: number;
  /** From 0 to 100. Null dims the arcs and hides the needle. */
  score: number | null;
}

export function GaugeDial({ size, score }: GaugeDialProps) {
  const { colors } = useTheme();
  const animatedScore = useAnimatedScore(score ?? 0);
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${getAngle(animatedScore.get())}deg` }],
  }));

  return (
    <View aria-hidden style={styles.dial}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <G fill="none" strokeWidth={ARC_WIDTH} opacity={score === null ? DIMMED_OPACITY : 1}>
          <Path d={RED_ARC_PATH} stroke={colors.dangerFill} />
          <Path d={AMBER_ARC_PATH} stroke={colors.warningFill} />
          <Path d={GREEN_ARC_PATH} stroke={colors.successFill} />
        </G>
        <G stroke={colors.textSecondary} opacity={0.7}>
          <Path d={MINOR_TICK_PATH} strokeWidth={1} />
          <Path d={MAJOR_TICK_PATH} strokeWidth={2} />
        </G>
      </Svg>
      {score !== null && (
        <Animated.View style={[StyleSheet.absoluteFill, needleStyle]}>
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            <Path d={NEEDLE_PATH} fill={colors.text} />
          </Svg>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
