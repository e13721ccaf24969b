import type { FormikProps } from 'formik';

import {
  Banner,
  DateField,
  FieldError,
  OptionCard,
  Row,
  SegmentedControl,
  Text,
} from '@/components/common';
import { useToday } from '@/hooks/useToday';
import type { LogEntry } from '@/services/api/generated';
import { EARLIEST_ENTRY_DATE } from '@/utils/log/entrySchema';
import type { ExportFormValues } from '@/utils/log/exportSchema';
import { formatHours, sumHours } from '@/utils/log/hours';
import { pluralize } from '@/utils/pluralize';

interface ExportOptionFieldsProps {
  form: FormikProps<ExportFormValues>;
  /** Newest first. */
  includedEntries: LogEntry[];
  rejectedCount: number;
}

const FORMAT_OPTIONS = [
  { format: 'pdf', title: 'PDF record', subtitle: 'With totals and lines for signatures' },
  { format: 'csv', title: 'CSV spreadsheet', subtitle: 'For Excel, Numbers or Sheets' },
] as const;

const PERIOD_OPTIONS = [
  { value: 'all', label: 'Everything' },
  { value: 'range', label: 'Date range' },
] as const;

export function ExportOptionFields({
  form,
  includedEntries,
  rejectedCount,
}: ExportOptionFieldsProps) {
  const today = useToday();
  const { range } = form.values;
  const defaultRange = { startDate: includedEntries.at(-1)?.date ?? today, endDate: today };
  const dateFieldProps = {
    dateFormat: 'monthDayYear',
    minimumDate: EARLIEST_ENTRY_DATE,
    maximumDate: today,
  } as const;
  const emptyRangeMessage =
    range && range.endDate < range.startDate
      ? 'The start date is after the end date.'
      : 'There are no saved entries on those dates.';

  return (
    <>
      {FORMAT_OPTIONS.map(({ format, ...texts }) => (
        <OptionCard
          key={format}
          {...texts}
          role="radio"
          selected={format === form.values.format}
          onPress={() => form.setFieldValue('format', format)}
        />
      ))}
      <SegmentedControl
        label="Entries to export"
        options={PERIOD_OPTIONS}
        value={range ? 'range' : 'all'}
        onChange={(value) => form.setFieldValue('range', value === 'range' ? defaultRange : null)}
      />
      {range && (
        <Row wrap justify="center">
          <DateField
            {...dateFieldProps}
            label="Start date"
            value={range.startDate}
            onChange={(startDate) => form.setFieldValue('range.startDate', startDate)}
          />
          <Text tone="secondary">to</Text>
          <DateField
            {...dateFieldProps}
            label="End date"
            value={range.endDate}
            onChange={(endDate) => form.setFieldValue('range.endDate', endDate)}
          />
        </Row>
      )}
      {includedEntries.length > 0 ? (
        <Text variant="secondary" tone="secondary" align="center">
          {pluralize(includedEntries.length, 'entry', 'entries')} ·{' '}
          {formatHours(sumHours(includedEntries))} h
        </Text>
      ) : (
        <FieldError message={emptyRangeMessage} />
      )}
      {rejectedCount > 0 && (
        <Banner
          message={`${pluralize(rejectedCount, 'change')} couldn’t be saved and will be left out until fixed.`}
        />
      )}
    </>
  );
}
