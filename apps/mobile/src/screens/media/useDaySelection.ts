import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { getTimeZone } from 'react-native-localize';
import { useNow } from '../../hooks/useNow';

const MIDNIGHT_CHECK_INTERVAL_MS = 30_000;

export interface DaySelection {
  day: Date;
  today: Date;
  /** The selected day as the API's query parameters. */
  dayQuery: { date: string; tz: string };
  selectDay(day: Date): void;
}

/** Follows today across midnight, unless an earlier day is selected. */
export function useDaySelection(): DaySelection {
  const today = startOfDay(useNow(MIDNIGHT_CHECK_INTERVAL_MS));
  const [earlierDay, setEarlierDay] = useState<Date | null>(null);
  const day = earlierDay ?? today;

  return {
    day,
    today,
    dayQuery: { date: format(day, 'yyyy-MM-dd'), tz: getTimeZone() },
    selectDay: (nextDay) => setEarlierDay(isSameDay(nextDay, today) ? null : nextDay),
  };
}
