import * as z from 'zod';

const HOUR_MS = 3_600_000;
const DAYS_PER_WEEK = 7;

/** A wall-clock time in the camera's time zone. */
export const localTimeSchema = z.object({
  year: z.int().min(1900).max(2100),
  mon: z.int().min(1).max(12),
  day: z.int().min(1).max(31),
  hour: z.int().min(0).max(23),
  min: z.int().min(0).max(59),
  sec: z.int().min(0).max(59),
});
type LocalTime = z.infer<typeof localTimeSchema>;

/** The value of GetTime. */
export const timeSettingsSchema = z.object({
  /** `timeZone` is in seconds west of UTC: UTC+1 is -3600. */
  Time: z.object({
    timeZone: z
      .int()
      .min(-14 * 3600)
      .max(12 * 3600),
  }),
  /** `offset` is in hours, weekday 0 is Sunday, and week 5 is the last of the month. */
  Dst: z.object({
    enable: z.int(),
    offset: z.int().min(0).max(2),
    startMon: z.int(),
    startWeek: z.int(),
    startWeekday: z.int(),
    startHour: z.int(),
    startMin: z.int(),
    endMon: z.int(),
    endWeek: z.int(),
    endWeekday: z.int(),
    endHour: z.int(),
    endMin: z.int(),
  }),
});
export type TimeSettings = z.infer<typeof timeSettingsSchema>;

function findDayOfMonth(year: number, month: number, week: number, weekday: number): number {
  const firstWeekday = new Date(Date.UTC(year, month - 1, 1)).getUTCDay();
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const firstMatch = 1 + ((weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
  const day = firstMatch + (week - 1) * DAYS_PER_WEEK;
  return day > dayCount ? day - DAYS_PER_WEEK : day;
}

function isDaylightTime(utcMs: number, { Time: time, Dst: dst }: TimeSettings): boolean {
  if (!dst.enable) return false;
  const standardMs = utcMs - time.timeZone * 1000;
  const daylightMs = standardMs + dst.offset * HOUR_MS;
  const year = new Date(standardMs).getUTCFullYear();
  const startDay = findDayOfMonth(year, dst.startMon, dst.startWeek, dst.startWeekday);
  const endDay = findDayOfMonth(year, dst.endMon, dst.endWeek, dst.endWeekday);
  const startMs = Date.UTC(year, dst.startMon - 1, startDay, dst.startHour, dst.startMin);
  const endMs = Date.UTC(year, dst.endMon - 1, endDay, dst.endHour, dst.endMin);

  const isAfterStart = standardMs >= startMs;
  const isBeforeEnd = daylightMs < endMs;
  // In the southern hemisphere, DST spans the new year.
  return startMs < endMs ? isAfterStart && isBeforeEnd : isAfterStart || isBeforeEnd;
}

export function convertToLocalTime(utcMs: number, settings: TimeSettings): LocalTime {
  const dstOffsetMs = isDaylightTime(utcMs, settings) ? settings.Dst.offset * HOUR_MS : 0;
  const date = new Date(utcMs - settings.Time.timeZone * 1000 + dstOffsetMs);
  return {
    year: date.getUTCFullYear(),
    mon: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    min: date.getUTCMinutes(),
    sec: date.getUTCSeconds(),
  };
}

/** The two timestamps differ only in the hour that repeats when DST ends. */
export function convertToUtc(
  { year, mon, day, hour, min, sec }: LocalTime,
  settings: TimeSettings,
): { earlierMs: number; laterMs: number } {
  const asStandardMs = Date.UTC(year, mon - 1, day, hour, min, sec) + settings.Time.timeZone * 1000;
  const asDaylightMs = asStandardMs - settings.Dst.offset * HOUR_MS;
  const earlierMs = isDaylightTime(asDaylightMs, settings) ? asDaylightMs : asStandardMs;
  const laterMs = isDaylightTime(asStandardMs, settings) ? earlierMs : asStandardMs;
  return { earlierMs, laterMs };
}
