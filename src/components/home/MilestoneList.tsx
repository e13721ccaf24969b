import { StyleSheet, View } from 'react-native';

import {
  Chip,
  IconBadge,
  ListGroup,
  ProgressBar,
  Row,
  SectionHeader,
  Text,
} from '@/components/common';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { AreaMilestone, MilestoneStatus } from '@/services/api/generated';
import { spacing } from '@/styles';

const STATUS_ORDER: MilestoneStatus[] = ['active', 'achieved', 'ended'];

const STATUS_BADGES = {
  active: { icon: 'trophy', tone: 'primary' },
  achieved: { icon: 'trophy', tone: 'success' },
  ended: { icon: 'trophy-outline', tone: 'neutral' },
} as const;

/** Renders nothing when `milestones` is empty. */
export function MilestoneList({ milestones }: { milestones: AreaMilestone[] }) {
  if (milestones.length === 0) return null;
  const orderedMilestones = STATUS_ORDER.flatMap((status) =>
    milestones.filter((milestone) => milestone.status === status),
  );
  const hasEnded = milestones.some(({ status }) => status === 'ended');

  return (
    <>
      <SectionHeader title="Milestones" detail={hasEnded ? 'You passed this test' : undefined} />
      <ListGroup>
        {orderedMilestones.map((milestone) => (
          <MilestoneRow key={milestone.id} milestone={milestone} />
        ))}
      </ListGroup>
    </>
  );
}

function MilestoneRow({ milestone }: { milestone: AreaMilestone }) {
  const isLargeText = useIsLargeText();
  const { label, status, progress, target } = milestone;

  return (
    <Row accessible testID="milestone" gap="md" style={styles.row}>
      <IconBadge {...STATUS_BADGES[status]} />
      <View style={styles.details}>
        <Row wrap={isLargeText}>
          <Text
            weight="semibold"
            tone={status === 'ended' ? 'secondary' : 'default'}
            style={isLargeText ? styles.fullWidthLabel : styles.label}
          >
            {label}
          </Text>
          {status === 'achieved' && <Chip label="Achieved" tone="success" />}
          {status === 'ended' && <Chip label="Ended" />}
          {status === 'active' && (
            <Text variant="caption" weight="semibold" tone="secondary">
              {progress} of {target}
            </Text>
          )}
        </Row>
        {status === 'active' && <ProgressBar label={label} value={progress} max={target} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  details: { flex: 1, gap: spacing.sm },
  label: { flex: 1 },
  fullWidthLabel: { width: '100%' },
});
