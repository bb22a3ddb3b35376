import { QueryObserver, type Query } from '@tanstack/react-query';
import { endpoints, type Device } from '@tiltwatch/contracts';
import { getPlatform } from '../platform';
import { runInBackground } from './appLog';
import { subscribeToFeed } from './eventFeed';
import type { RequestOptions } from './httpTransport';
import { clearImageCache } from './imageCache';
import { prefetchOfflineLists, saveOfflineCache } from './offlineCache';
import { getQueryOptions, queryClient, updateQueryData } from './queryCache';
import type { Session } from './session';

// Removing many devices sends one event for each, and a purge refetches every open list.
const PURGE_DELAY_MS = 100;

// The feed keeps the list current, so a screen that mounts does not refetch it.
export const deviceListOptions = {
  ...getQueryOptions(endpoints.listDevices, {}),
  refetchOnMount: false,
  retryOnMount: false,
};
const { queryKey } = deviceListOptions;

export function getCachedDevices(): Device[] {
  return queryClient.getQueryData(queryKey)?.items ?? [];
}

/** Adds or replaces a device in the cached list. */
export function storeDevice(device: Device): void {
  const previousName = getCachedDevices().find(({ id }) => id === device.id)?.name;
  updateQueryData(queryKey, (page) => {
    const isListed = page.items.some(({ id }) => id === device.id);
    const items = isListed
      ? page.items.map((item) => (item.id === device.id ? device : item))
      : [...page.items, device];
    return { ...page, items };
  });
  // The server decides the order. A list that failed to load is not refetched for every event.
  if (device.name !== previousName && queryClient.getQueryData(queryKey))
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

export function removeDevice(deviceId: string): void {
  updateQueryData(queryKey, (page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== deviceId),
  }));
}

/** Drops every reply, image and notification that may belong to a device that left the account. */
function purgeRemovedDevices(session: Session): void {
  const remainingIds = new Set(getCachedDevices().map(({ id }) => id));
  const isSafeToKeep = (query: Query) => {
    const [path, input] = query.queryKey as [string, RequestOptions | undefined];
    return path === endpoints.listDevices.path || remainingIds.has(input?.params?.deviceId ?? '');
  };
  void queryClient.resetQueries({ predicate: (query) => !isSafeToKeep(query) });
  saveOfflineCache(session);
  clearImageCache();
  runInBackground('Clearing alarm notifications', getPlatform().notifier.clearAlarms(remainingIds));
  prefetchOfflineLists();
}

/** Fetches the device list, and keeps it current from the feed. */
export function startDeviceSync(session: Session): () => void {
  let previousDevices = getCachedDevices();
  let purgeTimer: ReturnType<typeof setTimeout> | undefined;

  function schedulePurge(): void {
    clearTimeout(purgeTimer);
    purgeTimer = setTimeout(() => purgeRemovedDevices(session), PURGE_DELAY_MS);
  }

  const unsubscribers = [
    subscribeToFeed('device.added', ({ device }) => storeDevice(device)),
    subscribeToFeed('device.updated', ({ device }) => storeDevice(device)),
    subscribeToFeed('device.removed', ({ deviceId }) => removeDevice(deviceId)),
    // Comparing lists also finds a device that was removed while the app was closed.
    new QueryObserver(queryClient, { ...deviceListOptions, refetchOnMount: true }).subscribe(
      ({ data }) => {
        if (!data || data.items === previousDevices) return;
        const remainingIds = new Set(data.items.map(({ id }) => id));
        const hasLostDevice = previousDevices.some(({ id }) => !remainingIds.has(id));
        previousDevices = data.items;
        if (hasLostDevice) schedulePurge();
      },
    ),
  ];
  return () => {
    clearTimeout(purgeTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
