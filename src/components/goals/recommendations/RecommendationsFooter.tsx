import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState } from '@/components/common';
import type { RecommendationSet } from '@/services/api/generated';
import { hasPendingRecommendation } from '@/services/goals/recommendationService';

interface RecommendationsFooterProps {
  recommendationSet: RecommendationSet;
  disabled: boolean;
  onRegenerate: () => void;
}

/** What the user can do when no card is left to decide. */
export function RecommendationsFooter({
  recommendationSet,
  disabled,
  onRegenerate,
}: RecommendationsFooterProps) {
  const navigation = useNavigation();
  if (hasPendingRecommendation(recommendationSet)) return null;

  function showGoals() {
    navigation.navigate('Tabs', { screen: 'Goals', params: { section: 'goals' } }, { pop: true });
  }

  if (recommendationSet.recommendations.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        title="Nothing to add right now"
        message="Check back after your next session, or when you finish a goal."
        action={{ label: 'See my goals', onPress: showGoals }}
      />
    );
  }
  return (
    <>
      <Button label="See my goals" variant="tonal" onPress={showGoals} />
      <Button label="Suggest more" variant="text" disabled={disabled} onPress={onRegenerate} />
    </>
  );
}
