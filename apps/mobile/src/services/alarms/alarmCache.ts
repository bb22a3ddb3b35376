import { endpoints, LIMITS, MAX_UNREAD_ALARM_COUNT, type Alarm } from '@tiltwatch/contracts';
import { subscribeToFeed } from '../eventFeed';
import { listPagedItems } from '../pagedData';
import { getPagedQueryOptions, getQueryOptions, queryClient, updateQueryData } from '../queryCache';
import {
  matchesFilter,
  patchAlarm,
  prependAlarm,
  removeAlarm,
  type AlarmFilter,
  type AlarmPages,
} from './alarmPages';

const REFETCH_DEBOUNCE_MS = 100;
const ALL_ALARM_LISTS = { queryKey: [endpoints.listAlarms.path] };

export const unreadCountOptions = getQueryOptions(endpoints.getUnreadAlarmCount, {});

export const getAlarmListOptions = (filter: AlarmFilter) =>
  getPagedQueryOptions(endpoints.listAlarms, filter);

export const getAlarmOptions = (alarmId: string) =>
  getQueryOptions(endpoints.getAlarm, { params: { alarmId } });

export function findListedAlarm(alarmId: string): Alarm | undefined {
  return queryClient
    .getQueriesData<AlarmPages>(ALL_ALARM_LISTS)
    .flatMap(([, data]) => listPagedItems(data))
    .find(({ id }) => id === alarmId);
}

function updateAlarmLists(update: (data: AlarmPages, filter: AlarmFilter) => AlarmPages): void {
  for (const { queryKey } of queryClient.getQueryCache().findAll(ALL_ALARM_LISTS)) {
    // The cache's keys are untyped. getPagedQueryOptions gives them this shape.
    const [, { query: filter }] = queryKey as [string, { query: AlarmFilter }];
    updateQueryData(getAlarmListOptions(filter).queryKey, (data) => update(data, filter));
  }
}

async function refetchUnreadCount(): Promise<void> {
  // A request in flight may have counted before the change.
  await queryClient.cancelQueries(unreadCountOptions);
  await queryClient.invalidateQueries(unreadCountOptions);
}

function incrementUnreadCount(): void {
  if (queryClient.isFetching(unreadCountOptions)) {
    void refetchUnreadCount();
    return;
  }
  updateQueryData(unreadCountOptions.queryKey, ({ unreadCount }) => ({
    unreadCount: Math.min(unreadCount + 1, MAX_UNREAD_ALARM_COUNT),
  }));
}

/** The unfiltered list is never garbage-collected, so days of events would grow it without bound. */
function refetchOversizedList(): void {
  const { queryKey } = getAlarmListOptions({});
  const firstPageSize = queryClient.getQueryData(queryKey)?.pages[0]?.items.length ?? 0;
  if (firstPageSize > LIMITS.maxPageSize)
    void queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false });
}

function addCachedAlarm(alarm: Alarm): void {
  updateAlarmLists((data, filter) =>
    matchesFilter(alarm, filter) ? prependAlarm(data, alarm) : data,
  );
  incrementUnreadCount();
  refetchOversizedList();
}

function patchCachedAlarm(alarmId: string, change: Partial<Alarm>): void {
  updateAlarmLists((data) => patchAlarm(data, alarmId, change));
  updateQueryData(getAlarmOptions(alarmId).queryKey, (alarm) => ({ ...alarm, ...change }));
}

export function markCachedAlarmRead(alarmId: string): void {
  patchCachedAlarm(alarmId, { read: true });
  void refetchUnreadCount();
}

export function removeCachedAlarm(alarmId: string): void {
  updateAlarmLists((data) => removeAlarm(data, alarmId));
  void queryClient.invalidateQueries(getAlarmOptions(alarmId));
  void refetchUnreadCount();
}

/** Keeps the cached alarms and the unread count current from the feed. */
export function startAlarmSync(): () => void {
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  // An assigned device brings its history. Hundreds can arrive together, and share one refetch.
  function scheduleRefetch(): void {
    clearTimeout(refetchTimer);
    refetchTimer = setTimeout(() => {
      void queryClient.invalidateQueries({ ...ALL_ALARM_LISTS, refetchType: 'all' });
      void refetchUnreadCount();
    }, REFETCH_DEBOUNCE_MS);
  }

  const unsubscribers = [
    subscribeToFeed('alarm.created', ({ alarm }) => addCachedAlarm(alarm)),
    subscribeToFeed('alarm.updated', ({ alarm }) => patchCachedAlarm(alarm.id, alarm)),
    subscribeToFeed('alarm.read', ({ alarmId }) => markCachedAlarmRead(alarmId)),
    subscribeToFeed('alarm.deleted', ({ alarmId }) => removeCachedAlarm(alarmId)),
    subscribeToFeed('device.added', scheduleRefetch),
  ];
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(refetchTimer);
  };
}
