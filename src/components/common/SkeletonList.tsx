import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/styles';

import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

/** The loading state of a list of cards that each have an icon, a title and a subtitle. */
export function SkeletonList({ itemCount = 3 }: { itemCount?: number }) {
  return (
    <View accessible aria-busy aria-label="Loading" style={styles.list}>
      {Array.from({ length: itemCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={40} height={40} radius={radii.field} />
            <View style={styles.lines}>
              <Skeleton width="75%" />
              <Skeleton width="45%" height={12} />
            </View>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
