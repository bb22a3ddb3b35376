import { QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { getPlatform, type PermissionStatus } from '../../platform';
import { runInBackground } from '../appLog';
import { deviceListOptions, getCachedDevices } from '../deviceList';
import { queryClient } from '../queryCache';
import type { Session } from '../session';
import { getAccountKey, readStoredValue, writeStoredValue } from '../storage';

/** `status` is null until the first check. */
export const notificationPermissionStore = createStore<{ status: PermissionStatus | null }>(() => ({
  status: null,
}));

export async function requestNotificationPermission(): Promise<void> {
  const status = await getPlatform().permissions.requestPermission('notifications');
  notificationPermissionStore.setState({ status });
}

async function checkNotificationPermission(): Promise<void> {
  const status = await getPlatform().permissions.checkPermission('notifications');
  notificationPermissionStore.setState({ status });
}

/** Android allows a second prompt after a refusal. That one is left to the button in Account. */
async function requestPermissionOnce(session: Session): Promise<void> {
  const storageKey = getAccountKey(session, 'hasRequestedNotifications');
  if (await readStoredValue(storageKey, z.boolean())) return;
  await writeStoredValue(storageKey, true);
  await requestNotificationPermission();
}

/** Tracks the permission, and requests it once the account has a device that could raise an alarm. */
export function startPermissionMonitor(session: Session): () => void {
  let hasRequested = false;

  function requestPermissionIfDue(): void {
    if (hasRequested || AppState.currentState !== 'active' || getCachedDevices().length === 0)
      return;
    hasRequested = true;
    runInBackground('Requesting the notification permission', requestPermissionOnce(session));
  }

  function refreshPermission(): void {
    runInBackground('Checking the notification permission', checkNotificationPermission());
    requestPermissionIfDue();
  }

  refreshPermission();
  const appStateSubscription = AppState.addEventListener('change', refreshPermission);
  const unsubscribe = new QueryObserver(queryClient, deviceListOptions).subscribe(
    requestPermissionIfDue,
  );

  return () => {
    appStateSubscription.remove();
    unsubscribe();
  };
}
