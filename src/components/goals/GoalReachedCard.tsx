import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Card, Text } from '@/components/common';
import type { Goal } from '@/services/api/generated';
import { playHaptic } from '@/utils/haptics';

import { CheckBadge } from './CheckBadge';
import { GoalHeading } from './GoalHeading';

export function GoalReachedCard({ goal }: { goal: Goal }) {
  const navigation = useNavigation();

  useEffect(() => {
    playHaptic('success');
  }, []);

  return (
    <Card
      variant="tinted"
      tone="success"
      onPress={() => navigation.navigate('Recommendations', undefined, { pop: true })}
    >
      <GoalHeading
        badge={<CheckBadge />}
        overline="Goal reached"
        title={goal.text}
        tone="success"
        showChevron
      >
        <Text variant="secondary" weight="semibold" tone="success">
          See what to do next
        </Text>
      </GoalHeading>
    </Card>
  );
}
