import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { EmptyState, Skeleton } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { radii } from '@/styles';

interface QuestionFallbackScreenProps extends Pick<ComponentProps<typeof QueryFallback>, 'query'> {
  /** True when the data has loaded and does not contain the question. */
  isMissing: boolean;
}

/** The loading, offline, error and not-found states of a screen that shows one question. */
export function QuestionFallbackScreen({ query, isMissing }: QuestionFallbackScreenProps) {
  const navigation = useNavigation();

  return (
    <Screen header={<StackHeader leading="close" />}>
      {isMissing ? (
        <EmptyState
          icon="help-circle-outline"
          title="Question unavailable"
          message="It was withdrawn, or its session ended on another device."
          action={{ label: 'Go back', variant: 'tonal', onPress: navigation.goBack }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<QuestionSkeleton />} />
      )}
    </Screen>
  );
}

function QuestionSkeleton() {
  return (
    <>
      <Skeleton width="40%" height={26} />
      <Skeleton height={22} />
      <Skeleton width="70%" height={22} />
      <Skeleton height={60} radius={radii.button} />
      <Skeleton height={60} radius={radii.button} />
      <Skeleton height={60} radius={radii.button} />
    </>
  );
}
