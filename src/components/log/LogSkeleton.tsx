import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonList } from '@/components/common';
import { radii, sizes, spacing } from '@/styles';

export function LogSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton height={200} radius={radii.navyCard} />
      <Skeleton height={sizes.touchTarget} radius={radii.field} />
      <SkeletonList itemCount={4} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
