import * as z from 'zod';

/** The rules that the hub reports. Its own conversions use `Intl`, as a check on the driver's. */
export const BERLIN_TIME_SETTINGS = {
  timeZone: -3600,
  dst: {
    enable: 1,
    offset: 1,
    startMon: 3,
    startWeek: 5,
    startWeekday: 0,
    startHour: 2,
    startMin: 0,
    startSec: 0,
    endMon: 10,
    endWeek: 5,
    endWeekday: 0,
    endHour: 3,
    endMin: 0,
    endSec: 0,
  },
};

const berlinFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Berlin',
  timeZoneName: 'shortOffset',
});

export const hubTimeSchema = z.object({
  year: z.int(),
  mon: z.int(),
  day: z.int(),
  hour: z.int(),
  min: z.int(),
  sec: z.int(),
});
type HubTime = z.infer<typeof hubTimeSchema>;

export function isSummerTime(utcMs: number): boolean {
  return berlinFormat.format(utcMs).endsWith('GMT+2');
}

export function getHubTime(utcMs: number): HubTime {
  const offsetMs = (isSummerTime(utcMs) ? 2 : 1) * 3_600_000;
  const fields = new Date(utcMs + offsetMs).toISOString().split(/\D/).map(Number);
  const [year, mon, day, hour, min, sec] = fields;
  return hubTimeSchema.parse({ year, mon, day, hour, min, sec });
}

function joinPadded(fields: number[]): string {
  return fields.map((field) => String(field).padStart(2, '0')).join('');
}

export function formatHubDate({ year, mon, day }: HubTime): string {
  return joinPadded([year, mon, day]);
}

export function formatHubTime({ hour, min, sec }: HubTime): string {
  return joinPadded([hour, min, sec]);
}
