import { EmptyState } from '@/components/common';
import type { LogCategory } from '@/services/api/generated';

interface EmptyLogProps {
  category: LogCategory | undefined;
  isMissingSupervisorOnly: boolean;
  onAddEntry: () => void;
}

/** The state of a log that has no entries, or none that match the filters. */
export function EmptyLog({ category, isMissingSupervisorOnly, onAddEntry }: EmptyLogProps) {
  const addAction = { label: 'Add entry', icon: 'add', onPress: onAddEntry } as const;

  if (isMissingSupervisorOnly) {
    return (
      <EmptyState
        compact
        icon="checkmark-done-outline"
        tone="success"
        title="Ready for signatures"
        message={`Every ${category ?? 'log'} entry names a supervisor.`}
      />
    );
  }
  if (category) {
    return (
      <EmptyState
        compact
        icon="construct-outline"
        title={`No ${category} work yet`}
        action={addAction}
      />
    );
  }
  return (
    <EmptyState
      icon="construct-outline"
      title="Log your first job"
      message="Record the work you do and watch your hours build toward the certificate."
      action={addAction}
      footnote="Nothing to export yet."
    />
  );
}
