import { View, type DimensionValue } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { makeStyles, radii, type Tone } from '@/styles';
import { PASS_SCORE } from '@/utils/progress/forecast';

interface ForecastRangeBarProps {
  lowerBound: number;
  upperBound: number;
  /** The score at the left edge. The right edge is 100. */
  axisStart: number;
  tone: Tone;
}

export function ForecastRangeBar({
  lowerBound,
  upperBound,
  axisStart,
  tone,
}: ForecastRangeBarProps) {
  const styles = useStyles();
  const { tones } = useTheme();

  function getDistance(startScore: number, endScore: number): DimensionValue {
    return `${(100 * (endScore - startScore)) / (100 - axisStart)}%`;
  }

  const rangeStyle = {
    left: getDistance(axisStart, lowerBound),
    width: getDistance(lowerBound, upperBound),
    backgroundColor: tones[tone].fill,
  };

  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track} />
      <View style={[styles.range, rangeStyle]} />
      <View style={[styles.passLine, { left: getDistance(axisStart, PASS_SCORE) }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexGrow: 1, justifyContent: 'center', height: 32 },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  range: { position: 'absolute', height: 10, borderRadius: radii.pill },
  passLine: {
    position: 'absolute',
    width: 2,
    height: '100%',
    marginLeft: -1,
    backgroundColor: colors.text,
  },
}));
