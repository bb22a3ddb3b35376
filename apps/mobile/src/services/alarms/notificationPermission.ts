import { QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import * as z from 'zod';
import { getPlatform } from '../../platform';
import { runInBackground } from '../appLog';
import { deviceListOptions, getCachedDevices } from '../deviceList';
import { queryClient } from '../queryCache';
import type { Session } from '../session';
import { getAccountKey, readStoredValue, writeStoredValue } from '../storage';

/** Android allows a second prompt after a refusal. That one is left to the button in Account. */
async function requestPermissionOnce(session: Session): Promise<void> {
  const storageKey = getAccountKey(session, 'hasRequestedNotifications');
  if (await readStoredValue(storageKey, z.boolean())) return;
  await writeStoredValue(storageKey, true);
  await getPlatform().permissions.requestPermission('notifications');
}

/** Requests the notification permission once the account has a device that could raise an alarm. */
export function schedulePermissionRequest(session: Session): () => void {
  let hasRequested = false;

  function requestPermissionIfDue(): void {
    const hasDevices = getCachedDevices().length > 0;
    if (hasRequested || !hasDevices || AppState.currentState !== 'active') return;
    hasRequested = true;
    runInBackground('Requesting the notification permission', requestPermissionOnce(session));
  }

  const appStateSubscription = AppState.addEventListener('change', requestPermissionIfDue);
  const unsubscribe = new QueryObserver(queryClient, deviceListOptions).subscribe(
    requestPermissionIfDue,
  );

  return () => {
    appStateSubscription.remove();
    unsubscribe();
  };
}
