import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useListState } from '../../components/listState';
import { useDevice } from '../../hooks/useDevices';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePagedItems } from '../../hooks/usePagedItems';
import { getAlarmListOptions } from '../../services/alarms/alarmCache';
import { matchesFilter, type AlarmFilter } from '../../services/alarms/alarmPages';

export function useAlarmList() {
  const isOffline = useIsOffline();
  const [selection, setFilter] = useState<AlarmFilter>({});
  // A device that has left the account no longer filters.
  const deviceId = useDevice(selection.deviceId ?? '')?.id;
  const { type } = selection;
  const filter = useMemo(() => ({ deviceId, type }), [deviceId, type]);
  const isFiltered = Boolean(deviceId ?? type);

  // Only the unfiltered list is stored on the phone, so offline the filter is applied here.
  const query = useInfiniteQuery(getAlarmListOptions(isOffline || !isFiltered ? {} : filter));
  const { items, loadNextPage } = usePagedItems(query);
  const alarms = useMemo(
    () => items.filter((alarm) => matchesFilter(alarm, filter)),
    [items, filter],
  );
  const state = useListState({ query, itemCount: alarms.length, isFiltered });

  return {
    alarms: state.kind === 'content' ? alarms : [],
    state,
    filter,
    setFilter,
    canFilter: state.hasDevices && (isFiltered || state.kind === 'content'),
    loadNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
  };
}
