import type { Area, LogCategory, LogEntry } from '@/services/api/generated';
import { AREA_LABELS } from '@/utils/areas';

import { sumHours } from './hours';

export type HoursByCategory = Record<LogCategory, number>;

export const AREA_CATEGORIES: Record<Area, LogCategory> = {
  G: 'general',
  A: 'airframe',
  P: 'powerplant',
};

export const CATEGORY_LABELS: Record<LogCategory, string> = {
  general: AREA_LABELS.G,
  airframe: AREA_LABELS.A,
  powerplant: AREA_LABELS.P,
};

export const CATEGORY_OPTIONS = Object.values(AREA_CATEGORIES).map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

export function sumHoursByCategory(entries: readonly LogEntry[]): HoursByCategory {
  const sumCategory = (category: LogCategory) =>
    sumHours(entries.filter((entry) => entry.category === category));
  return {
    general: sumCategory('general'),
    airframe: sumCategory('airframe'),
    powerplant: sumCategory('powerplant'),
  };
}
