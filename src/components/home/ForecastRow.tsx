import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, Row, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { AreaForecast } from '@/services/api/generated';
import { AREA_LABELS } from '@/utils/areas';
import { FORECAST_LABELS } from '@/utils/progress/forecast';

import { ForecastRangeBar } from './ForecastRangeBar';

// Fixed column widths align the pass line across rows.
const LABEL_WIDTH = 86;
const RANGE_WIDTH = 68;

interface ForecastRowProps {
  forecast: AreaForecast;
  isPassed: boolean;
  axisStart: number;
}

export function ForecastRow({ forecast, isPassed, axisStart }: ForecastRowProps) {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { area, lowerBound, upperBound, firstAttemptCount, requiredFirstAttemptCount } = forecast;
  const { text, tone } = FORECAST_LABELS[forecast.label];

  const labels = (
    <View style={!isLargeText && { minWidth: LABEL_WIDTH * fontScale }}>
      <Text variant="label">{AREA_LABELS[area]}</Text>
      {!isPassed && (
        <Text variant="caption" tone={tone}>
          {text}
        </Text>
      )}
    </View>
  );

  if (isPassed || lowerBound === null || upperBound === null) {
    return (
      <Row accessible wrap justify="space-between" style={styles.row}>
        {labels}
        {isPassed ? (
          <Chip label="Passed" tone="success" icon="checkmark" />
        ) : (
          <Text variant="secondary" tone="secondary">
            {firstAttemptCount} of {requiredFirstAttemptCount} new questions
          </Text>
        )}
      </Row>
    );
  }

  const rangeBar = (
    <ForecastRangeBar
      lowerBound={lowerBound}
      upperBound={upperBound}
      axisStart={axisStart}
      tone={tone}
    />
  );
  return (
    <View accessible>
      <Row wrap={isLargeText} justify="space-between" style={styles.row}>
        {labels}
        {!isLargeText && rangeBar}
        <Text
          variant="number"
          align="right"
          style={!isLargeText && { minWidth: RANGE_WIDTH * fontScale }}
        >
          {lowerBound}–{upperBound}%
        </Text>
      </Row>
      {isLargeText && rangeBar}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36 },
});
