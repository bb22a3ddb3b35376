import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { endpoints } from '@tiltwatch/contracts';
import { useFeedEvent } from '../../../hooks/useFeedEvent';
import { getPagedQueryOptions, queryClient } from '../../../services/queryCache';
import type { DaySelection } from '../useDaySelection';

const STALE_TIME_MS = 30_000;

function invalidateRecordings(): void {
  const queryKey = [endpoints.listRecordings.path];
  void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Each page asks the cameras, so the list is fetched only while its screen is focused. */
export function useRecordingsQuery(dayQuery: DaySelection['dayQuery']) {
  const isFocused = useIsFocused();

  useFeedEvent('device.added', invalidateRecordings);
  useFeedEvent('jobs.changed', ({ jobs }) => {
    if (jobs.format?.state === 'success') invalidateRecordings();
  });

  return useInfiniteQuery({
    ...getPagedQueryOptions(endpoints.listRecordings, dayQuery),
    enabled: isFocused,
    staleTime: STALE_TIME_MS,
    refetchOnMount: 'always',
  });
}
