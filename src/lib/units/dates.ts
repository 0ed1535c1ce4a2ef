import { format, parseISO } from 'date-fns';

/** Returns the local date of `instant` as `YYYY-MM-DD`. */
export function toCalendarDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

/** Formats a calendar date as it is, or an ISO timestamp in the local time zone. */
export function formatDate(isoText: string): string {
  return format(parseISO(isoText), 'MMM d, yyyy');
}
