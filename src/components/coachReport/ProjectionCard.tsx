import { StyleSheet, View } from 'react-native';

import { Card, Chip, Divider, Row, Text } from '@/components/common';
import type { AreaReport } from '@/services/api/generated';
import { spacing } from '@/styles';
import { AREA_LABELS } from '@/utils/areas';
import type { CalendarDate } from '@/utils/dates';
import {
  describeExamMargin,
  describeProjection,
  describeRemainingWork,
} from '@/utils/progress/projectionText';

export function ProjectionCard({ report, today }: { report: AreaReport; today: CalendarDate }) {
  const { headline, detail } = describeProjection(report, today);
  const examMargin = describeExamMargin(report, today);
  const remainingWork = describeRemainingWork(report, today);
  const isReady = report.isPassed || report.projection.status === 'already_ready';

  return (
    <Card variant="navy">
      <Row wrap justify="space-between">
        <View accessible style={styles.summary}>
          <Text variant="overline" tone="secondary">
            {isReady ? `${AREA_LABELS[report.area]} test` : 'Projected ready'}
          </Text>
          <Text variant="display">{headline}</Text>
          <Text variant="secondary" tone="secondary">
            {detail}
          </Text>
        </View>
        {examMargin && <Chip {...examMargin} />}
      </Row>
      {remainingWork && (
        <>
          <Divider />
          <Text variant="secondary">{remainingWork}</Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, gap: spacing.xs },
});
