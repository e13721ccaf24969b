import { Card, Chip, Row, SegmentedProgress, Text } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import type { Certification, ChecklistItem } from '@/services/api/generated';
import { AREA_LABELS } from '@/utils/areas';
import { describeWindow } from '@/utils/certification/checklistText';
import { countDaysBetween } from '@/utils/dates';
import { pluralize } from '@/utils/pluralize';

interface CertificateProgressCardProps {
  certification: Certification;
  requiredItems: ChecklistItem[];
}

const WINDOW_WARNING_DAY_COUNT = 120;

export function CertificateProgressCard({
  certification,
  requiredItems,
}: CertificateProgressCardProps) {
  const today = useToday();
  const { profile, soughtRatings, window, isCertificateEarned } = certification;
  const addedRating = profile.heldRating && soughtRatings[0];
  const doneCount = requiredItems.filter((item) => item.status === 'done').length;
  const remainingDayCount = window ? countDaysBetween(today, window.endsOn) : Infinity;

  return (
    <Card variant="navy">
      <Row wrap justify="space-between">
        <Text role="heading" variant="section">
          {addedRating ? `${AREA_LABELS[addedRating]} rating` : 'Mechanic certificate'}
        </Text>
        <Text variant="headline">{`${doneCount} of ${requiredItems.length}`}</Text>
      </Row>
      <SegmentedProgress label="Steps done" value={doneCount} max={requiredItems.length} />
      <Text variant="secondary" tone="secondary">
        {describeWindow(certification)}
      </Text>
      {isCertificateEarned && (
        <Chip
          icon="ribbon"
          tone="success"
          label={addedRating ? 'Rating earned' : 'Certificate earned'}
        />
      )}
      {remainingDayCount <= WINDOW_WARNING_DAY_COUNT && (
        <Chip
          icon="time-outline"
          tone="warning"
          label={remainingDayCount > 0 ? `${pluralize(remainingDayCount, 'day')} left` : 'Last day'}
        />
      )}
    </Card>
  );
}
