import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate } from '@/lib/units';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(checkDate: () => void): () => void {
  const interval = setInterval(checkDate, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** The local date as `YYYY-MM-DD`. It follows midnight and changes of time zone. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}
