import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/common';
import { ScoreChart } from '@/components/common/ScoreChart';
import { useTheme } from '@/contexts/ThemeContext';
import type { ForecastChart } from '@/services/api/generated';
import { radii, spacing } from '@/styles';
import { AREA_LABELS } from '@/utils/areas';
import { formatDate } from '@/utils/dates';
import type { GoalPlan } from '@/utils/goals/plan';
import { projectScores, trimHistory } from '@/utils/goals/projection';
import { PASS_SCORE } from '@/utils/progress/forecast';

/** The forecast so far, then up to the due date of `plan` with and without the goal. */
export function GoalForecast({ chart, plan }: { chart: ForecastChart; plan: GoalPlan }) {
  const { colors } = useTheme();
  const { area, projection } = chart;
  const history = trimHistory(chart.history);
  const { withGoal, withoutGoal } = projectScores(projection, plan.dueDate, plan.expectedGain ?? 0);
  const todayIndex = Math.max(history.length - 1, 0);
  const firstPastDay = todayIndex > 0 ? history[0]?.day : undefined;

  const title = `${AREA_LABELS[area]} forecast`;
  const dueDateText = formatDate(plan.dueDate);
  const withText = `With this goal ${withGoal.at(-1)?.toFixed(1)}%`;
  const withoutText = `Without ${withoutGoal.at(-1)?.toFixed(1)}%`;
  const projectedLine = { startIndex: todayIndex, isDashed: true };

  return (
    <View style={styles.section}>
      <Text role="heading" variant="itemTitle">
        {title}
      </Text>
      <Row wrap gap="lg" style={styles.legend}>
        <LegendItem text={withText} color={colors.primary} />
        <LegendItem text={withoutText} color={colors.textSecondary} />
      </Row>
      <ScoreChart
        label={`${title} for ${dueDateText}. ${withText}. ${withoutText}.`}
        referenceScore={PASS_SCORE}
        series={[
          { ...projectedLine, scores: withoutGoal, color: colors.textSecondary, thickness: 1.5 },
          { ...projectedLine, scores: withGoal, color: colors.primary, hasEndMarker: true },
          { scores: history.map(({ score }) => score), color: colors.text, hasEndMarker: true },
        ]}
        xLabels={{
          start: firstPastDay ? formatDate(firstPastDay) : 'Today',
          middle: firstPastDay ? { index: todayIndex, text: 'Today' } : undefined,
          end: dueDateText,
        }}
      />
      <Text variant="caption" tone="secondary">
        An estimate from practice, not checked against real tests.
      </Text>
    </View>
  );
}

function LegendItem({ text, color }: { text: string; color: string }) {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption" weight="semibold" color={color} style={styles.legendText}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  legend: { rowGap: 0 },
  legendText: { flexShrink: 1 },
  swatch: { width: 12, height: 3, borderRadius: radii.pill },
});
