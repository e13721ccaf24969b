import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getToday, type CalendarDate } from '@/utils/dates';

import { useAccount } from './useAccount';

/** Returns today's date in the account's time zone, which the server validates dates against. */
export function useToday(): CalendarDate {
  const { timezone } = useAccount();
  // The app can stay in the background past midnight.
  return useSyncExternalStore(focusManager.subscribe, () => getToday(timezone));
}
