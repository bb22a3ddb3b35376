import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { uses24HourClock } from 'react-native-localize';
import { i18n } from '../i18n';

type Instant = string | number | Date;

const JUST_NOW_MS = 60_000;

/** "14:05" or "2:05 PM", as the phone is set. */
export function formatTime(instant: Instant, { withSeconds = false } = {}): string {
  const seconds = withSeconds ? ':ss' : '';
  return format(instant, uses24HourClock() ? `HH:mm${seconds}` : `h:mm${seconds} a`);
}

/** "Today, 14:05", "Yesterday, 14:05" or "3 Jan 2027, 14:05". */
export function formatDateTime(instant: Instant, options?: { withSeconds?: boolean }): string {
  const time = formatTime(instant, options);
  if (isToday(instant)) return i18n.t('time.today', { time });
  if (isYesterday(instant)) return i18n.t('time.yesterday', { time });
  return `${format(instant, 'd MMM yyyy')}, ${time}`;
}

/** "just now" or "3 hours ago". */
export function formatAge(instant: Instant, nowMs: number): string {
  if (nowMs - new Date(instant).getTime() < JUST_NOW_MS) return i18n.t('time.justNow');
  return formatDistanceStrict(instant, nowMs, { addSuffix: true });
}
