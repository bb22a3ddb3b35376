import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';
import { i18n } from '../../../i18n';
import { isAllDay, WEEK_DAYS, type TimeRange } from './weeklyRanges';

const MIN_DAYS_IN_SPAN = 3;

/** "Mon", or "Monday" with the width `long`. */
export function formatDay(day: number, width: 'short' | 'long' = 'short'): string {
  return format(setDay(0, day), width === 'short' ? 'EEE' : 'EEEE');
}

/** "Every day", "Mon–Fri" or "Mon, Wed–Fri, Sun". */
export function formatDays(days: number[]): string {
  if (days.length === WEEK_DAYS.length) return i18n.t('hours.presets.everyDay', { ns: 'settings' });

  const spans: string[][] = [[]];
  for (const day of WEEK_DAYS) {
    if (days.includes(day)) spans.at(-1)?.push(formatDay(day));
    else spans.push([]);
  }
  return spans
    .flatMap((names) => (names.length < MIN_DAYS_IN_SPAN ? names : `${names[0]}–${names.at(-1)}`))
    .join(', ');
}

/** "18:00–24:00" or "All day". */
export function formatTimeRange(range: TimeRange): string {
  return isAllDay(range)
    ? i18n.t('hours.allDay', { ns: 'settings' })
    : `${range.start}–${range.end}`;
}
