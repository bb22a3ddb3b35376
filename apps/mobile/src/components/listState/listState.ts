export type ListStateKind =
  | 'loading'
  | 'failed'
  | 'offlineNoCache'
  | 'offlineEmptyCache'
  | 'noDevices'
  | 'noItems'
  | 'noMatches'
  | 'content';

export interface ListSnapshot {
  /** Null until a reply or a cached copy has been loaded. */
  itemCount: number | null;
  /** The server has answered. False for a copy restored from the phone's cache. */
  isConfirmed: boolean;
  hasFailed: boolean;
}

interface ListStateInput {
  devices: ListSnapshot;
  list: ListSnapshot;
  isOffline: boolean;
  isFiltered: boolean;
}

function getUnconfirmedKind(snapshot: ListSnapshot, isOffline: boolean): ListStateKind {
  if (isOffline) return snapshot.itemCount === null ? 'offlineNoCache' : 'offlineEmptyCache';
  return snapshot.hasFailed ? 'failed' : 'loading';
}

/** Decides what a list shows. An empty state always requires a confirmed reply. */
export function getListStateKind({
  devices,
  list,
  isOffline,
  isFiltered,
}: ListStateInput): ListStateKind {
  if (devices.isConfirmed && devices.itemCount === 0) return 'noDevices';
  if (list.itemCount) return 'content';
  // Without the device list, `noItems` cannot be distinguished from `noDevices`.
  if (!devices.itemCount) return getUnconfirmedKind(devices, isOffline);
  if (!list.isConfirmed) return getUnconfirmedKind(list, isOffline);
  return isFiltered ? 'noMatches' : 'noItems';
}
