import type { Insight } from '@/services/api/generated';

import { formatDate } from './dates';

/** The item's own date, the same in every time zone. The first instant of a month is that month. */
export function formatInsightDate({ publishedAt }: Insight): string {
  const utcTimestamp = new Date(publishedAt).toISOString();
  const isMonthOnly = utcTimestamp.endsWith('-01T00:00:00.000Z');
  const calendarDate = utcTimestamp.slice(0, utcTimestamp.indexOf('T'));
  return formatDate(calendarDate, isMonthOnly ? 'monthYear' : 'monthDayYear');
}

export function getSiteName(url: string): string | undefined {
  return /\/\/(?:www\.)?([^/?#]+)/.exec(url)?.[1];
}

export function buildShareMessage({ headline, sources }: Insight): string {
  return [headline, ...sources.map(({ url }) => url)].join('\n');
}
