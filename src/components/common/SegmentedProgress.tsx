import { View } from 'react-native';

import { makeStyles, radii } from '@/styles';

import { Row } from './Row';

interface SegmentedProgressProps {
  /** The accessible name. */
  label: string;
  /** The number of filled segments. */
  value: number;
  /** The number of segments. */
  max: number;
}

export function SegmentedProgress({ label, value, max }: SegmentedProgressProps) {
  const styles = useStyles();

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.min(value, max)}
      gap="xs"
    >
      {Array.from({ length: max }, (_, index) => (
        <View key={index} style={[styles.segment, index < value && styles.filledSegment]} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  filledSegment: { backgroundColor: colors.primary },
}));
