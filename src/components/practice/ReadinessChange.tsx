import { Text } from '@/components/common';
import type { SessionOutcome } from '@/utils/practice/sessionOutcome';

export function ReadinessChange({ outcome }: { outcome: SessionOutcome }) {
  const { readinessBefore, readinessAfter } = outcome;
  if (readinessAfter === undefined) return null;

  return (
    <Text tone="secondary" align="center">
      Readiness {readinessBefore === readinessAfter ? 'stays at' : `${readinessBefore} →`}{' '}
      <Text weight="semibold" tone="default">
        {readinessAfter}
      </Text>
    </Text>
  );
}
