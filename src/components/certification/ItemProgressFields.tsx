import { ListGroup, SegmentedControl } from '@/components/common';
import type { ItemProgress } from '@/hooks/certification/useItemUpdate';
import { useToday } from '@/hooks/useToday';
import { zStepStatus } from '@/services/api/generated/zod.gen';
import { STATUS_LABELS } from '@/utils/certification/checklistText';

import { PastDateRow, UpcomingDateRow } from './DateRows';

interface ItemProgressFieldsProps {
  value: ItemProgress;
  onChange: (changes: Partial<ItemProgress>) => void;
}

const STATUS_OPTIONS = zStepStatus.options.map((value) => ({ value, label: STATUS_LABELS[value] }));

export function ItemProgressFields({ value, onChange }: ItemProgressFieldsProps) {
  const today = useToday();

  return (
    <>
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={value.status}
        onChange={(status) => onChange({ status, doneAt: status === 'done' ? today : null })}
      />
      <ListGroup>
        {value.status === 'done' ? (
          <PastDateRow
            label="Done on"
            value={value.doneAt}
            onChange={(doneAt) => onChange({ doneAt })}
          />
        ) : (
          <UpcomingDateRow
            label="Planned for"
            value={value.plannedOn}
            onChange={(plannedOn) => onChange({ plannedOn })}
          />
        )}
      </ListGroup>
    </>
  );
}
