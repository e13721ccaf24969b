import { DateField, ListRow } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/utils/dates';

interface UpcomingDateRowProps {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
  hint?: string;
  disabled?: boolean;
}

/** An optional date that is today or later. */
export function UpcomingDateRow({ hint, ...props }: UpcomingDateRowProps) {
  const today = useToday();
  const field = <DateField {...props} minimumDate={today} onClear={() => props.onChange(null)} />;
  return <ListRow title={props.label} subtitle={hint} action={field} />;
}

interface PastDateRowProps {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
}

/** A date that is today or earlier. */
export function PastDateRow(props: PastDateRowProps) {
  const today = useToday();
  return <ListRow title={props.label} action={<DateField {...props} maximumDate={today} />} />;
}
