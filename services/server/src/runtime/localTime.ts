import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

export const SERVER_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Returns the weekday (0 is Sunday) and HH:mm of an instant in `timeZone`. */
export function getLocalTime(timeMs: number, timeZone: string): { day: number; time: string } {
  const localDate = new TZDate(timeMs, timeZone);
  return { day: localDate.getDay(), time: format(localDate, 'HH:mm') };
}
