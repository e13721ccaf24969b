import { StackActions, useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow, SectionHeader, Text } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import type { Certification, ChecklistItem } from '@/services/api/generated';
import { describeItem } from '@/utils/certification/checklistText';

import { StatusMarker } from './StatusMarker';

interface PrerequisiteListProps {
  item: ChecklistItem;
  certification: Certification;
}

export function PrerequisiteList({ item, certification }: PrerequisiteListProps) {
  const navigation = useNavigation();
  const today = useToday();
  const steps = certification.items.filter(({ key }) => item.prerequisiteKeys.includes(key));
  if (steps.length === 0) return null;

  return (
    <>
      <SectionHeader variant="overline" title="Comes first" />
      <ListGroup>
        {steps.map((step) => (
          <ListRow
            key={step.id}
            leading={<StatusMarker status={step.status} />}
            title={step.label}
            subtitle={describeItem(step, certification, today)}
            onPress={() =>
              navigation.dispatch(StackActions.push('ChecklistItem', { itemId: step.id }))
            }
          />
        ))}
      </ListGroup>
      {item.blockingKeys.length > 0 && (
        <Text variant="secondary" tone="secondary">
          That’s the FAA’s order. Here you can check off steps in any order.
        </Text>
      )}
    </>
  );
}
