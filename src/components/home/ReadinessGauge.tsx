import { StyleSheet, useWindowDimensions } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { spacing } from '@/styles';

import { GaugeDial } from './GaugeDial';

const FULL_WIDTH = 160;
const FULL_HEIGHT = 128;
// The gauge fits in half of the window, less the gutter, the card's padding and a gap.
const HORIZONTAL_INSET = 2 * spacing.lg + spacing.sm;

interface ReadinessGaugeProps {
  readiness: number;
  isMeasured: boolean;
  onPress: () => void;
}

/** The text is part of the drawing, so it scales with the dial and not with the system text size. */
export function ReadinessGauge({ readiness, isMeasured, onPress }: ReadinessGaugeProps) {
  const availableWidth = useWindowDimensions().width / 2 - HORIZONTAL_INSET;
  const scale = Math.min(availableWidth / FULL_WIDTH, 1);

  return (
    <Touchable
      aria-label={`Readiness ${readiness} of 100${isMeasured ? '' : ', not measured yet'}`}
      accessibilityHint="Explains the score"
      onPress={() => onPress()}
      style={[styles.gauge, { width: FULL_WIDTH * scale, height: FULL_HEIGHT * scale }]}
    >
      <GaugeDial size={FULL_WIDTH * scale} score={isMeasured ? readiness : null} />
      <Text
        variant="displayLarge"
        tone={isMeasured ? 'default' : 'secondary'}
        allowFontScaling={false}
        style={{ fontSize: 52 * scale, lineHeight: 60 * scale, marginTop: 47 * scale }}
      >
        {readiness}
      </Text>
      <Text
        variant="overline"
        tone="secondary"
        allowFontScaling={false}
        style={{ fontSize: 13 * scale, lineHeight: 16 * scale }}
      >
        Readiness
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', alignSelf: 'center' },
});
