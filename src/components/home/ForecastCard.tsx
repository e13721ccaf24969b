import { StyleSheet } from 'react-native';

import { AiNotice, Card, Icon, Row, Text, Touchable } from '@/components/common';
import type { Area, AreaForecast } from '@/services/api/generated';
import { sizes, spacing } from '@/styles';
import { computeAxisStart, PASS_SCORE } from '@/utils/progress/forecast';

import { ForecastRow } from './ForecastRow';

interface ForecastCardProps {
  forecasts: AreaForecast[];
  passedAreas: Area[];
  onExplain: () => void;
}

export function ForecastCard({ forecasts, passedAreas, onExplain }: ForecastCardProps) {
  const rangeForecasts = forecasts.filter(
    ({ area, label }) => label !== 'not_measured' && !passedAreas.includes(area),
  );
  const axisStart = computeAxisStart(rangeForecasts);

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Text role="heading" variant="section">
          If you tested today
        </Text>
        <Touchable
          accessibilityHint="Explains the forecast"
          onPress={() => onExplain()}
          style={styles.explainButton}
        >
          <Text variant="caption" tone="secondary">
            {rangeForecasts.length > 0 ? `Line marks ${PASS_SCORE}%` : 'How it works'}
          </Text>
          <Icon name="help-circle-outline" size={18} tone="primary" />
        </Touchable>
      </Row>
      {forecasts.map((forecast) => (
        <ForecastRow
          key={forecast.area}
          forecast={forecast}
          isPassed={passedAreas.includes(forecast.area)}
          axisStart={axisStart}
        />
      ))}
      <AiNotice style={styles.notice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  explainButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
  notice: { marginTop: spacing.xs },
});
