import type { AreaForecast, ForecastLabel } from '@/services/api/generated';
import type { Tone } from '@/styles';

export const PASS_SCORE = 70;
export const READY_SCORE = 80;

// With this start, `PASS_SCORE` is at the center of the axis.
const DEFAULT_AXIS_START = 40;
const AXIS_STEP = 10;

export const FORECAST_LABELS: Record<ForecastLabel, { text: string; tone: Tone }> = {
  likely_pass: { text: 'Likely pass', tone: 'success' },
  borderline: { text: 'Borderline', tone: 'warning' },
  not_yet: { text: 'Not yet', tone: 'danger' },
  not_measured: { text: 'Not measured yet', tone: 'neutral' },
};

/** Returns the lowest score of an axis that ends at 100 and contains every range. */
export function computeAxisStart(forecasts: AreaForecast[]): number {
  const lowerBounds = forecasts.flatMap(({ lowerBound }) => lowerBound ?? []);
  return Math.floor(Math.min(DEFAULT_AXIS_START, ...lowerBounds) / AXIS_STEP) * AXIS_STEP;
}
