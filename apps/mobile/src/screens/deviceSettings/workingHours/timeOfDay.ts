import { DAY_END, DAY_START } from '@tiltwatch/contracts';

/**
 * Returns `time` on 10 January, which has no daylight saving change. The year is the current one,
 * because Hermes applies today's standard offset to every year, and the native pickers do not.
 */
export function convertTimeToDate(time: string): Date {
  const year = new Date().getFullYear();
  return new Date(`${year}-01-10T${time === DAY_END ? DAY_START : time}:00`);
}
