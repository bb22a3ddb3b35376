import { endpoints } from '@tiltwatch/contracts';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import * as z from 'zod';
import type { PushChannel } from '../src/platform';
import { callApi } from '../src/services/api';
import { runInBackground } from '../src/services/appLog';
import { subscribeToFeed } from '../src/services/eventFeed';
import { requireSession } from '../src/services/session';
import { readStoredValue, writeStoredValue } from '../src/services/storage';

const PUSH_TOKEN_KEY = 'tiltwatch.pushToken';

async function getPushToken(): Promise<string> {
  const storedToken = await readStoredValue(PUSH_TOKEN_KEY, z.guid());
  if (storedToken) return storedToken;
  const pushToken = randomUUID();
  await writeStoredValue(PUSH_TOKEN_KEY, pushToken);
  return pushToken;
}

/** Receives alarms over the server's own event feed, with no push vendor. */
export const feedPushChannel: PushChannel = {
  async register(alarmTypes) {
    const { userId } = requireSession();
    const pushToken = await getPushToken();
    await callApi(endpoints.registerPush, {
      body: { userId, pushToken, platform: Platform.OS, alarmTypes },
    });
  },

  async unregister() {
    await callApi(endpoints.unregisterPush, {});
  },

  onAlarm: (handler) =>
    subscribeToFeed('alarm.notification', ({ alarm }) => {
      handler(alarm);
      // Until it is acknowledged, the server sends the alarm again each time the feed opens.
      runInBackground(
        'Acknowledging a notification',
        callApi(endpoints.acknowledgePush, { body: { alarmId: alarm.id } }),
      );
    }),
};
