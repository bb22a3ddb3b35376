import { alarmTypeSchema, type AlarmType } from '@tiltwatch/contracts';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { getPlatform } from '../../platform';
import { runInBackground } from '../appLog';
import { subscribeToFeed } from '../eventFeed';
import { createAccountGuard, requireSession, type Session } from '../session';
import { getAccountKey, readStoredValue, writeStoredValue } from '../storage';

const STORAGE_NAME = 'notificationTypes';

/** The alarm types that notify on this phone. Empty until the account's choice has been read. */
export const preferenceStore = createStore<{ alarmTypes: AlarmType[] }>(() => ({ alarmTypes: [] }));

/** Whether the server is known to hold the types in `preferenceStore`. */
let isRegistrationCurrent = false;
let lastOperation: Promise<unknown> = Promise.resolve();

export function areNotificationsEnabled(): boolean {
  return preferenceStore.getState().alarmTypes.length > 0;
}

/** Each registration replaces the whole set of types, so they must not overtake each other. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(createAccountGuard()).then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

async function sendRegistration(alarmTypes: AlarmType[]): Promise<void> {
  const { pushChannel } = getPlatform();
  isRegistrationCurrent = false;
  await (alarmTypes.length > 0 ? pushChannel.register(alarmTypes) : pushChannel.unregister());
  isRegistrationCurrent = true;
}

function syncRegistration(): void {
  const registration = enqueueOperation(async () => {
    if (!isRegistrationCurrent) await sendRegistration(preferenceStore.getState().alarmTypes);
  });
  runInBackground('Registering for notifications', registration);
}

async function restorePreferences(session: Session): Promise<void> {
  const checkAccount = createAccountGuard();
  const storedTypes = await readStoredValue(
    getAccountKey(session, STORAGE_NAME),
    z.array(alarmTypeSchema),
  );
  checkAccount();
  preferenceStore.setState({ alarmTypes: storedTypes ?? alarmTypeSchema.options });
}

/** Changes the preference only after the server has accepted it. */
export function setAlarmTypeEnabled(type: AlarmType, isEnabled: boolean): Promise<void> {
  return enqueueOperation(async () => {
    const otherTypes = preferenceStore.getState().alarmTypes.filter((other) => other !== type);
    const alarmTypes = isEnabled ? [...otherTypes, type] : otherTypes;
    await sendRegistration(alarmTypes);
    preferenceStore.setState({ alarmTypes });
    await writeStoredValue(getAccountKey(requireSession(), STORAGE_NAME), alarmTypes);
  });
}

/** Registers the stored preferences, and retries at each feed heartbeat until that succeeds. */
export function startPushRegistration(session: Session): () => void {
  runInBackground(
    'Restoring notification preferences',
    enqueueOperation(() => restorePreferences(session)),
  );
  syncRegistration();
  const unsubscribers = [
    subscribeToFeed('feed.ready', syncRegistration),
    subscribeToFeed('feed.heartbeat', syncRegistration),
  ];

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    isRegistrationCurrent = false;
    lastOperation = Promise.resolve();
    preferenceStore.setState({ alarmTypes: [] });
  };
}
