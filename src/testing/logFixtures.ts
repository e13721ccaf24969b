import { randomUUID } from 'expo-crypto';

import type { LogEntry, LogPage } from '@/services/api/generated';

export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    id: randomUUID(),
    date: '2025-03-04',
    category: 'airframe',
    task: 'Replaced main brake linings',
    aircraft: null,
    hours: 2.5,
    supervisor: null,
    notes: null,
    createdAt: '2025-03-04T18:00:00Z',
    updatedAt: '2025-03-04T18:00:00Z',
    ...overrides,
  };
}

export function buildLogResponse(items: LogEntry[]): { body: LogPage } {
  return { body: { items, removedIds: [], nextCursor: null, syncCursor: String(items.length) } };
}
