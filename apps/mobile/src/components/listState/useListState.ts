import type { UseQueryResult } from '@tanstack/react-query';
import { useDeviceCountQuery } from '../../hooks/useDevices';
import { useIsOffline } from '../../hooks/useIsOffline';
import { describeError } from '../../services/requestError';
import { getListStateKind, type ListSnapshot, type ListStateKind } from './listState';

type ListQuery = Pick<UseQueryResult, 'data' | 'dataUpdatedAt' | 'error' | 'isFetching'> & {
  refetch: () => Promise<unknown>;
};

interface ListSource {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: ListQuery;
  itemCount: number;
  isFiltered?: boolean;
}

export interface ListState {
  kind: ListStateKind;
  /** Filters and pickers are hidden while this is false. */
  hasDevices: boolean;
  /** Why the last request failed. Null while offline, which has its own banner. */
  errorMessage: string | null;
  /** Refetches the list and the devices. It never rejects. */
  refetch: () => Promise<unknown>;
}

// A query that has data keeps its last error while it refetches.
function getSettledError(query: ListQuery): Error | null {
  return query.isFetching ? null : query.error;
}

function createSnapshot(query: ListQuery, itemCount: number): ListSnapshot {
  return {
    itemCount: query.data === undefined ? null : itemCount,
    isConfirmed: query.dataUpdatedAt > 0,
    hasFailed: getSettledError(query) !== null,
  };
}

/** Without `source`, returns the state of the device list itself. */
export function useListState(source?: ListSource): ListState {
  const isOffline = useIsOffline();
  const deviceQuery = useDeviceCountQuery();
  const deviceCount = deviceQuery.data ?? 0;
  const hasDevices = deviceCount > 0;
  const devices = createSnapshot(deviceQuery, deviceCount);
  const list = source ? createSnapshot(source.query, source.itemCount) : devices;
  // A query that needs a device id cannot run on an account with no devices.
  const queries = source && hasDevices ? [source.query, deviceQuery] : [deviceQuery];
  const error = queries.map(getSettledError).find(Boolean);

  return {
    kind: getListStateKind({ devices, list, isOffline, isFiltered: source?.isFiltered ?? false }),
    hasDevices,
    errorMessage: error && !isOffline ? describeError(error) : null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
