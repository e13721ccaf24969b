import { Banner, SegmentedControl } from '@/components/common';
import type { LogCategory } from '@/services/api/generated';
import { CATEGORY_OPTIONS } from '@/utils/log/categories';
import { pluralize } from '@/utils/pluralize';

interface LogFiltersProps {
  category: LogCategory | undefined;
  /** Null unless the list is limited to the entries without a supervisor. */
  missingSupervisorCount: number | null;
  onChangeCategory: (category: LogCategory | undefined) => void;
  onShowAll: () => void;
}

const FILTER_OPTIONS = [{ value: 'all', label: 'All' } as const, ...CATEGORY_OPTIONS];

export function LogFilters({
  category,
  missingSupervisorCount,
  onChangeCategory,
  onShowAll,
}: LogFiltersProps) {
  return (
    <>
      <SegmentedControl
        label="Filter by category"
        options={FILTER_OPTIONS}
        value={category ?? 'all'}
        onChange={(value) => onChangeCategory(value === 'all' ? undefined : value)}
      />
      {missingSupervisorCount !== null && (
        <Banner
          tone="primary"
          icon="funnel-outline"
          message={`${pluralize(missingSupervisorCount, 'entry', 'entries')} without a supervisor`}
          action={{ label: 'Show all', onPress: onShowAll }}
        />
      )}
    </>
  );
}
