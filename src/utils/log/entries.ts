import type { LogEntry } from '@/services/api/generated';

const MAX_SUGGESTION_COUNT = 5;

/** An entry as the user last left it, whether or not the server has that version. */
export interface LocalLogEntry extends LogEntry {
  isUnsent?: boolean;
  /** User-facing text, set when the server rejected the unsent version. */
  rejectionReason?: string;
}

interface MonthSection {
  /** The first day of the month. */
  key: string;
  data: LocalLogEntry[];
}

export function compareNewestFirst(first: LogEntry, second: LogEntry): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

export function groupEntriesByMonth(entries: readonly LocalLogEntry[]): MonthSection[] {
  const sections = new Map<string, MonthSection>();
  for (const entry of entries) {
    const key = `${entry.date.slice(0, 7)}-01`;
    const section = sections.get(key) ?? { key, data: [] };
    section.data.push(entry);
    sections.set(key, section);
  }
  return [...sections.values()];
}

/** Returns the latest distinct values of `field` that complete `typedText`, ignoring case. */
export function suggestRecentValues(
  entries: readonly LogEntry[],
  field: 'aircraft' | 'supervisor',
  typedText: string,
): string[] {
  const searchText = typedText.trim().toLowerCase();
  const valuesByKey = new Map<string, string>();
  for (const { [field]: value } of entries) {
    if (value && !valuesByKey.has(value.toLowerCase())) valuesByKey.set(value.toLowerCase(), value);
  }
  // A complete value offers the other values, so that one tap replaces it.
  const isComplete = valuesByKey.has(searchText);
  return [...valuesByKey]
    .filter(([key]) => (isComplete ? key !== searchText : key.includes(searchText)))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, value]) => value);
}
