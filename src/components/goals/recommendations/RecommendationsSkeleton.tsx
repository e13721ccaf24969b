import { StyleSheet, View } from 'react-native';

import { Card, Row, Skeleton } from '@/components/common';
import { radii, sizes, spacing } from '@/styles';

import { CoachSummaryCard } from './CoachSummaryCard';

export function RecommendationsSkeleton() {
  return (
    <>
      <CoachSummaryCard summary="Looking at your answers, exam dates and log…" isUpdating />
      <CardSkeleton />
      <CardSkeleton />
    </>
  );
}

function CardSkeleton() {
  return (
    <Card>
      <Row gap="md">
        <Skeleton width={40} height={40} radius={radii.field} />
        <View style={styles.titles}>
          <Skeleton width="35%" height={12} />
          <Skeleton width="85%" />
        </View>
      </Row>
      <Skeleton height={12} />
      <Skeleton width="70%" height={12} />
      <Skeleton height={sizes.touchTarget} radius={radii.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: spacing.sm },
});
