import { StyleSheet, View } from 'react-native';

import { Card, Row, Skeleton } from '@/components/common';
import { radii, sizes, spacing } from '@/styles';

const PLACEHOLDER_KEYS = [0, 1, 2];

/** The shapes of the readiness card, the forecast and the first row of the map. */
export function HomeSkeleton() {
  return (
    <View accessible aria-busy aria-label="Loading" style={styles.cards}>
      <Card variant="navy">
        <Row gap="xxl">
          <Skeleton width={128} height={128} radius={radii.pill} />
          <View style={styles.statistics}>
            <Skeleton width="60%" height={24} />
            <Skeleton width="85%" height={12} />
            <Skeleton width="50%" height={24} />
            <Skeleton height={12} />
          </View>
        </Row>
        <Skeleton height={sizes.button} radius={radii.button} />
        <Skeleton width="50%" style={styles.caption} />
      </Card>
      <Card>
        <Skeleton width="50%" height={24} />
        {PLACEHOLDER_KEYS.map((key) => (
          <Skeleton key={key} height={28} />
        ))}
      </Card>
      <Skeleton width="40%" height={24} />
      <Skeleton height={sizes.touchTarget} radius={radii.field} />
      <Row>
        {PLACEHOLDER_KEYS.map((key) => (
          <Skeleton key={key} height={88} radius={radii.tile} style={styles.tile} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  statistics: { flex: 1, gap: spacing.md },
  caption: { alignSelf: 'center' },
  tile: { flex: 1 },
});
