import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, SegmentedProgress, Statistic, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/styles';
import type { MergedProgress } from '@/types/practice';
import { describeCountdown } from '@/utils/progress/countdown';

import { ReadinessGauge } from './ReadinessGauge';

interface ReadinessCardProps {
  progress: MergedProgress;
  onExplain: () => void;
  /** The card's buttons. */
  children: ReactNode;
}

export function ReadinessCard({ progress, onExplain, children }: ReadinessCardProps) {
  const isLargeText = useIsLargeText();
  const { readiness, isMeasured } = progress;

  return (
    <Card variant="navy">
      <View style={isLargeText ? styles.column : styles.row}>
        <ReadinessGauge readiness={readiness} isMeasured={isMeasured} onPress={onExplain} />
        <View style={!isLargeText && styles.sideColumn}>
          {isMeasured ? <CountdownAndPace progress={progress} /> : <NotMeasuredNotice />}
        </View>
      </View>
      {children}
    </Card>
  );
}

function CountdownAndPace({ progress }: { progress: MergedProgress }) {
  const { completedCount, goal } = progress.weeklyPace;

  return (
    <View style={styles.column}>
      <Statistic {...describeCountdown(progress)} />
      <View style={styles.tightColumn}>
        <Statistic value={`${completedCount} of ${goal}`} caption="sessions this week" />
        <SegmentedProgress label="Weekly goal" value={completedCount} max={goal} />
      </View>
    </View>
  );
}

function NotMeasuredNotice() {
  return (
    <View style={styles.tightColumn}>
      <Text role="heading" variant="section">
        Not measured yet
      </Text>
      <Text variant="secondary" tone="secondary">
        Everyone starts at 50. Your answers move it.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  sideColumn: { width: '45%', minWidth: 118 },
  column: { gap: spacing.md },
  tightColumn: { gap: spacing.xs },
});
