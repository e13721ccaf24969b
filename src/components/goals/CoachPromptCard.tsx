import { useNavigation } from '@react-navigation/native';

import { Card, IconBadge } from '@/components/common';

import { GoalHeading } from './GoalHeading';

/** Takes the position of the next goal when no goal is open. */
export function CoachPromptCard() {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('Recommendations', undefined, { pop: true })}>
      <GoalHeading
        badge={<IconBadge icon="sparkles" />}
        overline="Your coach"
        title="What should you do next?"
        showChevron
      />
    </Card>
  );
}
