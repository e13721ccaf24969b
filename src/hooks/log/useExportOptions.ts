import { useState } from 'react';

import type { ExportFormat } from '@/services/api/generated';
import type { ExportOptions } from '@/services/log/logExport';
import { getToday, type CalendarDate } from '@/utils/dates';
import type { LocalLogEntry } from '@/utils/log/entries';

interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Holds the export's format and date range. `entries` is the whole log, newest first. */
export function useExportOptions(entries: LocalLogEntry[]) {
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [range, setRange] = useState<DateRange | null>(null);

  function setHasRange(hasRange: boolean) {
    const startDate = entries.at(-1)?.date ?? getToday();
    setRange(hasRange ? { startDate, endDate: entries[0]?.date ?? startDate } : null);
  }

  const options: ExportOptions = { format, ...range };
  const entriesInRange = range
    ? entries.filter(({ date }) => range.startDate <= date && date <= range.endDate)
    : entries;
  const includedEntries = entriesInRange.filter((entry) => !entry.rejectionReason);

  return {
    options,
    range,
    includedEntries,
    rejectedCount: entriesInRange.length - includedEntries.length,
    setFormat,
    setRange,
    setHasRange,
  };
}
