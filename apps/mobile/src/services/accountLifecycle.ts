import { createStore } from 'zustand/vanilla';
import { startAlarmServices } from './alarms';
import { runInBackground } from './appLog';
import { startConnectivityMonitor, subscribeToReconnect } from './connectivity';
import { startDeviceSync } from './deviceList';
import { startEventFeed, subscribeToFeed } from './eventFeed';
import { restoreOfflineCache, startOfflineCache } from './offlineCache';
import { queryClient, refetchAfterGap } from './queryCache';
import { restoreSession, sessionStore, updatePermissions, type Session } from './session';

/** Ready means that the account's cached lists are loaded and its services run. */
export const accountStore = createStore(() => ({ isReady: false }));

let stopFunctions: (() => void)[] = [];
let hasStarted = false;

async function openAccount(session: Session): Promise<void> {
  await restoreOfflineCache(session);
  stopFunctions = [
    startConnectivityMonitor(),
    subscribeToReconnect(refetchAfterGap),
    subscribeToFeed('feed.ready', refetchAfterGap),
    subscribeToFeed('feed.ready', ({ permissions }) => updatePermissions(permissions)),
    subscribeToFeed('permissions.changed', ({ permissions }) => updatePermissions(permissions)),
    startOfflineCache(session),
    startDeviceSync(session),
    startAlarmServices(session),
    startEventFeed(),
  ];
  accountStore.setState({ isReady: true });
}

function closeAccount(): void {
  accountStore.setState({ isReady: false });
  for (const stopService of stopFunctions.reverse()) stopService();
  stopFunctions = [];
  queryClient.clear();
}

/**
 * Restores the session, and runs the account's services while it is signed in. They live outside
 * React, because Android unmounts the screens while the alarm service keeps running.
 */
export function startAccountLifecycle(): void {
  if (hasStarted) return;
  hasStarted = true;
  sessionStore.subscribe(({ session, generation }, previous) => {
    if (generation === previous.generation) return;
    if (previous.session) closeAccount();
    if (session) runInBackground('Opening the account', openAccount(session));
  });
  runInBackground('Restoring the session', restoreSession());
}
