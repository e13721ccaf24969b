import type { Area } from '@/services/api/generated';

export const AREAS: readonly Area[] = ['G', 'A', 'P'];

export const AREA_LABELS: Record<Area, string> = { G: 'General', A: 'Airframe', P: 'Powerplant' };
