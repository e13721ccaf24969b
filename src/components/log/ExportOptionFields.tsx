import {
  Banner,
  DateField,
  FieldError,
  OptionCard,
  Row,
  SegmentedControl,
  Text,
} from '@/components/common';
import type { useExportOptions } from '@/hooks/log/useExportOptions';
import { useToday } from '@/hooks/useToday';
import { EARLIEST_ENTRY_DATE } from '@/utils/log/entrySchema';
import { formatHours, sumHours } from '@/utils/log/hours';
import { pluralize } from '@/utils/pluralize';

const FORMAT_OPTIONS = [
  { format: 'pdf', title: 'PDF record', subtitle: 'With totals and lines for signatures' },
  { format: 'csv', title: 'CSV spreadsheet', subtitle: 'For Excel, Numbers or Sheets' },
] as const;

const PERIOD_OPTIONS = [
  { value: 'all', label: 'Everything' },
  { value: 'range', label: 'Date range' },
] as const;

export function ExportOptionFields({
  selection,
}: {
  selection: ReturnType<typeof useExportOptions>;
}) {
  const { options, range, includedEntries, rejectedCount, setFormat, setRange, setHasRange } =
    selection;
  const dateFieldProps = {
    dateFormat: 'monthDayYear',
    minimumDate: EARLIEST_ENTRY_DATE,
    maximumDate: useToday(),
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
          selected={format === options.format}
          onPress={() => setFormat(format)}
        />
      ))}
      <SegmentedControl
        label="Entries to export"
        options={PERIOD_OPTIONS}
        value={range ? 'range' : 'all'}
        onChange={(value) => setHasRange(value === 'range')}
      />
      {range && (
        <Row wrap justify="center">
          <DateField
            {...dateFieldProps}
            label="Start date"
            value={range.startDate}
            onChange={(startDate) => setRange({ ...range, startDate })}
          />
          <Text tone="secondary">to</Text>
          <DateField
            {...dateFieldProps}
            label="End date"
            value={range.endDate}
            onChange={(endDate) => setRange({ ...range, endDate })}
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
