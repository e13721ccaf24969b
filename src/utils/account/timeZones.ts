import type { TimeZoneOption } from '@/services/api/generated';
import { getToday } from '@/utils/dates';

// The knowledge tests are given in the United States, so its main zones are listed first.
const COMMON_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
];

/** Returns "New York" for `America/New_York`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

export function describeTimeZone({ country, region }: TimeZoneOption): string {
  return region ? `${country} · ${region.replace(' (most areas)', '')}` : country;
}

/** False for a zone that is newer than the phone's time zone database. */
export function isTimeZoneSupported(timeZone: string): boolean {
  try {
    getToday(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the options that contain every word of `searchText`, with `preferredNames` first. */
export function searchTimeZones(
  options: TimeZoneOption[],
  searchText: string,
  preferredNames: string[],
): TimeZoneOption[] {
  // People type "Central Time" or "Eastern Standard Time"; the options say "Central".
  const words = normalizeText(searchText)
    .split(' ')
    .filter((word) => !['time', 'standard', 'daylight'].includes(word));
  const leadingNames = [...preferredNames, ...COMMON_TIME_ZONES];

  function getRank({ name }: TimeZoneOption): number {
    return leadingNames.includes(name) ? leadingNames.indexOf(name) : leadingNames.length;
  }

  return options
    .filter((option) => {
      const text = normalizeText(`${option.name} ${describeTimeZone(option)}`);
      return words.every((word) => text.includes(word));
    })
    .sort((first, second) => getRank(first) - getRank(second));
}

function normalizeText(text: string): string {
  const textWithoutAccents = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return textWithoutAccents.toLowerCase().replace(/[\s_/.,'’-]+/g, ' ');
}
