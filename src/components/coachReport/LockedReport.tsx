import { Card, Headline, IconBadge, ListGroup, ListRow } from '@/components/common';
import { READY_SCORE } from '@/utils/progress/forecast';

export function LockedReport() {
  return (
    <>
      <Card variant="navy">
        <IconBadge icon="lock-closed" />
        <Headline
          title="Know when you’ll be ready"
          description="The coach report is part of Premium. Every answer you’ve given so far counts toward it."
        />
      </Card>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title="A projected ready date"
          subtitle={`When your forecast reaches ${READY_SCORE}%`}
        />
        <ListRow
          icon="trending-up-outline"
          title="Your 30-day trend"
          subtitle="Whether your practice is paying off"
        />
        <ListRow
          icon="speedometer-outline"
          title="Standing in each area"
          subtitle="Readiness and green subjects per test"
        />
        <ListRow
          icon="locate-outline"
          title="Your weakest five"
          subtitle="Each one a tap away from a drill"
        />
      </ListGroup>
    </>
  );
}
