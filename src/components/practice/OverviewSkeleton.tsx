import { Skeleton, SkeletonList } from '@/components/common';
import { radii } from '@/styles';

/** The shape of a navy card above a list. */
export function OverviewSkeleton() {
  return (
    <>
      <Skeleton height={168} radius={radii.navyCard} />
      <SkeletonList />
    </>
  );
}
