import { getToday, type CalendarDate } from '@/utils/dates';

import { useAccount } from './useAccount';

/** Returns today's date in the account's time zone, which the server validates dates against. */
export function useToday(): CalendarDate {
  return getToday(useAccount().timezone);
}
