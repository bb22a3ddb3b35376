import { TZDate } from '@date-fns/tz';
import { SERVER_TIME_ZONE } from '../runtime/localTime';

/** Includes `from` and excludes `to`. */
export interface TimeRange {
  from: Date;
  to: Date;
}

/** Returns the span of `date` (YYYY-MM-DD) in `timeZone`: 23 or 25 hours when the clocks change. */
export function getLocalDayRange(date: string, timeZone = SERVER_TIME_ZONE): TimeRange {
  const utcDate = new Date(date);
  const getMidnight = (dayOfMonth: number) =>
    new Date(
      new TZDate(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), dayOfMonth, timeZone).getTime(),
    );
  return { from: getMidnight(utcDate.getUTCDate()), to: getMidnight(utcDate.getUTCDate() + 1) };
}
