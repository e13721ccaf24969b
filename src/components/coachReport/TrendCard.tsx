import { Card, CardHeading, Chip, Divider, Row, Statistic, Text } from '@/components/common';
import { ScoreChart } from '@/components/common/ScoreChart';
import { useTheme } from '@/contexts/ThemeContext';
import type { AreaReport } from '@/services/api/generated';
import type { Tone } from '@/styles';
import { AREA_LABELS } from '@/utils/areas';
import { formatDate, type CalendarDate } from '@/utils/dates';

export function TrendCard({ report, today }: { report: AreaReport; today: CalendarDate }) {
  const { colors } = useTheme();
  const { area, trend, readiness, readinessChange, greenSubtopicCount, subtopicCount } = report;
  const scores = trend.map((point) => point.readiness);

  // A report from the cache can end before today.
  function formatAxisDate(date = today): string {
    return date === today ? 'Today' : formatDate(date, 'monthDay');
  }

  if (report.answerCount === 0) {
    return (
      <Card>
        <CardHeading
          icon="trending-up-outline"
          title="No trend yet"
          subtitle={`It starts with your first ${AREA_LABELS[area]} answer.`}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text role="heading" variant="section">
          Readiness, {trend.length} days
        </Text>
        <Chip {...describeChange(readinessChange)} />
      </Row>
      <ScoreChart
        label={`${AREA_LABELS[area]} readiness went from ${readiness - readinessChange} to ${readiness} in ${trend.length} days`}
        series={[{ scores, color: colors.primary, isFilled: true, hasEndMarker: true }]}
        xLabels={{ start: formatAxisDate(trend[0]?.date), end: formatAxisDate(trend.at(-1)?.date) }}
      />
      <Divider />
      <Row wrap gap="md" justify="space-between">
        <Statistic value={readiness} caption="readiness" />
        <Statistic value={`${greenSubtopicCount} of ${subtopicCount}`} caption="subjects green" />
        <Statistic value={report.answerCount} caption="answered" />
      </Row>
    </Card>
  );
}

function describeChange(change: number): { label: string; tone: Tone } {
  if (change > 0) return { label: `+${change}`, tone: 'success' };
  if (change < 0) return { label: `−${-change}`, tone: 'danger' };
  return { label: 'No change', tone: 'neutral' };
}
