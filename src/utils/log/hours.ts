const DECIMAL_PATTERN = /^(\d*[.,]?\d+|\d+[.,])\s*(?:h|hrs?|hours?)?$/;
const CLOCK_PATTERN = /^(\d*):([0-5]\d)$/;
const UNITS_PATTERN = /^(?:(\d+)\s*(?:h|hrs?|hours?)\s*)?(\d+)\s*(?:m|mins?|minutes?)?$/;

const HOURS_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 2,
});

/** Parses "1.5", "1,5", "1:30", "1h 30m" or "90 min" to two decimals. Returns null otherwise. */
export function parseHours(text: string): number | null {
  const input = text.trim().toLowerCase();
  const decimal = DECIMAL_PATTERN.exec(input)?.[1];
  // The exponent shifts the decimal point exactly: 1.005 * 100 would round down.
  if (decimal) return Math.round(Number(`${decimal.replace(',', '.')}e2`)) / 100;

  const match = CLOCK_PATTERN.exec(input) ?? UNITS_PATTERN.exec(input);
  if (!match) return null;
  const minuteCount = Number(match[1] ?? 0) * 60 + Number(match[2]);
  return Math.round((minuteCount * 100) / 60) / 100;
}

/** Returns "8.0", "1.33" or "2,146.5". */
export function formatHours(hours: number): string {
  return HOURS_FORMAT.format(hours);
}

/** Adds integer hundredths, so that the sum has no floating-point error. */
export function sumHours(items: readonly { hours: number }[]): number {
  return items.reduce((sum, { hours }) => sum + Math.round(hours * 100), 0) / 100;
}
